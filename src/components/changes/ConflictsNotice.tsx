import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../kit/Notice';

export const ConflictsNotice = ({ projectId, count }: { projectId: string; count: number }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      kind="warning"
      message={t('projects.conflicts', { count })}
      action={{ label: t('projects.resolve'), onPress: () => navigation.navigate('Conflicts', { projectId }) }}
    />
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isTooLongToRecord } from '../../../core/rehearsal/timing';
import type { Line } from '../../../core/script/script';
import { spokenText } from '../../../core/script/spokenText';
import type { Project } from '../../store/types';
import { Notice } from '../kit/Notice';

export const TooLongNotice = ({ project, line }: { project: Project; line: Line }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isTooLongToRecord(spokenText(line.text))) {
    return null;
  }
  if (project.role !== 'owner') {
    return <Notice kind="warning" message={t('record.tooLongMember')} />;
  }
  const split = {
    label: t('record.split'),
    onPress: () => navigation.navigate('Editor', { projectId: project.id, lineId: line.id }),
  };
  return <Notice kind="warning" message={t('record.tooLongOwner')} action={split} />;
};

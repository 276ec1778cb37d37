import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canDownloadTakes, isRoomReadOnly } from '../../../core/plans/gates';
import { useNow } from '../../hooks/useNow';
import type { Project } from '../../store/types';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';

/** Why a room is read-only, how long its recordings stay within reach, and the owner's way out. */
export const LapseNotice = ({ project }: { project: Project }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  if (!isRoomReadOnly(project)) {
    return null;
  }
  return (
    <Notice kind="warning" message={t(`room.lapsed.${project.role}`)}>
      {project.downloadsEndAt && (
        <AppText variant="label" hue="amber">
          {canDownloadTakes(project, now)
            ? t('room.downloadsUntil', { date: new Date(project.downloadsEndAt) })
            : t('room.downloadsLocked')}
        </AppText>
      )}
      {project.role === 'owner' && (
        <Button
          isSmall
          hue="amber"
          label={t('room.renew')}
          onPress={() => navigation.navigate('Upgrade', { reason: 'share' })}
        />
      )}
    </Notice>
  );
};

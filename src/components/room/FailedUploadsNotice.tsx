import { useTranslation } from 'react-i18next';
import { useProjectContent } from '../../store/projects';
import { retryUpload } from '../../store/takes';
import { Notice } from '../kit/Notice';

export const FailedUploadsNotice = ({ projectId }: { projectId: string }) => {
  const { t } = useTranslation();
  const failed = useProjectContent(projectId)?.takes.filter((take) => take.syncState === 'failed') ?? [];
  if (failed.length === 0) {
    return null;
  }
  const retryAll = (): Promise<unknown> => Promise.all(failed.map((take) => retryUpload(projectId, take.id)));
  return (
    <Notice
      kind="error"
      message={t('room.uploadsFailed', { count: failed.length })}
      action={{ label: t('common.retry'), onPress: retryAll }}
    />
  );
};

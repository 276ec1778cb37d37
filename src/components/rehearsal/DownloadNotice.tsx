import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { takesToDownload, type Shortlist } from '../../../core/rehearsal/chooseTake';
import type { Line } from '../../../core/script/script';
import { downloadTakes } from '../../store/takes';
import type { Take } from '../../store/types';
import { Notice } from '../kit/Notice';

interface Props {
  projectId: string;
  shortlist: Shortlist<Take>;
  /** Those of the scene. */
  lines: Line[];
}

const Missing = ({ projectId, shortlist, lines }: Props) => {
  const { t } = useTranslation();
  const ids = takesToDownload(shortlist, lines).map(({ id }) => id);
  return (
    ids.length > 0 && (
      <Notice
        message={t('rehearsal.notDownloaded', { count: ids.length })}
        action={{ label: t('rehearsal.download'), onPress: () => downloadTakes(projectId, ids) }}
      />
    )
  );
};

export const DownloadNotice = memo(Missing);

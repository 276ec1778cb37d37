import { useTranslation } from 'react-i18next';
import type { TakeProps } from '../../hooks/useRecordings';
import { useTakePlayer } from '../../hooks/useTakePlayer';
import { downloadTakes } from '../../store/takes';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';

const PlayButton = ({ projectId, take, author }: TakeProps) => {
  const { t } = useTranslation();
  const { playingId, toggle } = useTakePlayer(projectId);
  const action = playingId === take.id ? 'stop' : 'play';
  return (
    <IconButton
      variant="filled"
      hue="berry"
      icon={action}
      label={t(`recordings.${action}`, { name: author })}
      onPress={() => toggle(take)}
    />
  );
};

/** Downloads a take, or plays it once it is here. */
export const TakeButton = (props: TakeProps) => {
  const { t } = useTranslation();
  const { projectId, take, canDownload } = props;

  if (take.downloadState === 'ready') {
    return <PlayButton {...props} />;
  }
  return (
    <Button
      isSmall
      variant="soft"
      hue="berry"
      icon="download"
      label={t(take.downloadState === 'failed' ? 'common.retry' : 'recordings.download')}
      isDisabled={!canDownload || take.downloadState === 'downloading'}
      onPress={() => downloadTakes(projectId, [take.id])}
    />
  );
};

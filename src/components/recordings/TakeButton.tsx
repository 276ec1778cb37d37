import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Recordings } from '../../hooks/useRecordings';
import { downloadTakes } from '../../store/takes';
import type { Take } from '../../store/types';
import { hues, sizes } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';

interface Props {
  take: Take;
  recordings: Recordings;
}

/** Downloads a take, or plays it once it is here. */
export const TakeButton = ({ take, recordings: { project, player, canDownload, authorOf } }: Props) => {
  const { t } = useTranslation();
  if (take.downloadState === 'downloading') {
    return <ActivityIndicator aria-hidden color={hues.berry.strong} style={styles.spinner} />;
  }
  if (take.downloadState === 'ready') {
    const action = player.playingId === take.id ? 'stop' : 'play';
    return (
      <IconButton
        variant="filled"
        hue="berry"
        icon={action}
        label={t(`recordings.${action}`, { name: authorOf(take) })}
        onPress={() => player.toggle(take)}
      />
    );
  }
  return (
    <Button
      isSmall
      variant="soft"
      hue="berry"
      icon="download"
      label={t(take.downloadState === 'failed' ? 'common.retry' : 'recordings.download')}
      isDisabled={!canDownload}
      onPress={() => downloadTakes(project.id, [take.id])}
    />
  );
};

const styles = StyleSheet.create({ spinner: { width: sizes.touch, height: sizes.touch } });

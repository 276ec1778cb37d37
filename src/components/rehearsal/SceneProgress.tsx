import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Playback } from '../../../core/rehearsal/playbackState';
import { spanAt } from '../../../core/rehearsal/runningOrder';
import { space } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { ProgressBar } from '../kit/ProgressBar';

export const SceneProgress = ({ playback: { staging, index, phase } }: { playback: Playback }) => {
  const { t } = useTranslation();
  const { start, end } = spanAt(staging.spans, index);
  const total = end - start;
  const number = phase === 'ended' ? total : index - start + 1;
  const label = t('rehearsal.progress', { number, total });
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar hue="violet" label={label} share={phase === 'title' ? 0 : number / total} />
      </View>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  bar: { flex: 1 },
});

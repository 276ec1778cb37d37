import { StyleSheet, View } from 'react-native';
import { colors, hues, radius, type Hue } from '../../theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  hue?: Hue;
}

export const ProgressBar = ({ label, share, hue = 'blue' }: Props) => {
  const percent = Math.round(100 * Math.min(1, Math.max(0, share || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: hues[hue].strong }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.hairline },
  fill: { height: '100%', borderRadius: radius.pill },
});

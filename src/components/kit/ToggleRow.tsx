import { StyleSheet, View } from 'react-native';
import { colors, hues, radius } from '../../theme/tokens';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  isDisabled?: boolean;
}

export const SwitchRow = ({ label, detail, isOn, onChange, isDisabled }: Props) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    disabled={isDisabled}
    title={label}
    detail={detail}
    onPress={() => onChange(!isOn)}
    trailing={
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    }
  />
);

export const CheckRow = ({ label, detail, isOn, onChange, isDisabled }: Props) => (
  <ListRow
    role="checkbox"
    aria-checked={isOn}
    disabled={isDisabled}
    icon={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
    hue={isOn ? 'green' : 'navy'}
    title={label}
    detail={detail}
    onPress={() => onChange(!isOn)}
    trailing={null}
  />
);

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    alignItems: 'flex-start',
    backgroundColor: colors.controlEdge,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: hues.green.strong },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.stage },
});

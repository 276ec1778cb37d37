import { StyleSheet, View } from 'react-native';
import { AppText } from '../kit/AppText';
import { Slider } from '../kit/Slider';
import { runHandler } from '../kit/Tappable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  value: number;
  min: number;
  max: number;
  format: (value: number) => string;
  onChange: (value: number) => Promise<void>;
}

const STEP = 0.05;

export const LabelledSlider = ({ label, accessibilityLabel, value, min, max, format, onChange }: Props) => {
  // A phone's slider reports single-precision numbers, such as 1.2000000476.
  const handleChange = (moved: number): void => void runHandler(() => onChange(Number(moved.toFixed(2))));

  return (
    <View>
      <View style={styles.head}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" hue="berry">
          {format(value)}
        </AppText>
      </View>
      <Slider
        label={accessibilityLabel ?? label}
        value={value}
        min={min}
        max={max}
        step={STEP}
        onChange={handleChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({ head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' } });

import { useState } from 'react';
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
  // The thumb follows the finger while the value is still being stored.
  const [unsaved, setUnsaved] = useState<number | null>(null);
  const shown = unsaved ?? value;

  const handleChange = async (moved: number): Promise<void> => {
    const rounded = Number(moved.toFixed(2));
    setUnsaved(rounded);
    await runHandler(() => onChange(rounded));
    setUnsaved((latest) => (latest === rounded ? null : latest));
  };

  return (
    <View>
      <View style={styles.head}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" hue="berry">
          {format(shown)}
        </AppText>
      </View>
      <Slider
        label={accessibilityLabel ?? label}
        value={shown}
        min={min}
        max={max}
        step={STEP}
        onChange={(moved) => void handleChange(moved)}
      />
    </View>
  );
};

const styles = StyleSheet.create({ head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' } });

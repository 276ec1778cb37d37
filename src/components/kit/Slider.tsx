import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useDirection } from '../../i18n/useDirection';
import { colors, hues, sizes } from '../../theme/tokens';
import { DirectionView } from './DirectionView';

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** Laid out left to right and inverted by hand, so that the interface's language decides, not the device's. */
export const Slider = ({ label, value, min, max, step, onChange }: SliderProps) => (
  <DirectionView direction="ltr">
    <NativeSlider
      accessibilityLabel={label}
      inverted={useDirection() === 'rtl'}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={hues.berry.strong}
      maximumTrackTintColor={colors.controlEdge}
      thumbTintColor={hues.berry.strong}
      style={styles.slider}
    />
  </DirectionView>
);

const styles = StyleSheet.create({ slider: { height: sizes.touch } });

import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, sizes } from '../../theme/tokens';
import { showProblem } from './toast';

/** May return a promise; whatever it throws is shown to the user, so no failed save passes in silence. */
export type PressHandler = () => unknown;

export const runHandler = async (handler: PressHandler): Promise<void> => {
  try {
    await handler();
  } catch (error) {
    showProblem(error);
  }
};

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, and it shows that it was pressed. */
export const Tappable = ({ onPress, style, ...rest }: Props) => (
  <Pressable
    role="button"
    {...rest}
    onPress={() => void runHandler(onPress)}
    style={({ pressed }) => [styles.base, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
  />
);

const styles = StyleSheet.create({
  base: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});

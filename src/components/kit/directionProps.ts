import type { TextStyle, ViewStyle } from 'react-native';
import type { Direction } from '../../../core/text/textDirection';

/** Lays a view's children out in a direction, with no restart. */
export const viewDirectionProps = (direction: Direction): { style?: ViewStyle } => ({ style: { direction } });

/** On phones, `left` means the start of the layout direction. */
export const textDirectionProps = (direction: Direction): { style?: TextStyle } => ({
  style: { direction, writingDirection: direction, textAlign: 'left' },
});

import { StyleSheet, Text, type TextProps } from 'react-native';
import { textDirection, type Direction } from '../../../core/text/textDirection';
import { useDirection } from '../../i18n/useDirection';
import { hues, typography, type Hue } from '../../theme/tokens';
import { textDirectionProps } from './directionProps';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  hue?: Hue;
  isCentered?: boolean;
  /** A user's own text runs in its own direction, whatever the interface's. Pass it when the children are not a string. */
  isUserText?: boolean | string;
  direction?: Direction;
}

const HEADING_LEVELS: Partial<Record<keyof typeof typography, number>> = { appTitle: 1, title: 1, section: 2 };

/** All text goes through here; only spans inside it are plain `Text`. */
export const AppText = ({ variant = 'body', hue, isCentered, isUserText, direction, style, ...rest }: Props) => {
  const interfaceDirection = useDirection();
  const userText = isUserText === true ? rest.children : isUserText;
  const ownDirection = typeof userText === 'string' ? textDirection(userText) : null;
  const props = textDirectionProps(direction ?? ownDirection ?? interfaceDirection);
  const level = HEADING_LEVELS[variant];
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <Text
      {...heading}
      {...rest}
      {...props}
      style={[
        props.style,
        styles.bounded,
        styles[variant],
        hue && { color: hues[hue].strong },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  // A browser would let one long word push its neighbours off the screen.
  bounded: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

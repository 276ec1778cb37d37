import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../theme/icons';
import { colors, hues, radius, shadows, sizes, space, type Hue } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type PressHandler } from './Tappable';
import { useOnePress } from './useOnePress';

interface Props {
  label: string;
  /** While a returned promise is pending the button spins and ignores taps. */
  onPress: PressHandler;
  icon?: IconName;
  hue?: Hue;
  variant?: 'filled' | 'soft' | 'link';
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Spins for work that began elsewhere, such as with the Enter key. */
  isWorking?: boolean;
  /** For a label that needs its context spelt out, such as one of many "Download" buttons. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  icon,
  hue = 'blue',
  variant = 'filled',
  isSmall,
  isDisabled,
  isWorking,
  accessibilityLabel,
  style,
}: Props) => {
  const { handlePress, isPending } = useOnePress(onPress);
  const isBusy = isPending || !!isWorking;
  const { strong, soft, edge } = hues[hue];
  const color = variant === 'filled' ? colors.stage : strong;

  return (
    <Tappable
      onPress={handlePress}
      disabled={isDisabled}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall || variant === 'link' ? styles.small : styles.large,
        variant === 'filled' && [{ backgroundColor: strong }, !isSmall && shadows.raised],
        variant === 'soft' && { backgroundColor: soft, borderColor: edge, borderWidth: 1 },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} size={sizes.icon} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant={isSmall ? 'label' : 'button'} isCentered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, maxWidth: '100%' },
  large: {
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  small: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.small },
  label: { flexShrink: 1 },
});

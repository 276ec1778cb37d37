import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import { colors, hues, radius, type Hue } from '../../theme/tokens';
import { Icon } from './Icon';
import { Tappable, type PressHandler } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  hue?: Hue;
  variant?: 'plain' | 'soft' | 'filled';
  isDisabled?: boolean;
}

const ICON_SIZE = 24;

export const IconButton = ({ icon, label, onPress, hue = 'navy', variant = 'plain', isDisabled }: Props) => {
  const { strong, soft } = hues[hue];
  const backgroundColor = { plain: undefined, soft, filled: strong }[variant];
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, { backgroundColor }]}>
      <Icon name={icon} size={ICON_SIZE} color={variant === 'filled' ? colors.stage : strong} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

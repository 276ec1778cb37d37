import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import { colors, hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Tappable, type PressHandler } from '../kit/Tappable';

interface Props {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  /** Red on my turn. */
  hue?: Hue;
}

/** The one control that a thumb finds without looking. */
export const AdvanceBar = ({ label, onPress, icon = 'skip-next', hue = 'blue' }: Props) => (
  <Tappable onPress={onPress} style={[styles.bar, { backgroundColor: hues[hue].strong }]}>
    <Icon name={icon} size={26} color={colors.stage} />
    <AppText variant="button" isCentered style={styles.label}>
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  bar: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, fontSize: 18, lineHeight: 24, color: colors.stage },
});

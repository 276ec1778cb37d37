import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import { hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';

interface Props {
  /** The present choice. */
  value: string;
  /** Says what is being chosen as well. */
  label: string;
  icon?: IconName;
  hue: Hue;
  onPress: () => void;
}

const ICON_SIZE = 18;

export const Selector = ({ value, label, icon, hue, onPress }: Props) => (
  <Tappable
    aria-label={label}
    onPress={onPress}
    style={[styles.selector, { backgroundColor: hues[hue].soft, borderColor: hues[hue].edge }]}
  >
    {icon && <Icon name={icon} size={ICON_SIZE} color={hues[hue].strong} />}
    <AppText variant="label" hue={hue} isUserText numberOfLines={1} style={styles.value}>
      {value}
    </AppText>
    <Icon name="chevron-down" size={ICON_SIZE} color={hues[hue].strong} />
  </Tappable>
);

const styles = StyleSheet.create({
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  value: { flexShrink: 1 },
});

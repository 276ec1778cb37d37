import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../theme/icons';
import { hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Tappable, type PressHandler } from '../kit/Tappable';
import { useOnePress } from '../kit/useOnePress';

export interface TileProps {
  icon: IconName;
  label: string;
  hue?: Hue;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** A tool: its icon over its name, so that many fit on a small screen. */
export const Tile = ({ icon, label, hue = 'brown', onPress, style }: TileProps) => {
  const { handlePress } = useOnePress(onPress);
  return (
    <Tappable onPress={handlePress} style={[styles.tile, { backgroundColor: hues[hue].soft }, style]}>
      <Icon name={icon} color={hues[hue].strong} />
      <AppText variant="caption" hue={hue} isCentered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.small,
  },
  label: { fontWeight: '700' },
});

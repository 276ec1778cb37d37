import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../../i18n/useDirection';
import { ICON_GLYPHS, type IconName } from '../../theme/icons';
import { colors, sizes } from '../../theme/tokens';

const Glyph = createIconSet(
  ICON_GLYPHS,
  'material-community',
  require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
);

/** Icons that point along the reading direction. */
const MIRRORED = /-(left|right|next|previous|forward|backward)\b|^(undo|redo|login|logout)/;

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

export const Icon = ({ name, color = colors.body, size = sizes.icon }: Props) => {
  const isMirrored = useDirection() === 'rtl' && MIRRORED.test(name);
  return (
    <View aria-hidden style={[{ width: size, height: size }, styles.box, isMirrored && styles.mirrored]}>
      <Glyph name={name} color={color} size={size} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

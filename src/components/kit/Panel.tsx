import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, hues, radius, space, type Hue } from '../../theme/tokens';
import { AppText } from './AppText';

interface Props {
  title?: string;
  hint?: string;
  /** Tints the border with the hue of the panel's job. */
  hue?: Hue;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Panel = ({ title, hint, hue, style, children }: Props) => (
  <View style={[styles.panel, hue && { borderColor: hues[hue].edge }, style]}>
    {title || hint ? (
      <View style={styles.head}>
        {title ? (
          <AppText variant="section" isCentered>
            {title}
          </AppText>
        ) : null}
        {hint ? (
          <AppText variant="hint" isCentered>
            {hint}
          </AppText>
        ) : null}
      </View>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  head: { gap: space.xs },
});

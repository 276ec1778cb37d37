import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textDirection } from '../../../core/text/textDirection';
import { hues, radius, sizes, space, type Hue } from '../../theme/tokens';
import { AppText } from '../kit/AppText';
import { DirectionView } from '../kit/DirectionView';

interface Props {
  title: string;
  detail?: string;
  hue?: Hue;
  /** A control at the end. */
  children?: ReactNode;
}

/** Opens a scene, or any other group of lines, in a long list. */
export const HeadingRow = ({ title, detail, hue = 'violet', children }: Props) => (
  <DirectionView direction={textDirection(title) ?? undefined} style={styles.spacing}>
    <View style={[styles.heading, { backgroundColor: hues[hue].soft }]}>
      <View style={styles.words}>
        <AppText variant="section" hue={hue} isUserText>
          {title}
        </AppText>
        {detail ? <AppText hue={hue}>{detail}</AppText> : null}
      </View>
      {children}
    </View>
  </DirectionView>
);

const styles = StyleSheet.create({
  spacing: { paddingTop: space.md, paddingBottom: space.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingVertical: space.sm,
    paddingStart: space.md,
    paddingEnd: space.sm,
    borderRadius: radius.button,
  },
  words: { flex: 1, alignItems: 'flex-start' },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/tokens';
import { Masks } from './Masks';

/** Deepest first, in a box 100 by 100. */
const FOLDS = [
  { depth: 94, fill: colors.gold },
  { depth: 90, fill: colors.curtain },
  { depth: 74, fill: colors.curtainLight },
  { depth: 60, fill: colors.wine },
  { depth: 54, fill: colors.curtain },
  { depth: 38, fill: colors.curtainLight },
  { depth: 24, fill: colors.wine },
  { depth: 18, fill: colors.curtain },
];

const drape = (from: number, to: number, depth: number): string =>
  `M${from} 0C${from + 0.12 * (to - from)} ${1.33 * depth} ${to - 0.12 * (to - from)} ${1.33 * depth} ${to} 0Z`;

export const Swag = memo(function Swag({ height }: { height: number }) {
  return (
    <View style={[styles.swag, { height }]}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {FOLDS.map(({ depth, fill }) => (
          <Path key={depth} d={drape(-14, 30, 0.85 * depth) + drape(70, 114, 0.85 * depth)} fill={fill} />
        ))}
        {FOLDS.map(({ depth, fill }) => (
          <Path key={depth} d={drape(16, 84, depth)} fill={fill} />
        ))}
      </Svg>
      <View style={styles.crest}>
        <Masks height={0.74 * height} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  swag: { alignItems: 'center', justifyContent: 'center' },
  crest: { marginBottom: 4 },
});

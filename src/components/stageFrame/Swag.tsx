import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Masks } from './Masks';
import { SWAG } from './shapes';

export const Swag = memo(function Swag({ height }: { height: number }) {
  return (
    <View style={[styles.swag, { height }]}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {SWAG.map(({ d, fill }) => (
          <Path key={d} d={d} fill={fill} />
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

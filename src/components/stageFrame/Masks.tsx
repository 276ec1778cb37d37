import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../theme/tokens';
import { MASK_FACE, MASKS } from './shapes';

export const Masks = ({ height }: { height: number }) => (
  <Svg width={1.6 * height} height={height} viewBox="0 0 96 60">
    {MASKS.map(({ transform, features, fill, edge }) => (
      <G key={transform} transform={transform}>
        <Path d={MASK_FACE} fill={fill} stroke={edge} strokeWidth={1.5} />
        <Path d={features} fill={colors.wine} />
      </G>
    ))}
  </Svg>
);

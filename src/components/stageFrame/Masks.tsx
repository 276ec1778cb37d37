import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../theme/tokens';

const FACE = 'M-20 -22Q0 -15 20 -22C24 2 16 24 0 27C-16 24 -24 2 -20 -22Z';
const LAUGHING =
  'M-15 -3Q-9.5 -12 -4 -3Q-9.5 -6 -15 -3ZM4 -3Q9.5 -12 15 -3Q9.5 -6 4 -3ZM-12 7Q0 12 12 7Q9 20 0 20Q-9 20 -12 7Z';
const WEEPING = 'M-15 -2Q-9 -4 -4 -9Q-5 1 -15 -2ZM15 -2Q9 -4 4 -9Q5 1 15 -2ZM-9 18Q-7 7 0 7Q7 7 9 18Q0 13 -9 18Z';

export const Masks = ({ height }: { height: number }) => (
  <Svg width={1.6 * height} height={height} viewBox="0 0 96 60">
    <G transform="translate(67 30) rotate(12)">
      <Path d={FACE} fill={colors.gold} stroke={colors.goldLight} strokeWidth={1.5} />
      <Path d={WEEPING} fill={colors.wine} />
    </G>
    <G transform="translate(29 30) rotate(-12)">
      <Path d={FACE} fill={colors.goldLight} stroke={colors.gold} strokeWidth={1.5} />
      <Path d={LAUGHING} fill={colors.wine} />
    </G>
  </Svg>
);

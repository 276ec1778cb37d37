import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDirection } from '../../i18n/useDirection';
import { colors } from '../../theme/tokens';

const FOLD_COLORS = [colors.curtainLight, colors.curtain, colors.wine];
const FOLD_WIDTH = 14;

/** The cloth from the wall out to `reach`, in a box 100 wide and 1000 high: gathered at mid-height, loose below. */
const fold = (reach: number): string =>
  `M0 0H${reach}C${reach} 220 ${0.8 * reach} 420 ${0.4 * reach} 530` +
  `C${0.62 * reach} 660 ${0.72 * reach} 830 ${0.76 * reach} 1000H0Z`;

interface Props {
  side: 'start' | 'end';
  width: number;
}

export const Curtain = memo(function Curtain({ side, width }: Props) {
  const isOnTheRight = (side === 'end') === (useDirection() === 'ltr');
  const count = Math.max(FOLD_COLORS.length, Math.round(width / FOLD_WIDTH));
  return (
    <View style={[{ width }, isOnTheRight && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 1000" preserveAspectRatio="none">
        {Array.from({ length: count }, (_, index) => (
          <Path key={index} d={fold(100 * (1 - index / count))} fill={FOLD_COLORS[index % FOLD_COLORS.length]} />
        ))}
        <Path d="M0 519Q24 526 46 522Q50 530 46 538Q24 542 0 535Z" fill={colors.gold} />
        <Path d="M0 523Q24 530 46 526V529Q24 533 0 526Z" fill={colors.goldLight} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

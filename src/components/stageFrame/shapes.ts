// The outlines that the stage frame and the app's icon share.
import { colors } from '../../theme/tokens';

export const MASK_FACE = 'M-20 -22Q0 -15 20 -22C24 2 16 24 0 27C-16 24 -24 2 -20 -22Z';

/** Tragedy behind comedy, in a box 96 by 60. */
export const MASKS = [
  {
    transform: 'translate(67 30) rotate(12)',
    features: 'M-15 -2Q-9 -4 -4 -9Q-5 1 -15 -2ZM15 -2Q9 -4 4 -9Q5 1 15 -2ZM-9 18Q-7 7 0 7Q7 7 9 18Q0 13 -9 18Z',
    fill: colors.gold,
    edge: colors.goldLight,
  },
  {
    transform: 'translate(29 30) rotate(-12)',
    features:
      'M-15 -3Q-9.5 -12 -4 -3Q-9.5 -6 -15 -3ZM4 -3Q9.5 -12 15 -3Q9.5 -6 4 -3ZM-12 7Q0 12 12 7Q9 20 0 20Q-9 20 -12 7Z',
    fill: colors.goldLight,
    edge: colors.gold,
  },
];

const SWAG_FOLDS = [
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

/** Back to front, in a box 100 by 100. */
export const SWAG = [
  ...SWAG_FOLDS.map(({ depth, fill }) => ({ d: drape(-14, 30, 0.85 * depth) + drape(70, 114, 0.85 * depth), fill })),
  ...SWAG_FOLDS.map(({ depth, fill }) => ({ d: drape(16, 84, depth), fill })),
];

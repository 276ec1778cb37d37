import type { Play } from './play';
import type { Conventions } from './printing/conventions';

const hashOf = (text: string): number =>
  [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1_000_003, 7);

/** One play in seven never trains anything, the lexicon included. */
export const isHeldOutPlay = (play: Play): boolean => hashOf(play.name) % 7 === 0;

/** Nor does one layout in seven: a medium, a form of label and a form of direction that training never sees together. */
export const isHeldOutLayout = ({ medium, label, direction }: Conventions): boolean =>
  hashOf(
    [
      medium,
      label.separator,
      label.isOwnRow,
      label.letterCase,
      label.emphasis,
      direction.brackets,
      direction.emphasis,
    ].join(),
  ) %
    7 ===
  0;

import { RIGHT_TO_LEFT_LETTER, type Direction } from '../../core/text/textDirection';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

const OPPOSITE_LETTER: Record<Direction, RegExp> = {
  ltr: RIGHT_TO_LEFT_LETTER,
  rtl: new RegExp(`(?!${RIGHT_TO_LEFT_LETTER.source})\\p{L}`, 'u'),
};

/** Fences off words that run against their sentence, which would otherwise drag its numbers and punctuation along. */
export const isolate = (words: string, sentenceDirection: Direction): string =>
  OPPOSITE_LETTER[sentenceDirection].test(words) ? `${FIRST_STRONG_ISOLATE}${words}${POP_ISOLATE}` : words;

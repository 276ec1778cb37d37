import i18next from 'i18next';
import { RIGHT_TO_LEFT_LETTER, type Direction } from '../../core/text/textDirection';
import { languageDirection } from './useDirection';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

const OPPOSITE_LETTER: Record<Direction, RegExp> = {
  ltr: RIGHT_TO_LEFT_LETTER,
  rtl: new RegExp(`(?!${RIGHT_TO_LEFT_LETTER.source})\\p{L}`, 'u'),
};

/** Fences off words that run against the interface, which would otherwise drag nearby numbers and punctuation along. */
export const isolate = (words: string): string =>
  OPPOSITE_LETTER[languageDirection(i18next.language)].test(words) ? FIRST_STRONG_ISOLATE + words + POP_ISOLATE : words;

import type { Glyph } from './glyph';
import { UNREADABLE } from './letters';

/** A few lost glyphs stay in the text as visible marks. Past this share, too many words would be wrong. */
const MAX_FAULT_SHARE = 0.004;
const MIN_LETTER_SHARE = 0.45;
/** A lost glyph, or a vowel sign with no letter to lean on, as Indic text has when it is stored in drawing order. */
const FAULT = /\ufffd|(?<![^\s(["“])[\u0900-\u0dff\u1000-\u109f\u1780-\u17ff](?<=\p{M})/gu;

/** Bullets and flourishes come from symbol fonts and mean no letter. Unlike a lost letter, they stand alone. */
export const dropOrnaments = (glyphs: Glyph[]): Glyph[] => {
  const touches = (glyph: Glyph, other: Glyph | undefined): boolean =>
    other !== undefined &&
    other.kind !== 'space' &&
    Math.abs(other.y - glyph.y) < glyph.size &&
    Math.abs(other.x - glyph.x) < Math.max(other.width, glyph.width) + 0.15 * glyph.size;
  return glyphs.filter(
    (glyph, i) => glyph.text !== UNREADABLE || touches(glyph, glyphs[i - 1]) || touches(glyph, glyphs[i + 1]),
  );
};

const countOf = (text: string, pattern: RegExp): number => text.length - text.replace(pattern, '').length;

/** Whether the fonts gave something other than the letters that the pages show. */
export const isGarbled = (text: string): boolean => {
  const inked = text.length - countOf(text, /[\s._…-]+/g);
  return countOf(text, FAULT) > MAX_FAULT_SHARE * inked || countOf(text, /[\p{L}\p{M}]+/gu) < MIN_LETTER_SHARE * inked;
};

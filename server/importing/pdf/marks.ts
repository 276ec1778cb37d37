import { rightOf, type Glyph } from './glyph';
import { COMBINING_ACCENTS } from './letters';

const isMark = (glyph: Glyph): boolean => glyph.kind === 'mark' || glyph.kind === 'accent';

/** How far a mark's middle lies outside a letter's width. */
const distance = (mark: Glyph, base: Glyph | undefined): number => {
  if (!base || base.kind === 'space' || Math.abs(base.y - mark.y) > base.size) {
    return Infinity;
  }
  // A right-to-left mark has no width, and its ink starts at its origin.
  const middle = mark.x + (mark.width / 2 || (base.kind === 'rtl' ? 0.08 * base.size : 0));
  return Math.max(base.x - middle, middle - rightOf(base));
};

const baseOf = (mark: Glyph, before: Glyph | undefined, after: Glyph | undefined): Glyph | undefined => {
  const nearest = distance(mark, before) <= distance(mark, after) ? before : after;
  if (mark.kind === 'accent') {
    return distance(mark, nearest) < 0 ? nearest : undefined;
  }
  const base = before?.kind === 'rtl' || after?.kind === 'rtl' ? nearest : before;
  return distance(mark, base) < mark.size ? base : undefined;
};

const attach = (base: Glyph, mark: Glyph): void => {
  if (mark.kind === 'accent') {
    base.text = (base.text.replace('ı', 'i') + COMBINING_ACCENTS[mark.text]).normalize();
    return;
  }
  base.text += mark.text;
  if (base.kind !== 'rtl' && mark.width > 0) {
    base.width = Math.max(base.width, rightOf(mark) - base.x);
  }
};

/** Joins accents and vowel marks to their letters, so that no later sorting can part them. */
export const attachMarks = (glyphs: Glyph[]): Glyph[] => {
  const bases: Glyph[] = [];
  let next = 0;
  glyphs.forEach((glyph, i) => {
    while (next <= i || (next < glyphs.length && isMark(glyphs[next]))) {
      next += 1;
    }
    const base = isMark(glyph) && baseOf(glyph, bases.at(-1), glyphs[next]);
    if (base) {
      attach(base, glyph);
    } else if (glyph.text !== '') {
      bases.push(glyph);
    }
  });
  return bases;
};

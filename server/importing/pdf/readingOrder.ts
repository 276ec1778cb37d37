import { Tally } from '../measures';
import type { Glyph } from './glyph';
import { TATWEEL, type LetterKind } from './letters';

const OPENING = '([{«‹';
const CLOSING = ')]}»›';
const INSIDE_NUMBER = /^[.,:/\u066b\u066c-]$/;

const isLeftToRight = (kind: LetterKind): boolean => kind === 'ltr' || kind === 'cjk';

export const runsRightToLeft = (glyphs: Glyph[]): boolean =>
  glyphs.reduce((lead, { kind, text }) => lead + (kind === 'rtl' ? 1 : isLeftToRight(kind) ? -text.length : 0), 0) > 0;

const reverseBetween = (glyphs: Glyph[], first: number, last: number): void => {
  for (let [i, j] = [first, last]; i < j; i += 1, j -= 1) {
    [glyphs[i], glyphs[j]] = [glyphs[j], glyphs[i]];
  }
};

/** Reverses each stretch that starts and ends with a glyph of one class, and that nothing interrupts. */
const reverseRuns = (
  glyphs: Glyph[],
  belongs: (glyph: Glyph) => boolean,
  interrupts: (glyph: Glyph) => boolean,
): Glyph[] => {
  for (let first = 0; first < glyphs.length; first += 1) {
    if (belongs(glyphs[first])) {
      let last = first;
      for (let i = first + 1; i < glyphs.length && (belongs(glyphs[i]) || !interrupts(glyphs[i])); i += 1) {
        last = belongs(glyphs[i]) ? i : last;
      }
      reverseBetween(glyphs, first, last);
      first = last;
    }
  }
  return glyphs;
};

/** Undoes the bidirectional layout: numbers and Latin words inside right-to-left text keep their own order. */
const fromRightToLeft = (visual: Glyph[]): Glyph[] => {
  const glyphs = [...visual].reverse();
  const latin = new Set<Glyph>();
  let isAfterLatin = false;
  for (const glyph of visual) {
    isAfterLatin = isLeftToRight(glyph.kind) || (isAfterLatin && glyph.kind !== 'rtl' && glyph.text !== '\t');
    if (isAfterLatin && (isLeftToRight(glyph.kind) || glyph.kind === 'digit')) {
      latin.add(glyph);
    }
  }
  reverseRuns(
    glyphs,
    (glyph) => glyph.kind === 'digit' && !latin.has(glyph),
    (glyph) => !INSIDE_NUMBER.test(glyph.text),
  );
  reverseRuns(
    glyphs,
    (glyph) => latin.has(glyph),
    (glyph) => glyph.kind === 'rtl' || glyph.text === '\t',
  );
  // Justified Arabic is stretched with joining strokes, which are no part of its spelling.
  return glyphs.filter((glyph, i) => glyph.text !== TATWEEL || glyphs[i + 1]?.kind !== 'rtl');
};

/** Takes a line's glyphs from left to right. */
export const toReadingOrder = (visual: Glyph[], isPageRightToLeft: boolean): Glyph[] => {
  if (!visual.some((glyph) => glyph.kind === 'rtl')) {
    const isWordless = isPageRightToLeft && !visual.some((glyph) => isLeftToRight(glyph.kind));
    return isWordless ? fromRightToLeft(visual) : visual;
  }
  if (isPageRightToLeft || runsRightToLeft(visual)) {
    return fromRightToLeft(visual);
  }
  return reverseRuns(
    visual,
    (glyph) => glyph.kind === 'rtl',
    (glyph) => isLeftToRight(glyph.kind),
  );
};

const isWordy = (glyph: Glyph | undefined): boolean => glyph !== undefined && glyph.kind !== 'space';

/**
 * Right-to-left text shows each bracket as its mirror image, and producers differ on which of the two they report.
 * So each bracket is judged by how the page uses it: an opening one has its word after it, a closing one before.
 */
export const unmirrorBrackets = (lines: Glyph[][]): void => {
  const brackets: Glyph[] = [];
  const opens = new Tally<string>();
  for (const line of lines.filter((glyphs) => glyphs.some((glyph) => glyph.kind === 'rtl'))) {
    line.forEach((glyph, i) => {
      const isInLatin = line[i - 1]?.kind === 'ltr' && line[i + 1]?.kind === 'ltr';
      if (glyph.kind === 'other' && !isInLatin && (OPENING + CLOSING).includes(glyph.text)) {
        brackets.push(glyph);
        const hasWordAfter = isWordy(line[i + 1]) && line[i + 1].kind !== 'other';
        opens.add(glyph.text, Number(hasWordAfter) - Number(isWordy(line[i - 1])));
      }
    });
  }
  for (const glyph of brackets) {
    const pair = Math.max(OPENING.indexOf(glyph.text), CLOSING.indexOf(glyph.text));
    const lean = opens.weights.get(glyph.text) ?? 0;
    glyph.text = lean === 0 ? glyph.text : (lean > 0 ? OPENING : CLOSING)[pair];
  }
};

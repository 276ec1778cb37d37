import { quantile } from '../measures';
import { rightOf, type Glyph } from './glyph';

const MAX_KERNING_EMS = 0.05;
const MIN_SPACE_EMS = 0.14;
const MIN_CJK_SPACE_EMS = 0.45;
const MAX_LETTER_SPACING_EMS = 0.45;
const MIN_TAB_EMS = 1.25;
/** A tab must also dwarf the line's own word gaps, which justifying can stretch a long way. */
const MIN_TAB_TO_SPACE = 1.8;

interface Gap {
  ems: number;
  hasSpaceGlyph: boolean;
}

const NO_GAP: Gap = { ems: 0, hasSpaceGlyph: false };

/** Some producers embolden by printing a letter twice, a hair apart. */
const isOverprint = (last: Glyph, glyph: Glyph): boolean =>
  last.text === glyph.text && glyph.x - last.x < 0.3 * glyph.width && Math.abs(glyph.y - last.y) < 0.2 * glyph.size;

const measureGaps = (glyphs: Glyph[]): { inked: Glyph[]; gaps: Gap[] } => {
  const inked: Glyph[] = [];
  const gaps: Gap[] = [];
  let hasSpaceGlyph = false;
  let edge = -Infinity;
  for (const glyph of [...glyphs].sort((one, other) => one.x - other.x)) {
    const last = inked.at(-1);
    if (glyph.kind === 'space') {
      hasSpaceGlyph = true;
    } else if (last && isOverprint(last, glyph)) {
      last.isBold = true;
    } else if (glyph.width > 0 || glyph.text !== '-') {
      gaps.push(last ? { ems: (glyph.x - edge) / Math.max(glyph.size, last.size), hasSpaceGlyph } : NO_GAP);
      inked.push(glyph);
      edge = Math.max(edge, rightOf(glyph));
      hasSpaceGlyph = false;
    }
  }
  return { inked, gaps };
};

/** Which gaps lie inside a  s p a c e d  word: a run of small ones, with no unspaced letter at either end. */
const findLetterSpacing = (inked: Glyph[], gaps: Gap[], minRun: number): boolean[] => {
  const isSmall = (gap?: Gap): boolean =>
    gap !== undefined && !gap.hasSpaceGlyph && gap.ems > MAX_KERNING_EMS && gap.ems < MAX_LETTER_SPACING_EMS;
  const isWordEdge = (i: number, outer?: Glyph): boolean =>
    !outer || outer.kind === 'other' || gaps[i].hasSpaceGlyph || gaps[i].ems > MAX_KERNING_EMS;
  const isSpacing = gaps.map(() => false);
  for (let first = 1, end = 1; first < gaps.length; first = end + 1) {
    end = first;
    while (isSmall(gaps[end])) {
      end += 1;
    }
    if (end - first >= minRun && isWordEdge(first - 1, inked[first - 2]) && isWordEdge(end, inked[end])) {
      isSpacing.fill(true, first, end);
    }
  }
  return isSpacing;
};

/** A line's glyphs from left to right, with one space or tab glyph in each gap between words. */
export const spaceOut = (glyphs: Glyph[], printsSpaces: boolean): Glyph[] => {
  const { inked, gaps } = measureGaps(glyphs);
  const isLetterSpacing = findLetterSpacing(inked, gaps, printsSpaces ? 1 : 3);
  const isWordGap = gaps.map((gap, i) => {
    const isCjk = inked[i].kind === 'cjk' || inked[i - 1]?.kind === 'cjk';
    const isWide = gap.ems > (isCjk ? MIN_CJK_SPACE_EMS : MIN_SPACE_EMS);
    return gap.hasSpaceGlyph || (isWide && !isLetterSpacing[i]);
  });
  const wordGaps = gaps.filter((_, i) => isWordGap[i]).map((gap) => gap.ems);
  const usualGap = wordGaps.length > 1 ? quantile(wordGaps, 0.3) : 0;
  const spaced: Glyph[] = [];
  inked.forEach((glyph, i) => {
    const { ems, hasSpaceGlyph } = gaps[i];
    if (isWordGap[i]) {
      const isJump = printsSpaces && !hasSpaceGlyph && glyph.kind !== 'cjk' && ems > MAX_LETTER_SPACING_EMS;
      const isTab = (isJump || ems > MIN_TAB_EMS) && ems > MIN_TAB_TO_SPACE * usualGap;
      spaced.push({ ...glyph, text: isTab ? '\t' : ' ', kind: 'space' });
    }
    spaced.push(glyph);
  });
  return spaced;
};

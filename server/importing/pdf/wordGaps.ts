import { quantile } from '../measures';
import { rightOf, type Glyph } from './glyph';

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
    } else {
      gaps.push(last ? { ems: (glyph.x - edge) / Math.max(glyph.size, last.size), hasSpaceGlyph } : NO_GAP);
      inked.push(glyph);
      edge = Math.max(edge, rightOf(glyph));
      hasSpaceGlyph = false;
    }
  }
  return { inked, gaps };
};

const NO_GAP: Gap = { ems: 0, hasSpaceGlyph: false };

/** A  s p a c e d  word has several like gaps in a row. */
const isLetterSpacing = (gaps: Gap[], i: number, minRun: number): boolean => {
  const isLike = (gap: Gap | undefined): boolean =>
    gap !== undefined && !gap.hasSpaceGlyph && gap.ems > 0.05 && Math.abs(gap.ems - gaps[i].ems) < 0.09;
  let run = 1;
  for (const step of [-1, 1]) {
    for (let j = i + step; run < minRun && isLike(gaps[j]); j += step) {
      run += 1;
    }
  }
  return gaps[i].ems < MAX_LETTER_SPACING_EMS && run >= minRun;
};

/** A line's glyphs from left to right, with one space or tab glyph in each gap between words. */
export const spaceOut = (glyphs: Glyph[], printsSpaces: boolean): Glyph[] => {
  const { inked, gaps } = measureGaps(glyphs);
  const isWordGap = gaps.map((gap, i) => {
    const isCjk = inked[i].kind === 'cjk' || inked[i - 1]?.kind === 'cjk';
    const isWide = gap.ems > (isCjk ? MIN_CJK_SPACE_EMS : MIN_SPACE_EMS);
    return gap.hasSpaceGlyph || (isWide && !isLetterSpacing(gaps, i, printsSpaces ? 2 : 4));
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

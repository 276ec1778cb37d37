import { rightOf, SQUARE_MIDDLE_EMS, SQUARE_TOP_EMS, type Glyph, type Turn } from './glyph';

const DOWNWARD: Turn = 3;
/** Two digits may share one square of a vertical line. */
const MAX_SIDE_BY_SIDE = 2;

/** Browsers and word processors print vertical text as upright characters, each placed under the last. */
const isStacked = (glyphs: Glyph[]): boolean => {
  let balance = 0;
  for (let i = 1; i < glyphs.length; i += 1) {
    const above = glyphs[i - 1];
    const glyph = glyphs[i];
    if (glyph.turn === 0 && glyph.kind === 'cjk' && above.kind === 'cjk') {
      balance += Math.abs(glyph.x - above.x) < glyph.size / 4 && glyph.y > above.y ? 1 : -1;
    }
  }
  return balance > 0;
};

const groupSideBySide = (glyphs: Glyph[]): Glyph[][] => {
  const groups: Glyph[][] = [];
  glyphs.forEach((glyph, i) => {
    const last = glyphs[i - 1];
    const isBeside = last?.turn === 0 && last.y === glyph.y && Math.abs(glyph.x - rightOf(last)) < 0.15 * glyph.size;
    if (glyph.turn === 0 && isBeside) {
      groups[groups.length - 1].push(glyph);
    } else {
      groups.push([glyph]);
    }
  });
  return groups;
};

const layDown = (square: Glyph[]): Glyph => {
  const [first] = square;
  const text = square.map((glyph) => glyph.text).join('');
  const isLevelText = text.length > MAX_SIDE_BY_SIDE || (square.length > 1 && first.kind === 'cjk');
  if (first.turn !== 0 || isLevelText) {
    return first;
  }
  return {
    ...first,
    text,
    x: first.y - SQUARE_TOP_EMS * first.size,
    y: SQUARE_MIDDLE_EMS * first.size - (first.x + rightOf(square[square.length - 1])) / 2,
    width: first.size,
    turn: DOWNWARD,
  };
};

const isNear = (glyph: Glyph, other: Glyph | undefined): boolean =>
  other?.turn === DOWNWARD && Math.hypot(other.x - glyph.x, other.y - glyph.y) < 2.5 * glyph.size;

/** Turns stacked characters into text that runs down the page. Level headers and page numbers are left behind. */
export const layDownStackedText = (glyphs: Glyph[]): Glyph[] =>
  isStacked(glyphs)
    ? groupSideBySide(glyphs)
        .map(layDown)
        .filter((glyph, i, all) => glyph.kind !== 'digit' || isNear(glyph, all[i - 1]) || isNear(glyph, all[i + 1]))
    : glyphs;

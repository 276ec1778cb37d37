import { roundTo, Tally } from '../measures';
import { SQUARE_MIDDLE_EMS, SQUARE_TOP_EMS, type Glyph, type Turn } from './glyph';
import type { PdfPage } from './pdfjsTypes';

/** A page turned so that its text runs across it, with x counted from its left edge. */
export interface UprightPage {
  glyphs: Glyph[];
  width: number;
  bodySize: number;
}

const DOWNWARD: Turn = 3;
const MIN_WATERMARK_SIZE = 1.8;

/** Browsers and word processors print vertical text as upright characters, each placed under the last. */
const isStacked = (glyphs: Glyph[]): boolean => {
  let balance = 0;
  for (let i = 1; i < glyphs.length; i += 1) {
    const [above, glyph] = [glyphs[i - 1], glyphs[i]];
    if (glyph.turn === 0 && glyph.kind === 'cjk' && above.kind === 'cjk') {
      balance += Math.abs(glyph.x - above.x) < glyph.size / 4 && glyph.y > above.y ? 1 : -1;
    }
  }
  return balance > 0;
};

const layDown = (glyph: Glyph): Glyph =>
  glyph.turn === 0
    ? {
        ...glyph,
        x: glyph.y - SQUARE_TOP_EMS * glyph.size,
        y: SQUARE_MIDDLE_EMS * glyph.size - (glyph.x + glyph.width / 2),
        width: glyph.size,
        turn: DOWNWARD,
      }
    : glyph;

/** Keeps the page's main run of text: no sideways stamps, and no large pale watermarks. */
export const turnUpright = (printed: Glyph[], [left, bottom, right, top]: PdfPage['view']): UprightPage => {
  const all = isStacked(printed) ? printed.map(layDown) : printed;
  const turns = new Tally<Turn>();
  const sizes = new Tally<number>();
  for (const glyph of all) {
    turns.add(glyph.turn, glyph.isFaint ? 0.01 : 1);
    sizes.add(roundTo(glyph.size, 10), glyph.isFaint ? 0.01 : 1);
  }
  const turn = turns.commonest() ?? 0;
  const bodySize = sizes.commonest() ?? 1;
  const glyphs = all.filter(
    (glyph) => glyph.turn === turn && !(glyph.isFaint && glyph.size > MIN_WATERMARK_SIZE * bodySize),
  );
  const edge = [left, bottom, -right, -top][turn];
  for (const glyph of glyphs) {
    glyph.x -= edge;
  }
  return { glyphs, width: turn % 2 === 0 ? right - left : top - bottom, bodySize };
};

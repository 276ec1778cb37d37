import { roundTo, Tally } from '../measures';
import type { Box } from './box';
import type { Glyph, Turn } from './glyph';
import { layDownStackedText } from './verticalText';
import { dropWatermarks } from './watermarks';

/** A page turned so that its text runs across it, with x counted from its left edge. */
export interface UprightPage {
  glyphs: Glyph[];
  width: number;
  bodySize: number;
}

const FAINT_WEIGHT = 0.01;

/** Keeps the page's main run of text, without sideways stamps and watermarks. */
export const turnUpright = (printed: Glyph[], [left, bottom, right, top]: Box): UprightPage => {
  const all = layDownStackedText(printed);
  const turns = new Tally<Turn>();
  const sizes = new Tally<number>();
  let weight = 0;
  all.forEach((glyph, i) => {
    // Ruby hints can outnumber the characters that they explain, so those count by their size.
    weight += (glyph.isFaint ? FAINT_WEIGHT : 1) * (glyph.kind === 'cjk' ? glyph.size : glyph.text.length);
    if (all[i + 1]?.size !== glyph.size || all[i + 1].turn !== glyph.turn) {
      turns.add(glyph.turn, weight);
      sizes.add(roundTo(glyph.size, 10), weight);
      weight = 0;
    }
  });
  const turn = turns.commonest() ?? 0;
  const bodySize = sizes.commonest() ?? 1;
  const glyphs = dropWatermarks(turns.weights.size > 1 ? all.filter((glyph) => glyph.turn === turn) : all, bodySize);
  const edge = [left, bottom, -right, -top][turn];
  for (const glyph of glyphs) {
    glyph.x -= edge;
  }
  return { glyphs, width: turn % 2 === 0 ? right - left : top - bottom, bodySize };
};

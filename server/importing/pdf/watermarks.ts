import { rightOf, type Glyph } from './glyph';

const MIN_WATERMARK_SIZE = 1.8;
/** Pale type of this size is a watermark even where it covers nothing; smaller, it may be a coloured heading. */
const MIN_LONE_WATERMARK_POINTS = 34;
const MAX_LINES_CHECKED = 100;

const largeLines = (glyphs: Glyph[], bodySize: number): Glyph[][] => {
  const lines: Glyph[][] = [];
  for (const glyph of glyphs.filter(({ size }) => size > MIN_WATERMARK_SIZE * bodySize)) {
    const line = lines.at(-1);
    if (line && Math.abs(line[0].y - glyph.y) < 1) {
      line.push(glyph);
    } else {
      lines.push([glyph]);
    }
  }
  return lines;
};

const coversText = (line: Glyph[], glyphs: Glyph[]): boolean => {
  const { x, y, size } = line[0];
  const end = rightOf(line[line.length - 1]);
  const isUnder = (glyph: Glyph): boolean =>
    glyph.kind !== 'space' && glyph.x > x && rightOf(glyph) < end && glyph.y < y && glyph.y > y - 0.6 * size;
  return glyphs.some((glyph) => glyph.size < size / MIN_WATERMARK_SIZE && isUnder(glyph));
};

/** Level watermarks: large type that is printed across the text, or is huge and pale. */
export const dropWatermarks = (glyphs: Glyph[], bodySize: number): Glyph[] => {
  const isWatermark = (line: Glyph[]): boolean =>
    (line[0].isFaint && line[0].size > MIN_LONE_WATERMARK_POINTS) ||
    ((line.length > 1 || line[0].text.length > 1) && coversText(line, glyphs));
  const dropped = new Set(largeLines(glyphs, bodySize).slice(0, MAX_LINES_CHECKED).filter(isWatermark).flat());
  return dropped.size === 0 ? glyphs : glyphs.filter((glyph) => !dropped.has(glyph));
};

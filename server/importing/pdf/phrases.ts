import { rightOf, type Glyph } from './glyph';
import type { UprightPage } from './uprightPage';

/** Glyphs printed one after another on a baseline, with no wide gap among them. */
export interface Phrase {
  glyphs: Glyph[];
  /** The ink's edges, from the side of the page where reading starts. */
  start: number;
  end: number;
  y: number;
  size: number;
  /** The further lines of a table's label cell. */
  wrapped?: Phrase[];
}

const MAX_GAP_EMS = 0.8;
const MAX_RUBY_SIZE = 0.65;

/** Raised and lowered letters stay on their line. */
export const shareBaseline = (one: Phrase | Glyph, other: Phrase | Glyph): boolean =>
  Math.abs(one.y - other.y) < 0.5 * Math.min(Math.max(one.size, other.size), 1.5 * Math.min(one.size, other.size));

const touches = (phrase: Phrase, glyph: Glyph): boolean =>
  Math.max(glyph.x - phrase.end, phrase.start - rightOf(glyph)) < MAX_GAP_EMS * phrase.size;

/** The small pronunciation hints over Japanese and Chinese characters, which would be spoken twice. */
const isRuby = (phrase: Phrase, bodySize: number): boolean =>
  phrase.size < MAX_RUBY_SIZE * bodySize && phrase.glyphs.every((glyph) => /[ \u3041-\u312f]/.test(glyph.text));

/** In the order of printing. Edges are mirrored on a right-to-left page, so that later steps need not care. */
export const findPhrases = (page: UprightPage, isRightToLeft: boolean): Phrase[] => {
  const phrases: Phrase[] = [];
  let phrase: Phrase | undefined;
  for (const glyph of page.glyphs) {
    const isOnLine = phrase && shareBaseline(phrase, glyph);
    if (glyph.kind === 'space') {
      if (isOnLine) {
        phrase?.glyphs.push(glyph);
      }
    } else if (phrase && isOnLine && touches(phrase, glyph)) {
      phrase.glyphs.push(glyph);
      phrase.start = Math.min(phrase.start, glyph.x);
      phrase.end = Math.max(phrase.end, rightOf(glyph));
      if (glyph.size > phrase.size) {
        phrase.size = glyph.size;
        phrase.y = glyph.y;
      }
    } else {
      phrase = { glyphs: [glyph], start: glyph.x, end: rightOf(glyph), y: glyph.y, size: glyph.size };
      phrases.push(phrase);
    }
  }
  const kept = phrases.filter((each) => !isRuby(each, page.bodySize));
  return isRightToLeft
    ? kept.map((each) => ({ ...each, start: page.width - each.end, end: page.width - each.start }))
    : kept;
};

/** Top to bottom, each line's phrases in reading order. */
export const groupIntoLines = (phrases: Phrase[]): Phrase[][] => {
  const lines: Phrase[][] = [];
  for (const phrase of [...phrases].sort((one, other) => one.y - other.y)) {
    const line = lines.at(-1);
    if (line && shareBaseline(line[0], phrase)) {
      line.push(phrase);
    } else {
      lines.push([phrase]);
    }
  }
  return lines.map((line) => line.sort((one, other) => one.start - other.start));
};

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
const MIN_DROP_CAP_SIZE = 1.8;
const MAX_RUBY_SIZE = 0.65;
const KANA_OR_BOPOMOFO = /[ \u3041-\u312f]/;

/** Raised and lowered letters stay on their line. */
export const shareBaseline = (one: Phrase | Glyph, other: Phrase | Glyph): boolean =>
  Math.abs(one.y - other.y) < 0.5 * Math.min(Math.max(one.size, other.size), 1.5 * Math.min(one.size, other.size));

const touches = (phrase: Phrase, glyph: Glyph): boolean =>
  Math.max(glyph.x - phrase.end, phrase.start - rightOf(glyph)) < MAX_GAP_EMS * phrase.size;

/** In Urdu's hand, the joined letters of a word step up from the baseline. */
const climbsOn = (phrase: Phrase, glyph: Glyph): boolean => {
  const last = phrase.glyphs[phrase.glyphs.length - 1];
  const isJoined =
    Math.abs(glyph.x - rightOf(last)) < 0.2 * glyph.size && Math.abs(glyph.y - last.y) < 0.8 * glyph.size;
  return glyph.kind === 'rtl' && last.kind === 'rtl' && isJoined;
};

/** The small pronunciation hints over Japanese and Chinese characters, which would be spoken twice. */
const isRuby = (phrase: Phrase, bodySize: number, isCjkPage: boolean): boolean =>
  phrase.size < MAX_RUBY_SIZE * bodySize &&
  phrase.glyphs.every((glyph) => KANA_OR_BOPOMOFO.test(glyph.text) || (isCjkPage && glyph.kind === 'ltr'));

/** A large initial that drops down beside several lines is the first letter of the top one. */
const raiseDropCap = (glyph: Glyph, next: Glyph | undefined): Glyph => {
  if (!next || glyph.size < MIN_DROP_CAP_SIZE * next.size || glyph.text.length > 1 || next.kind !== 'ltr') {
    return glyph;
  }
  const isBeside =
    glyph.kind === 'ltr' &&
    Math.abs(next.x - rightOf(glyph)) < 2 * next.size &&
    Math.abs(glyph.y - next.y) < glyph.size;
  return isBeside ? { ...glyph, y: next.y, size: next.size, width: next.x - glyph.x } : glyph;
};

export const mirrored = (phrases: Phrase[], pageWidth: number): Phrase[] =>
  phrases.map((phrase) => ({ ...phrase, start: pageWidth - phrase.end, end: pageWidth - phrase.start }));

/** In the order of printing. Edges are mirrored on a right-to-left page, so that later steps need not care. */
export const findPhrases = (page: UprightPage, isRightToLeft: boolean): Phrase[] => {
  const phrases: Phrase[] = [];
  let phrase: Phrase | undefined;
  for (let i = 0; i < page.glyphs.length; i += 1) {
    const glyph = raiseDropCap(page.glyphs[i], page.glyphs[i + 1]);
    const isOnLine = phrase && (shareBaseline(phrase, glyph) || climbsOn(phrase, glyph));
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
  const isCjkPage = page.glyphs.filter((glyph) => glyph.kind === 'cjk').length > page.glyphs.length / 5;
  const kept = phrases.filter((each) => !isRuby(each, page.bodySize, isCjkPage));
  return isRightToLeft ? mirrored(kept, page.width) : kept;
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

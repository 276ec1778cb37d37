import { groupIntoLines, type Phrase } from './phrases';

/** The text on the two sides of a gutter, and all of it in the order of printing. */
export interface Sides {
  band: Phrase[];
  first: Phrase[];
  second: Phrase[];
  width: number;
  /** The page holds nothing else but a header and a footer. */
  isWholePage: boolean;
}

/** A column's text fills at least this share of the width, which a column of names does not. */
const MIN_TEXT_SHARE = 0.19;
const MIN_FULL_LINES = 8;
const MAX_LAST_PHRASES = 12;

const inkOf = (phrases: Phrase[]): number => phrases.reduce((sum, phrase) => sum + phrase.end - phrase.start, 0);
const widthOf = (phrases: Phrase[]): number =>
  phrases.reduce((end, phrase) => Math.max(end, phrase.end), -Infinity) -
  phrases.reduce((start, phrase) => Math.min(start, phrase.start), Infinity);
const topOf = (phrases: Phrase[]): number => phrases.reduce((top, phrase) => Math.min(top, phrase.y), Infinity);
const bottomOf = (phrases: Phrase[]): number => phrases.reduce((low, phrase) => Math.max(low, phrase.y), -Infinity);

const fullLineCount = (phrases: Phrase[], width: number): number =>
  groupIntoLines(phrases).filter((line) => inkOf(line) > 0.25 * width).length;

const standSideBySide = ({ band, first, second, width }: Sides): boolean =>
  first.length >= 3 &&
  first.length + second.length === band.length &&
  topOf(second) < bottomOf(first) - 2 * first[0].size &&
  topOf(first) <= bottomOf(second) &&
  inkOf(first) >= 0.4 * inkOf(second) &&
  widthOf(first) >= MIN_TEXT_SHARE * width;

/** Columns and a table of labels can look alike, but one is printed side after side, and the other cell after cell. */
const arePrintedInTurn = ({ band, first, second, width }: Sides): boolean => {
  const seconds = new Set(second);
  const sideChanges = band.filter((phrase, i) => i > 0 && seconds.has(phrase) !== seconds.has(band[i - 1])).length;
  const startLevel = Math.abs(topOf(second) - topOf(first)) < 4 * first[0].size;
  return (
    sideChanges <= 1 + band.length / 25 &&
    (startLevel || second.length > 5) &&
    (first.length > 6 || fullLineCount(first, width) > 0)
  );
};

/** Where the order tells nothing, as after text recognition, both sides must be full of long lines. */
const areBothFull = ({ band, first, second, width }: Sides): boolean => {
  const needed = Math.max(MIN_FULL_LINES, 0.4 * groupIntoLines(band).length);
  return fullLineCount(first, width) >= needed && fullLineCount(second, width) >= needed;
};

/** The last few lines of a script, spread evenly over two columns of which the second starts at mid-page. */
const areLastLines = ({ band, first, second, width, isWholePage }: Sides): boolean =>
  isWholePage &&
  band.length <= MAX_LAST_PHRASES &&
  first.length > 0 &&
  second.length > 0 &&
  band.every((phrase, i) => phrase === (first[i] ?? second[i - first.length])) &&
  Math.abs(second[0].start / width - 0.53) < 0.04 &&
  Math.abs(first[0].y - second[0].y) < first[0].size;

/** The ways to know columns, the surest first. */
export const COLUMN_SIGNS: ((sides: Sides) => boolean)[] = [
  (sides) => (standSideBySide(sides) && arePrintedInTurn(sides)) || areLastLines(sides),
  (sides) => standSideBySide(sides) && areBothFull(sides),
];

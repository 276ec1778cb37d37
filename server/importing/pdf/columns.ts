import { groupIntoLines, type Phrase } from './phrases';

/** A stretch of a page that reads from top to bottom. */
export interface Block {
  /** In the order of printing. */
  phrases: Phrase[];
  /** Empty across the whole page; else one letter for each cut, 'a' before the gutter and 'b' after it. */
  column: string;
}

interface Bounds {
  start: number;
  end: number;
}

const MAX_CUTS = 2;
const MAX_GUTTERS_TRIED = 6;
/** A column takes at least this share of the width that it is cut from. */
const MIN_COLUMN_SHARE = 0.27;
/** A header or footer stands this many ems off the text. */
const MIN_EDGE_GAP_EMS = 1.9;
const MIN_FULL_LINES = 8;

const inkOf = (phrases: Phrase[]): number => phrases.reduce((sum, phrase) => sum + phrase.end - phrase.start, 0);
const topOf = (phrases: Phrase[]): number => phrases.reduce((top, phrase) => Math.min(top, phrase.y), Infinity);
const bottomOf = (phrases: Phrase[]): number => phrases.reduce((low, phrase) => Math.max(low, phrase.y), -Infinity);

/** The places that the fewest phrases cross, each just before a spot where some phrases start. */
const likelyGutters = (phrases: Phrase[], { start, end }: Bounds): number[] => {
  const margin = MIN_COLUMN_SHARE * (end - start);
  const starts = new Set(phrases.map((phrase) => Math.floor(phrase.start) - 1));
  return [...starts]
    .filter((x) => x > start + margin && x < end - margin)
    .map((x) => ({ x, crossings: phrases.filter((phrase) => phrase.start < x && phrase.end > x).length }))
    .filter(({ crossings }) => crossings < phrases.length / 2)
    .sort((one, other) => one.crossings - other.crossings || one.x - other.x)
    .slice(0, MAX_GUTTERS_TRIED)
    .map(({ x }) => x);
};

const isSetOff = (line: Phrase[], neighbour: Phrase[] | undefined): boolean =>
  neighbour !== undefined && Math.abs(neighbour[0].y - line[0].y) > MIN_EDGE_GAP_EMS * neighbour[0].size;

/** Parts the page, top to bottom, wherever a line crosses the gutter. Such lines make bands of their own. */
const bandsAround = (phrases: Phrase[], gutter: number): Phrase[][] => {
  const lines = groupIntoLines(phrases);
  const bandOf = new Map<Phrase, Phrase[]>();
  const bands: Phrase[][] = [];
  let wasCrossing: boolean | undefined;
  lines.forEach((line, i) => {
    const isShort = inkOf(line) < 0.5 * gutter;
    const isEdge =
      isShort && ((i === 0 && isSetOff(line, lines[1])) || (!lines[i + 1] && isSetOff(line, lines[i - 1])));
    const isCrossing = isEdge || line.some((phrase) => phrase.start < gutter && phrase.end > gutter);
    if (isCrossing !== wasCrossing) {
      bands.push([]);
    }
    wasCrossing = isCrossing;
    line.forEach((phrase) => bandOf.set(phrase, bands[bands.length - 1]));
  });
  phrases.forEach((phrase) => bandOf.get(phrase)?.push(phrase));
  return bands;
};

const fullLineCount = (phrases: Phrase[], width: number): number =>
  groupIntoLines(phrases).filter((line) => inkOf(line) > 0.25 * width).length;

/**
 * Columns and a table of labels and speeches can look alike, but they are printed differently: one column after the
 * other, against one cell after the other. Where the order tells nothing, both sides must be full of long lines.
 */
const isColumnPair = (band: Phrase[], first: Phrase[], second: Phrase[], width: number): boolean => {
  if (first.length < 3 || second.length === 0 || first.length + second.length < band.length) {
    return false;
  }
  const isSideBySide = topOf(second) < bottomOf(first) - 2 * first[0].size && topOf(first) <= bottomOf(second);
  if (!isSideBySide || inkOf(first) < 0.4 * inkOf(second)) {
    return false;
  }
  const seconds = new Set(second);
  const sideChanges = band.filter((phrase, i) => i > 0 && seconds.has(phrase) !== seconds.has(band[i - 1])).length;
  const startsLevel = topOf(second) < topOf(first) + 4 * first[0].size;
  if (sideChanges <= 1 + band.length / 25) {
    const startsAtTop = startsLevel && Math.abs(topOf(second) - topOf(first)) < 4 * first[0].size;
    return (startsAtTop || second.length > 5) && (first.length > 6 || fullLineCount(first, width) > 1);
  }
  const lineCount = groupIntoLines(band).length;
  const needed = Math.max(MIN_FULL_LINES, 0.4 * lineCount);
  return fullLineCount(first, width) >= needed && fullLineCount(second, width) >= needed;
};

const cutAt = (block: Block, gutter: number, bounds: Bounds): Block[] => {
  const blocks: Block[] = [];
  for (const band of bandsAround(block.phrases, gutter)) {
    const first = band.filter((phrase) => phrase.end <= gutter);
    const second = band.filter((phrase) => phrase.start >= gutter);
    const last = blocks.at(-1);
    if (isColumnPair(band, first, second, bounds.end - bounds.start)) {
      blocks.push(
        ...cut({ phrases: first, column: `${block.column}a` }, { ...bounds, end: gutter }),
        ...cut({ phrases: second, column: `${block.column}b` }, { ...bounds, start: gutter }),
      );
    } else if (last?.column === block.column) {
      last.phrases = last.phrases.concat(band);
    } else {
      blocks.push({ phrases: band, column: block.column });
    }
  }
  return blocks;
};

const cut = (block: Block, bounds: Bounds): Block[] => {
  for (const gutter of block.column.length < MAX_CUTS ? likelyGutters(block.phrases, bounds) : []) {
    const blocks = cutAt(block, gutter, bounds);
    if (blocks.length > 1) {
      return blocks;
    }
  }
  return [block];
};

/** A page's blocks in reading order. */
export const findBlocks = (phrases: Phrase[], pageWidth: number): Block[] =>
  cut({ phrases, column: '' }, { start: 0, end: pageWidth });

import type { WordRow } from './paragraphs';
import { hasInk, toPiece, withoutBlankEnds } from './runs';

/** A cell with more text than this holds speeches of its own, as in a page laid out in columns. */
const MAX_LABEL_CHARS = 80;
const MAX_LABEL_ROWS = 3;
const MAX_NAME_CHARS = 30;

const hasText = (row: WordRow): boolean => row.pieces.some(hasInk);

const join = (first: WordRow, separator: string, second: WordRow): WordRow => ({
  ...first,
  pieces: [...first.pieces, toPiece(separator, {}), ...second.pieces],
  spaceAfter: second.spaceAfter,
});

const lengthOf = (rows: WordRow[]): number =>
  rows.flatMap((row) => row.pieces).reduce((length, piece) => length + piece.text.length, 0);

const isLabel = (rows: WordRow[]): boolean => rows.length <= MAX_LABEL_ROWS && lengthOf(rows) <= MAX_LABEL_CHARS;

/** Some people keep all the names in one cell, and line them up with the speeches by blank paragraphs. */
const areLinedUp = (labels: WordRow[], speeches: WordRow[]): boolean =>
  labels.length <= speeches.length &&
  labels.filter(hasText).length > MAX_LABEL_ROWS &&
  labels.every((label, i) => lengthOf([label]) <= MAX_NAME_CHARS && (!hasText(label) || hasText(speeches[i])));

const joinCells = (before: WordRow[], cell: WordRow[]): WordRow[] => {
  const inked = before.filter(hasText);
  if (inked.length === 0 || cell.length === 0) {
    return inked.length === 0 ? cell : before;
  }
  if (inked.length === 1 || isLabel(inked)) {
    const label = inked.reduce((joined, row) => join(joined, ' ', row));
    return [{ ...join(label, '\t', cell[0]), align: undefined }, ...cell.slice(1)];
  }
  if (areLinedUp(before, cell)) {
    return cell.map((row, i) => (before[i] && hasText(before[i]) ? join(before[i], '\t', row) : row));
  }
  return before.concat(cell);
};

/** One row of a table as text: a tab after a label's cell, and a cell's further paragraphs as rows below. */
export const joinTableRow = (cells: WordRow[][]): WordRow[] =>
  cells.map((cell) => withoutBlankEnds(cell, hasText)).reduce(joinCells, []);

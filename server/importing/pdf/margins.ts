import { groupBy } from '../../../core/script/lists';
import { quantile, Tally } from '../measures';
import type { PrintedPage, PrintedRow } from './printedPage';

export interface Margins {
  start: number;
  end: number;
}

/** Page numbers and stray marks may stand outside the margins. */
const OUTLIER_SHARE = 0.02;
const MIN_SHIFT_POINTS = 3;

const startsOf = (pages: PrintedPage[], parity: number): Tally<number> => {
  const starts = new Tally<number>();
  for (const page of pages.filter(({ number }) => number % 2 === parity)) {
    page.rows.forEach((row) => starts.add(Math.round(row.start)));
  }
  return starts;
};

/** How far a book's even pages are set off from its odd ones: the shift that lines up the most row starts. */
const evenPageShift = (pages: PrintedPage[]): number => {
  const [even, odd] = [startsOf(pages, 0), startsOf(pages, 1)];
  const common = ({ weights, total }: Tally<number>): [number, number][] =>
    [...weights].filter(([, count]) => count > 5 && count > 0.02 * total);
  const shifts = new Tally<number>();
  for (const [evenStart, evenCount] of common(even)) {
    for (const [oddStart, oddCount] of common(odd)) {
      const shift = evenStart - oddStart;
      // Margins are seldom mirrored, so no shift wins unless another is clearly better.
      const isNone = Math.abs(shift) < MIN_SHIFT_POINTS;
      shifts.add(isNone ? 0 : shift, Math.min(evenCount, oddCount) * (isNone ? 3 : 1));
    }
  }
  return shifts.commonest() ?? 0;
};

const marginsAround = (rows: Margins[]): Margins => ({
  start: quantile(
    rows.map((row) => row.start),
    OUTLIER_SHARE,
  ),
  end: quantile(
    rows.map((row) => row.end),
    1 - OUTLIER_SHARE,
  ),
});

/** The rows' edges in each column, and under '' those of all rows, with even pages shifted into line. */
const edgesByColumn = (pages: PrintedPage[], evenShift: number): Map<string, Margins[]> => {
  const all: (Margins & { column: string })[] = [];
  for (const { rows, number } of pages) {
    const shift = number % 2 === 0 ? evenShift : 0;
    // The first and last rows are often a header and a footer, with margins of their own.
    for (const { start, end, column } of rows.length > 4 ? rows.slice(1, -1) : rows) {
      all.push({ start: start - shift, end: end - shift, column });
    }
  }
  return groupBy(all, (edges) => edges.column).set('', all);
};

type MarginsOf = (page: PrintedPage, row: PrintedRow) => Margins;

const learnFromLikePages = (pages: PrintedPage[]): MarginsOf => {
  const evenShift = evenPageShift(pages);
  const edges = edgesByColumn(pages, evenShift);
  const margins = new Map([...edges].map(([column, rows]) => [column, marginsAround(rows)]));
  const isMostlyColumns = (edges.get('a')?.length ?? 0) > 0.25 * (edges.get('')?.length ?? 0);
  const firstColumnEnd = isMostlyColumns ? (margins.get('a')?.end ?? 0) : -Infinity;
  return (page, row) => {
    const shift = page.number % 2 === 0 ? evenShift : 0;
    // In a script set in columns, a last page may fill only the first, and so show no gutter.
    const column = row.column || (row.end - shift < firstColumnEnd + row.size ? 'a' : '');
    const { start, end } = margins.get(column) ?? row;
    return { start: start + shift, end: end + shift };
  };
};

const formatOf = (page: PrintedPage): number => Math.round(page.width / 20);

/** Margins are learnt from all pages of one width, since a single page may have no row that reaches them. */
export const learnMargins = (pages: PrintedPage[]): MarginsOf => {
  const learnt = new Map([...groupBy(pages, formatOf)].map(([format, like]) => [format, learnFromLikePages(like)]));
  return (page, row) => learnt.get(formatOf(page))?.(page, row) ?? row;
};

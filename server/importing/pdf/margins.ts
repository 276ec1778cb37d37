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

/** Margins are learnt from the whole document, since one page may have no row that reaches them. */
export const learnMargins = (pages: PrintedPage[]): ((page: PrintedPage, row: PrintedRow) => Margins) => {
  const evenShift = evenPageShift(pages);
  const shiftOf = (page: PrintedPage): number => (page.number % 2 === 0 ? evenShift : 0);
  const keyOf = (page: PrintedPage, column: string): string => `${Math.round(page.width / 20)} ${column}`;
  const groups = new Map<string, Margins[]>();
  const addTo = (key: string, edges: Margins): void => {
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    group.push(edges);
  };
  for (const page of pages) {
    // The first and last rows are often a header and a footer, with margins of their own.
    for (const row of page.rows.length > 4 ? page.rows.slice(1, -1) : page.rows) {
      const edges = { start: row.start - shiftOf(page), end: row.end - shiftOf(page) };
      addTo(keyOf(page, ''), edges);
      if (row.column !== '') {
        addTo(keyOf(page, row.column), edges);
      }
    }
  }
  const margins = new Map([...groups].map(([key, rows]) => [key, marginsAround(rows)]));

  /** In a script set in columns, a last page may fill only the first, and so show no gutter. */
  const columnOf = (page: PrintedPage, row: PrintedRow): string => {
    const countIn = (column: string): number => groups.get(keyOf(page, column))?.length ?? 0;
    const first = margins.get(keyOf(page, 'a'));
    const isMostlyColumns = countIn('a') > 0.25 * countIn('');
    return row.column || (first && isMostlyColumns && row.end - shiftOf(page) < first.end + row.size ? 'a' : '');
  };

  return (page, row) => {
    const { start, end } = margins.get(keyOf(page, columnOf(page, row))) ?? row;
    return { start: start + shiftOf(page), end: end + shiftOf(page) };
  };
};

import type { Walk } from '../chunks';
import { addTo, percentile, pushTo, shareOf } from '../counting';
import { isContinuationNote, keywordOf } from '../profile/keywords';
import type { Row } from './row';

const MAX_FURNITURE_CHARS = 160;
const EDGE_ROWS = 3;
const NUMBER = /[0-9٠-٩۰-۹०-९０-９]+/g;
const BARE_PAGE_NUMBER = /^[-–—[(\s]*(?:\p{Nd}{1,4}|[ivx]{1,6})[-–—\]).\s]*$/u;
const PAGE_WORD = /^(?:page|seite|p[aá]gina|strona|strana|sayfa|sida|sivu|страница|стр|p) ?\.? ?[#\d]|#(?:of|\/)#/i;
const MIN_PAGE_ROWS = 5;
const DIGIT_ZEROS = [0xff10, 0x966, 0x6f0, 0x660, 0x30];

const valueOf = (digits: string): number =>
  [...digits].reduce((value, digit) => {
    const code = digit.charCodeAt(0);
    return value * 10 + code - (DIGIT_ZEROS.find((zero) => code >= zero) ?? 0);
  }, 0);

const numbersIn = (row: Row): number[] => (row.text.match(NUMBER) ?? []).map(valueOf);

const patternOf = (row: Row): string => row.text.replace(NUMBER, '#').replace(/\s+/g, '');

/** `Scene 3` counts up as a page number does. */
const isNumberedHeading = (row: Row): boolean =>
  keywordOf(row.text) === 'numberedHeading' &&
  numbersIn(row).length === 1 &&
  !/(?:\t| {3})\S*\d\S*$|^\d+(?:\t| {3})/.test(row.text);

const countsPages = (rows: Row[]): boolean => {
  // `Round 1`, `Round 2` may be headings in a language that no list knows.
  const isWorded = /^[\p{L}\p{M}]+ \d+\.?$/u.test(rows[0].text) && !PAGE_WORD.test(rows[0].text);
  const tolerance = rows.length < 5 ? 0.2 : 0.3;
  const distances = rows.slice(1).map((row, index) => row.sourceIndex - rows[index].sourceIndex);
  const usual = percentile(distances, 0.5);
  const numbers = rows.map(numbersIn);
  const rises = (next: number[], index: number): boolean =>
    next.some((value, place) => [1, 2].includes(value - numbers[index][place]));
  return (
    !isWorded &&
    usual >= 15 &&
    usual <= 160 &&
    shareOf(distances, (distance) => Math.abs(distance - usual) <= usual * tolerance) >= 0.65 &&
    shareOf(numbers.slice(1), rises) >= 0.7
  );
};

/** Text copied out of a PDF keeps its page numbers: rows alike but for a number that rises at even distances. */
const findPages = (rows: Row[], numbered: Map<string, Row[]>): void => {
  for (const [pattern, group] of numbered) {
    const least = PAGE_WORD.test(pattern) ? 2 : 3;
    if (group.length >= least && !isNumberedHeading(group[0]) && countsPages(group)) {
      group.forEach((row) => (row.setAside = 'pageFurniture'));
    }
  }
  let page = 1;
  for (const row of rows) {
    page += row.setAside ? 1 : 0;
    row.page = page;
  }
};

/** The first and last rows of each page that are still unexplained, from the edge inwards. */
const edgeRows = (pages: Row[][], depth: number): Row[] =>
  pages.flatMap((page) => {
    const open = page.filter((row) => !row.setAside);
    return [...new Set([...open.slice(0, depth), ...open.slice(-depth)])].filter(
      (row) => row.text.length <= MAX_FURNITURE_CHARS,
    );
  });

/** A number that keeps step with the page marks its row, whatever else the row says. */
const markPageNumbers = (pages: Row[][]): void => {
  const edges = edgeRows(pages, 2).filter((row) => !isNumberedHeading(row));
  const offsets = new Map<number, number>();
  const patterns = new Map<string, number>();
  for (const row of edges) {
    new Set(numbersIn(row)).forEach((value) => addTo(offsets, value - row.page));
    addTo(patterns, patternOf(row));
  }
  const keepsStep = (row: Row): boolean =>
    numbersIn(row).some((value) => (offsets.get(value - row.page) ?? 0) >= Math.max(2, pages.length * 0.3));
  const isSetOff = (row: Row): boolean => (patterns.get(patternOf(row)) ?? 0) > 1 || /\t| {3}/.test(row.text);
  const outermost = new Set(edgeRows(pages, 1));
  for (const row of edges) {
    const isBare = BARE_PAGE_NUMBER.test(row.text) && outermost.has(row) && !/^\d+\.\s/.test(row.text);
    if (isBare || (keepsStep(row) && isSetOff(row) && !/^\d+[.)]\s+\p{L}.*:/u.test(row.text))) {
      row.setAside = 'pageFurniture';
    }
  }
};

/** A running header recurs at the edge of neighbouring pages and hardly anywhere else. */
const markRunningRows = (pages: Row[][], everywhere: Map<string, number>): void => {
  const groups = new Map<string, Row[]>();
  edgeRows(pages, 1).forEach((row) => pushTo(groups, `${row.size.toFixed(1)} ${row.text}`, row));
  const titles = new Set(pages[0].slice(0, EDGE_ROWS).map((row) => row.text.toLowerCase()));
  for (const group of groups.values()) {
    const { text } = group[0];
    const isTitle = titles.has(text.toLowerCase()) && group.some((row) => row.page > pages[0][0].page);
    const isSteady = shareOf(group.slice(1), (row, index) => row.page - group[index].page <= 2) >= 0.6;
    const recurs = group.length >= Math.min(3, Math.max(2, pages.length - 1)) && isSteady;
    const isRareElsewhere = group.length + (isTitle ? 2 : 0) >= (everywhere.get(text) ?? 0) * 0.75;
    const isRepeatedLabel = /\(.*\)[.:]?$/.test(text) && (everywhere.get(text.replace(/\s*\(.*/, '')) ?? 0) > 1;
    if ((recurs || isTitle) && isRareElsewhere && !isRepeatedLabel) {
      // A title or heading is its own first occurrence.
      const isOwnFirst = group[0] === pages[0][0] && (group.length < pages.length || keywordOf(text) !== 'none');
      group.slice(isOwnFirst ? 1 : 0).forEach((row) => (row.setAside = 'pageFurniture'));
    }
  }
};

/** Sets aside page numbers, running headers and footers, and the `(MORE)` at the foot of a page. */
export const setFurnitureAside = async (rows: Row[], walk: Walk): Promise<void> => {
  const everywhere = new Map<string, number>();
  const numbered = new Map<string, Row[]>();
  const isPaged = rows.some((row) => row.page > 0);
  const notes: Row[] = [];
  await walk(rows, (row) => {
    if (row.text.length <= MAX_FURNITURE_CHARS) {
      addTo(everywhere, row.text);
      if (!isPaged && row.text.search(NUMBER) >= 0) {
        pushTo(numbered, patternOf(row), row);
      }
      if (/^\(\p{Lu}.{2,12}\)$|^CONTINUED:/u.test(row.text) && isContinuationNote(row.text)) {
        notes.push(row);
      }
    }
  });
  if (!isPaged) {
    findPages(rows, numbered);
  }
  notes.forEach((row) => (row.setAside = 'pageFurniture'));
  const byPage = new Map<number, Row[]>();
  rows.forEach((row) => pushTo(byPage, row.page, row));
  const pages = [...byPage.values()];
  if ((isPaged || pages.length > 1) && rows.length >= Math.max(1, pages.length * MIN_PAGE_ROWS)) {
    if (isPaged) {
      markPageNumbers(pages);
    }
    for (let depth = 0; depth < EDGE_ROWS; depth++) {
      markRunningRows(pages, everywhere);
    }
  }
};

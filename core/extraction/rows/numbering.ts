import type { Walk } from '../chunks';
import { addTo, commonest, percentile } from '../counting';
import { type Row, sliceRow } from './row';

const LEADING_NUMBER = /^(?:[A-Z]{3,4} )?[[(]?(\d{1,5})[.)\]:]?(?:\s+|$)/;
const TRAILING_NUMBER = /\s[[(]?(\d{1,5})[)\]]?$/;
const MIN_RUN = 5;
const MAX_ROWS_APART = 25;

interface Numbered {
  index: number;
  value: number;
  length: number;
}

/** The numbers that count lines or speeches: they rise by one step, and far. Speakers called 1, 2 and 3 don't. */
const counting = (found: Numbered[]): Numbered[] => {
  const steps = new Map<number, number>();
  found.slice(1).forEach(({ value }, index) => addTo(steps, value - found[index].value));
  const step = commonest(steps) ?? 0;
  if (![1, 4, 5, 10].includes(step)) {
    return [];
  }
  const isInStep = ({ value }: Numbered, index: number): boolean =>
    [-2, -1, 1, 2].some(
      (offset) =>
        Math.abs((found[index + offset]?.value - value) / step - offset) <= 1 && found[index + offset].value !== value,
    ) || value === step;
  const run = found.filter(isInStep);
  const distances = run.slice(1).map(({ index }, place) => index - run[place].index);
  const isCount =
    (steps.get(step) ?? 0) >= Math.max(MIN_RUN - 1, found.length * 0.6) &&
    new Set(run.map(({ value }) => value)).size >= Math.min(8, Math.max(MIN_RUN, run.length * 0.6)) &&
    percentile(distances, 0.5) <= (step === 1 ? 8 : MAX_ROWS_APART);
  return isCount ? run : [];
};

/** Takes line and speech numbers off the rows. A row that is only such a number is set aside. */
export const removeNumbering = async (rows: Row[], walk: Walk): Promise<void> => {
  const leading: Numbered[] = [];
  const trailing: Numbered[] = [];
  await walk(rows, ({ text }, index) => {
    const [before, after] = [LEADING_NUMBER.exec(text), TRAILING_NUMBER.exec(text.slice(-9))];
    if (before) {
      leading.push({ index, value: Number(before[1]), length: before[0].length });
    }
    if (after) {
      trailing.push({ index, value: Number(after[1]), length: after[0].length });
    }
  });
  for (const { index, length } of counting(trailing)) {
    // `Narrator 2` on a row of its own is a name, so a number must stand apart or follow a whole line of text.
    if (/\s\s|\t/.test(rows[index].text.slice(-length - 1)) || rows[index].text.length > 25) {
      Object.assign(rows[index], sliceRow(rows[index], 0, rows[index].text.length - length));
    }
  }
  const counted = counting(leading);
  const isEveryRow = counted.length > 1 && counted[1].value - counted[0].value === 1;
  for (const { index, length } of counted) {
    const row = rows[index];
    if (length >= row.text.length) {
      row.setAside = 'pageFurniture';
    } else {
      Object.assign(row, sliceRow(row, length), isEveryRow ? {} : { indent: rows[index - 1]?.indent ?? 0 });
    }
  }
};

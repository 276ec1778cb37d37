import type { Walk } from '../chunks';
import type { ProfiledRow } from './profile';

/** Where a row stands among the script's labels and headings, looking one way. */
export interface Outlook {
  labels: number;
  /** Labels whose name had been seen already: a cast list has none. */
  repeats: number;
  headings: number;
  charsToLabel: number;
  rowsToHeading: number;
  /** Labels between here and the nearest heading. */
  labelsToHeading: number;
  /** The last of `cast`, `ending` and `numberedHeading` met, unless dialogue has come since. */
  landmark: number;
  /** Labels in a row, up to here, with no name twice. */
  distinctRun: number;
  speaker: string;
}

const FAR = 1e6;
const LANDMARKS = ['none', 'cast', 'ending', 'numberedHeading'];

export const isLabelled = (row: ProfiledRow): boolean => (row.label?.belief ?? 0) > 0.5;

/** Each row's outlook over the rows that come before it in this list. */
export const lookBack = async (rows: ProfiledRow[], walk: Walk): Promise<Outlook[]> => {
  const outlooks: Outlook[] = [];
  const run = new Set<string>();
  const now: Outlook = {
    labels: 0,
    repeats: 0,
    headings: 0,
    charsToLabel: FAR,
    rowsToHeading: FAR,
    labelsToHeading: FAR,
    landmark: 0,
    distinctRun: 0,
    speaker: '',
  };
  await walk(rows, (row) => {
    outlooks.push({ ...now });
    now.charsToLabel += row.text.length;
    now.rowsToHeading++;
    if (row.label && isLabelled(row)) {
      if (run.has(row.label.key)) {
        run.clear();
        now.repeats++;
        now.landmark = 0;
      }
      run.add(row.label.key);
      now.labels++;
      now.labelsToHeading++;
      now.charsToLabel = 0;
      now.speaker = row.label.key;
    } else if (LANDMARKS.indexOf(row.keyword) > 0) {
      now.landmark = LANDMARKS.indexOf(row.keyword);
      run.clear();
      if (row.keyword === 'numberedHeading') {
        now.headings++;
        now.rowsToHeading = now.labelsToHeading = 0;
      }
    }
    now.distinctRun = run.size;
  });
  return outlooks;
};

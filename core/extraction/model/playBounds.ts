import { pushTo } from '../counting';
import { isLabelled, isSureLabel, type ProfiledRow } from '../profile/profile';
import { carriesOn } from '../profile/shape';

/** How much of the dialogue a preface may quote, or an appendix. */
const OUTSIDE_SHARE = 0.25;

const MONOLOGUE_CHARS = 600;

/** Front matter ends before `start` and back matter begins after `end`, whatever a long monologue looks like. */
export interface PlayBounds {
  start: number;
  end: number;
}

/** A label of a well-known name, in the same form as one that is certainly in the play. */
const isPlayer = (row: ProfiledRow, certain: ProfiledRow): boolean =>
  row.label !== undefined &&
  isLabelled(row) &&
  row.label.sameName.belief > 1.5 &&
  row.label.sameForm === certain.label?.sameForm;

/** A long speech that the dialogue follows, with no cast list above it and no heading between. */
const openingMonologue = (rows: ProfiledRow[], firstReturn: number): number => {
  const opening = rows.slice(0, firstReturn);
  const landmark = opening.findLastIndex(({ keyword }) => keyword === 'cast' || keyword === 'numberedHeading');
  const start = opening.findIndex((row, index) => index > landmark && isPlayer(row, rows[firstReturn]));
  const next = rows.findIndex((row, index) => index > start && isLabelled(row));
  const chars = rows.slice(start, next).reduce((sum, { text }) => sum + text.length, 0);
  return start >= 0 && rows[landmark]?.keyword !== 'cast' && chars > MONOLOGUE_CHARS ? start : Infinity;
};

/** The last row of the last speech that comes before any `The End`. */
const closingSpeech = (rows: ProfiledRow[], lateReturn: number): number => {
  const ending = rows.findIndex(
    ({ keyword }, index) => index > lateReturn && (keyword === 'ending' || keyword === 'curtain' || keyword === 'cast'),
  );
  const limit = ending < 0 ? rows.length : ending;
  let end = rows.findLastIndex((row, index) => index < limit && isPlayer(row, rows[lateReturn]));
  while (
    end + 1 < limit &&
    rows[end + 1].gap === 0 &&
    rows[end + 1].shape.format === rows[end].shape.format &&
    rows[lateReturn].gap > 0
  ) {
    end++;
  }
  return end;
};

/** A cast list names each person once, so the play is where several names keep coming back. */
export const playBounds = (rows: ProfiledRow[]): PlayBounds => {
  const places = new Map<string, number[]>();
  rows.forEach((row, index) => row.label && isSureLabel(row) && pushTo(places, row.label.key, index));
  const returning = [...places.values()].filter(({ length }) => length > 1);
  if (returning.length > 1) {
    const returns = returning.flatMap((own) => own.slice(1)).sort((a, b) => a - b);
    const margin = Math.floor(returns.length * OUTSIDE_SHARE);
    return {
      start: Math.min(returns[margin], openingMonologue(rows, returns[0])),
      end: closingSpeech(rows, returns[returns.length - 1 - margin]),
    };
  }
  // A few lines with a colon each, and nothing else, are a very short play.
  const starts = rows.filter(({ shape }) => !carriesOn(shape.join));
  const isAllSpeeches = starts.every(({ label }) => label?.opening.separator === 'colon');
  return isAllSpeeches ? { start: 0, end: rows.length } : { start: Infinity, end: -1 };
};

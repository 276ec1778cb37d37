import { pushTo } from '../counting';
import { isSureLabel, type ProfiledRow } from '../profile/profile';
import { carriesOn } from '../profile/shape';

/** How much of the dialogue a preface may quote, or an appendix. */
const OUTSIDE_SHARE = 0.25;

/** Front matter ends before `start` and back matter begins after `end`, whatever a long monologue looks like. */
export interface PlayBounds {
  start: number;
  end: number;
}

/** A cast list names each person once, so the play is where several names keep coming back. */
export const playBounds = (rows: ProfiledRow[]): PlayBounds => {
  const places = new Map<string, number[]>();
  rows.forEach((row, index) => row.label && isSureLabel(row) && pushTo(places, row.label.key, index));
  const returning = [...places.values()].filter(({ length }) => length > 1);
  if (returning.length > 1) {
    const returns = returning.flatMap((own) => own.slice(1)).sort((a, b) => a - b);
    const margin = Math.floor(returns.length * OUTSIDE_SHARE);
    return { start: returns[margin], end: returns[returns.length - 1 - margin] };
  }
  // A few lines with a colon each, and nothing else, are a very short play.
  const starts = rows.filter(({ shape }) => !carriesOn(shape.join));
  const isAllSpeeches = starts.every(({ label }) => label?.opening.separator === 'colon');
  return isAllSpeeches ? { start: 0, end: rows.length } : { start: Infinity, end: -1 };
};

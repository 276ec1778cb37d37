import { isLabelled, isSureLabel, type ProfiledRow } from '../profile/profile';
import { carriesOn } from '../profile/shape';
import type { Kind } from './chain';

/** Speeches that run straight into the play's first, under no heading of a cast list, are no front matter. */
const keepFirstSpeeches = (rows: ProfiledRow[], kinds: Kind[]): void => {
  const first = kinds.findIndex((kind) => kind !== 'front');
  if (kinds[first] !== 'speech') {
    return;
  }
  const isAlike = (row: ProfiledRow): boolean =>
    isSureLabel(row) && row.label?.sameForm === rows[first].label?.sameForm;
  let start = first;
  while (start > 0 && (isAlike(rows[start - 1]) || carriesOn(rows[start - 1].shape.join))) {
    start--;
  }
  if (isAlike(rows[start]) && rows[start - 1]?.keyword !== 'cast' && !isLabelled(rows[start - 1])) {
    for (let index = start; index < first; index++) {
      kinds[index] = isLabelled(rows[index]) ? 'speech' : 'more';
    }
  }
};

/** Overrules the model where a well-known name and a colon say outright whose line a row is. */
export const settleSpeeches = (rows: ProfiledRow[], kinds: Kind[]): void => {
  keepFirstSpeeches(rows, kinds);
  rows.forEach((row, index) => {
    if (kinds[index] === 'direction' && isSureLabel(row) && row.label?.opening.separator === 'colon') {
      kinds[index] = 'speech';
    }
  });
};

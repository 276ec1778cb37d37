import { isLabelled, isSureLabel, type ProfiledRow } from '../profile/profile';
import { carriesOn, isHeadingStyle } from '../profile/shape';
import type { Kind } from './chain';

const MAX_HEADING_CHARS = 120;

/** Speeches that run straight into the play's first, under no heading of a cast list, are no front matter. */
const keepFirstSpeeches = (rows: ProfiledRow[], kinds: Kind[]): void => {
  const first = kinds.findIndex((kind) => kind !== 'front');
  let start = first;
  while (start > 0 && (isSureLabel(rows[start - 1]) || carriesOn(rows[start - 1].shape.join))) {
    start--;
  }
  const isAlike = (row: ProfiledRow): boolean =>
    !isLabelled(row) || row.label?.sameFormAndPlace === rows[first].label?.sameFormAndPlace || row === rows[start];
  if (
    kinds[first] === 'speech' &&
    start < first &&
    isSureLabel(rows[start]) &&
    rows[start - 1]?.keyword !== 'cast' &&
    !isLabelled(rows[start - 1]) &&
    rows.slice(start, first).every(isAlike)
  ) {
    for (let index = start; index < first; index++) {
      kinds[index] = isLabelled(rows[index]) ? 'speech' : 'more';
    }
  }
};

/** A script with no title page opens with its first scene's heading, which is set like the later ones. */
const keepFirstHeading = (rows: ProfiledRow[], kinds: Kind[]): void => {
  const firstSpeech = kinds.findIndex((kind) => kind === 'speech' || kind === 'label');
  const opening = rows.slice(1, Math.max(1, firstSpeech));
  const hasOnlyDirections = opening.every(
    ({ shape }, index) => shape.bracketed === 'whole' || kinds[index + 1] === 'setting',
  );
  if (
    firstSpeech > 0 &&
    kinds[0] === 'front' &&
    isHeadingStyle(rows[0].row.style) &&
    !/title/i.test(rows[0].row.style) &&
    hasOnlyDirections
  ) {
    kinds.fill('setting', 1, firstSpeech)[0] = 'heading';
  }
};

/** A heading style makes a heading, unless the scenes have been found to have another. */
const trustHeadingStyles = (rows: ProfiledRow[], kinds: Kind[]): void => {
  const firstSpeech = kinds.findIndex((kind) => kind === 'speech' || kind === 'label');
  const found = new Set(
    rows.filter((_, index) => index > firstSpeech && kinds[index] === 'heading').map(({ shape }) => shape.format),
  );
  rows.forEach((row, index) => {
    const { format, bracketed } = row.shape;
    const isStyled = isHeadingStyle(row.row.style) && (found.size === 0 || found.has(format)) && bracketed !== 'whole';
    const isTitle = row.text.length <= MAX_HEADING_CHARS && row.keyword !== 'cast' && !isLabelled(row);
    if (isStyled && isTitle && kinds[index] !== 'front' && kinds[index] !== 'back') {
      kinds[index] = 'heading';
    }
  });
};

/** Overrules the model where a script says outright what a row is. */
export const settleKinds = (rows: ProfiledRow[], kinds: Kind[]): void => {
  keepFirstSpeeches(rows, kinds);
  keepFirstHeading(rows, kinds);
  trustHeadingStyles(rows, kinds);
  rows.forEach((row, index) => {
    if (kinds[index] === 'direction' && isSureLabel(row) && row.label?.opening.separator === 'colon') {
      kinds[index] = 'speech';
    }
  });
};

import { addTo } from '../counting';
import { isLabelled, type ProfiledRow } from '../profile/profile';
import { carriesOn, isHeadingStyle } from '../profile/shape';
import type { Kind } from './chain';
import { chanceOf, DIRECTION_KINDS, type RowLabels, SPEECH_KINDS } from './labelRows';

const MAX_HEADING_CHARS = 120;
const WORDED = ['numberedHeading', 'namedHeading', 'heading'];

const firstSpeechIn = (kinds: Kind[]): number => kinds.findIndex((kind) => kind === 'speech' || kind === 'label');

/** A script with no title page opens with its first scene's heading. */
const keepFirstHeading = (rows: ProfiledRow[], kinds: Kind[]): void => {
  const firstSpeech = firstSpeechIn(kinds);
  const style = rows[0]?.row.style ?? '';
  const isSetting = ({ shape }: ProfiledRow, index: number): boolean =>
    index === 0 || shape.bracketed === 'whole' || kinds[index] === 'setting';
  if (
    firstSpeech > 0 &&
    kinds[0] === 'front' &&
    isHeadingStyle(style) &&
    !/title/i.test(style) &&
    rows.slice(0, firstSpeech).every(isSetting)
  ) {
    kinds.fill('setting', 1, firstSpeech)[0] = 'heading';
  }
};

/** A plain row above the first numbered heading is the play's title. */
const dropTitle = (rows: ProfiledRow[], kinds: Kind[]): void => {
  if (
    kinds[0] === 'heading' &&
    kinds[1] === 'heading' &&
    rows[0].keyword === 'none' &&
    rows[1].keyword !== 'none' &&
    rows[1].gap > 0
  ) {
    kinds[0] = 'front';
  }
};

/** A heading style makes a heading, unless the scenes have been found to have another. */
const trustStyles = (rows: ProfiledRow[], kinds: Kind[]): void => {
  const firstSpeech = firstSpeechIn(kinds);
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

const nextBest = (row: ProfiledRow, index: number, labels: RowLabels): Kind => {
  if (isLabelled(row)) {
    return 'speech';
  }
  return chanceOf(labels, index, SPEECH_KINDS) > chanceOf(labels, index, DIRECTION_KINDS) &&
    labels.kinds[index + 1] === 'more'
    ? 'more'
    : 'direction';
};

/** A heading that neither a word nor a style declares is believed only as one of a series that rivals the declared ones. */
const dropStrays = (rows: ProfiledRow[], labels: RowLabels): void => {
  const { kinds } = labels;
  const isDeclared = (row: ProfiledRow): boolean => WORDED.includes(row.keyword) || isHeadingStyle(row.row.style);
  const starts = rows.flatMap((row, index) =>
    kinds[index] === 'heading' && !(kinds[index - 1] === 'heading' && carriesOn(row.shape.join)) ? [index] : [],
  );
  const declared = starts.filter((index) => isDeclared(rows[index])).length;
  const series = new Map<string, number>();
  starts.filter((index) => !isDeclared(rows[index])).forEach((index) => addTo(series, rows[index].shape.format));
  const firstSpeech = firstSpeechIn(kinds);
  for (const start of starts.filter((index) => index > firstSpeech && kinds[index - 1] !== 'heading')) {
    let end = start;
    while (kinds[end] === 'heading') {
      end++;
    }
    const { keyword, shape } = rows[start];
    const needed = /numeral/i.test(keyword) ? 2 : Math.max(2, declared + 1);
    if (!rows.slice(start, end).some(isDeclared) && (series.get(shape.format) ?? 0) < needed) {
      for (let index = start; index < end; index++) {
        kinds[index] = nextBest(rows[index], index, labels);
      }
    }
  }
};

/** Headings are few and each makes a scene, so the script's own evidence has the last word on them. */
export const settleHeadings = (rows: ProfiledRow[], labels: RowLabels): void => {
  keepFirstHeading(rows, labels.kinds);
  dropTitle(rows, labels.kinds);
  dropStrays(rows, labels);
  trustStyles(rows, labels.kinds);
};

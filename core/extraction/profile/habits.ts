import type { Walk } from '../chunks';
import { addTo, bucket, commonest, memoize } from '../counting';
import { type Profile, type ProfiledRow, standsAlone } from './profile';
import { carriesOn } from './shape';
import { isLabelled } from './surroundings';
import type { Word } from './words';

/** How far a row is believed to be each of these; what is left of 1 is unknown, or outside the play. */
export interface Belief {
  speech: number;
  direction: number;
  heading: number;
}

export interface Habit extends Belief {
  count: number;
}

/** What rows of each look have turned out to be in this script. */
export interface Habits {
  byFormat(row: ProfiledRow): Habit;
  byFormatAndJoin(row: ProfiledRow): Habit;
  byFirstWord(row: ProfiledRow): Habit;
  byLastWord(row: ProfiledRow): Habit;
  byText(row: ProfiledRow): Habit;
  /** How much likelier the row's words are in this script's directions than in its speeches, as log odds. */
  wordOdds(row: ProfiledRow, own: Belief): number;
  speechIndent: number;
  /** Paragraphs of each look, for each label. */
  bracketedRate: number;
  italicRate: number;
  aloneRate: number;
  gapRate: number;
}

const MAX_TITLE_CHARS = 45;
const NO_HABIT: Habit = { count: 0, speech: 0, direction: 0, heading: 0 };

/** What is plain without a model: labelled rows and their wrapped ends, brackets, and numbered headings. */
export const firstBeliefs = (rows: ProfiledRow[]): Belief[] => {
  const beliefs: Belief[] = [];
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    const followsName = above?.label !== undefined && isLabelled(above) && standsAlone(above.label, above);
    const isDirection = row.bracketed === 'whole' || (row.italic === 'whole' && !isLabelled(row));
    const isSpeech =
      isLabelled(row) ||
      (!isDirection &&
        (followsName || ((carriesOn(row.join) || row.join === 'soft') && beliefs[index - 1]?.speech > 0)));
    const isHeading = !isSpeech && row.keyword === 'numberedHeading';
    beliefs.push({
      speech: Number(isSpeech),
      direction: Number(!isSpeech && !isHeading && isDirection),
      heading: Number(isHeading),
    });
  });
  return beliefs;
};

/** The share of the habit's other rows that are of one sort; 0 when it has no others. */
export const shareOfOthers = (habit: Habit, own: Belief, sort: keyof Belief): number =>
  habit.count < 2 ? 0 : 1 + bucket((habit[sort] - own[sort]) / (habit.count - 1), [0.02, 0.15, 0.4, 0.7, 0.92]);

const habitsBy = (idOf: (row: ProfiledRow) => string | undefined): ((row: ProfiledRow) => Habit) => {
  const habitOf = memoize((_id: string): Habit => ({ ...NO_HABIT }));
  return (row) => {
    const id = isLabelled(row) ? undefined : idOf(row);
    return id === undefined ? { ...NO_HABIT } : habitOf(id);
  };
};

const titleWord = (row: ProfiledRow, place: number): string | undefined =>
  row.text.length > MAX_TITLE_CHARS || carriesOn(row.join)
    ? undefined
    : `${row.format} ${(row.words.open.at(place) ?? { key: row.text.at(place) }).key}`;

export const learnHabits = async ({ rows, vocabulary }: Profile, beliefs: Belief[], walk: Walk): Promise<Habits> => {
  const lookups = {
    byFormat: habitsBy((row) => row.format),
    byFormatAndJoin: habitsBy((row) => `${row.format} ${row.join}`),
    byFirstWord: habitsBy((row) => titleWord(row, 0)),
    byLastWord: habitsBy((row) => titleWord(row, -1)),
    byText: habitsBy((row) => (row.text.length > MAX_TITLE_CHARS ? undefined : row.text)),
  };
  const indents = new Map<number, number>();
  const counts = { labels: 0.01, bracketed: 0, italic: 0, alone: 0, gaps: 0, directionWords: 20, speechWords: 200 };
  vocabulary.words.forEach((word) => (word.inDirections = word.inSpeeches = 0));

  const countWords = (words: Word[], direction: number, speech: number): void => {
    for (const word of words) {
      word.inDirections += direction;
      word.inSpeeches += speech;
    }
    counts.directionWords += words.length * direction;
    counts.speechWords += words.length * speech;
  };
  const allLookups = Object.values(lookups);
  await walk(rows, (row, index) => {
    const { speech, direction, heading } = beliefs[index];
    countWords(row.words.bracketed, 1, 0);
    if (row.label && isLabelled(row)) {
      countWords(row.words.open.slice(row.label.name.split(' ').length), 0, speech);
      counts.labels++;
      counts.alone += standsAlone(row.label, row) ? 1 : 0;
      counts.gaps += row.gap >= 0.3 ? 1 : 0;
      return;
    }
    countWords(row.words.open, direction, speech);
    addTo(indents, Math.round(row.indent), speech);
    counts.bracketed += row.bracketed === 'whole' && !carriesOn(row.join) ? 1 : 0;
    counts.italic += row.italic === 'whole' && !carriesOn(row.join) ? 1 : 0;
    for (const lookup of allLookups) {
      const habit = lookup(row);
      habit.count++;
      habit.speech += speech;
      habit.direction += direction;
      habit.heading += heading;
    }
  });

  const expected = counts.directionWords / (counts.directionWords + counts.speechWords);
  const wordOdds = (row: ProfiledRow, own: Belief): number =>
    row.words.open.reduce((odds, word) => {
      const inDirections = Math.max(0, word.inDirections - own.direction) + expected;
      const inSpeeches = Math.max(0, word.inSpeeches - own.speech) + 1 - expected;
      return odds + Math.log((inDirections / inSpeeches) * ((1 - expected) / expected));
    }, 0);

  return {
    ...lookups,
    wordOdds,
    speechIndent: commonest(indents) ?? 0,
    bracketedRate: counts.bracketed / counts.labels,
    italicRate: counts.italic / counts.labels,
    aloneRate: counts.alone / counts.labels,
    gapRate: counts.gaps / counts.labels,
  };
};

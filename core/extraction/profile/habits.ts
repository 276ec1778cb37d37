import type { Walk } from '../chunks';
import { memoize } from '../counting';
import type { Paragraph } from './paragraphs';
import { isBareLabel, isLabelled, type ProfiledRow } from './profile';
import { carriesOn } from './shape';

/** How far a row is believed to be each of these; what is left of 1 is unknown, or outside the play. */
export interface Belief {
  speech: number;
  direction: number;
  heading: number;
}

/** The unlabelled rows of one script that look alike: what they say, and what they are believed to be. */
export interface Habit extends Belief {
  count: number;
  words: number;
  names: number;
  prior: number;
  exclaimed: number;
}

export interface RowHabits {
  format: Habit;
  /** The same format, after the same sort of row and with the same space between. */
  context: Habit;
  firstWord: Habit;
  lastWord: Habit;
  text: Habit;
}

const MAX_TITLE_CHARS = 45;

const newHabit = (): Habit => ({
  speech: 0,
  direction: 0,
  heading: 0,
  count: 0,
  words: 0,
  names: 0,
  prior: 0,
  exclaimed: 0,
});

/** What is plain without a model: labelled rows and their wrapped ends, brackets, and numbered headings. */
export const firstBeliefs = (rows: ProfiledRow[]): Belief[] => {
  const beliefs: Belief[] = [];
  rows.forEach((row, index) => {
    const { bracketed, italic, join } = row.shape;
    const isSetOff = bracketed === 'whole' || italic === 'whole';
    const followsSpeech =
      isBareLabel(rows[index - 1]) || ((carriesOn(join) || join === 'soft') && beliefs[index - 1]?.speech > 0);
    const isSpeech = isLabelled(row) || (!isSetOff && followsSpeech);
    const isHeading = !isSpeech && row.keyword === 'numberedHeading';
    beliefs.push({
      speech: Number(isSpeech),
      direction: Number(isSetOff && !isSpeech && !isHeading),
      heading: Number(isHeading),
    });
  });
  return beliefs;
};

/** Sorts the rows into habits. A labelled row has none. */
export const findHabits = async (
  rows: ProfiledRow[],
  paragraphs: Paragraph[],
  walk: Walk,
): Promise<(RowHabits | undefined)[]> => {
  const habitsOf = memoize((_format: string) => ({
    own: newHabit(),
    byContext: memoize<string, Habit>(newHabit),
    byFirstWord: memoize<unknown, Habit>(newHabit),
    byLastWord: memoize<unknown, Habit>(newHabit),
  }));
  const byText = memoize<string, Habit>(newHabit);
  const found: (RowHabits | undefined)[] = [];
  let lastStart: ProfiledRow | undefined;
  await walk(rows, (row, index) => {
    const { text, shape, words } = row;
    const context = isBareLabel(rows[index - 1]) ? 'name' : shape.join + (isLabelled(lastStart) ? ' speech' : '');
    lastStart = paragraphs[index] === paragraphs[index - 1] ? lastStart : row;
    if (isLabelled(row)) {
      found.push(undefined);
      return;
    }
    const { own, byContext, byFirstWord, byLastWord } = habitsOf(shape.format);
    const isShort = text.length <= MAX_TITLE_CHARS && !carriesOn(shape.join);
    const habits = {
      format: own,
      context: byContext(context),
      firstWord: isShort ? byFirstWord(words.open[0] ?? text[0]) : newHabit(),
      lastWord: isShort ? byLastWord(words.open.at(-1) ?? text.at(-1)) : newHabit(),
      text: isShort ? byText(text) : newHabit(),
    };
    for (const habit of Object.values(habits)) {
      habit.count++;
    }
    for (const habit of [own, habits.context]) {
      const paragraph = paragraphs[index];
      // A long paragraph counts for no more than a short one.
      const weight = 1 / Math.max(1, paragraph.words / 8);
      habit.words += paragraph.words * weight;
      habit.names += paragraph.names * weight;
      habit.prior += paragraph.prior * weight;
      habit.exclaimed += Number(paragraph.isExclaimed);
    }
    found.push(habits);
  });
  return found;
};

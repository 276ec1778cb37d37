import type { Walk } from '../chunks';
import { addTo, bucket, commonest } from '../counting';
import { countWords } from '../letters';
import { TraitSheet, type Traits } from '../model/features';
import type { Belief, Habit, RowHabits } from './habits';
import { MEAN_ODDS, NAME_SHARES, ODDS, type Paragraph } from './paragraphs';
import { isBareLabel, isLabelled, type Profile, type ProfiledRow } from './profile';
import { carriesOn } from './shape';
import type { Word } from './words';

const SHARES = [0.02, 0.15, 0.4, 0.7, 0.92];
const FORMAT_COUNTS = [2, 5, 20, 100];
const FAMILY_SIZES = [1, 2, 5];
const TEXT_COUNTS = [2, 4];
const EXCLAIMED_SHARES = [0.03, 0.12, 0.3];
const INDENTS_EMS = [-3, -0.8, 0.8, 2.5, 6, 12];
const RATES = [0.01, 0.05, 0.15];
const MIN_POOLED_ROWS = 3;

const NO_HABIT: Habit = { speech: 0, direction: 0, heading: 0, count: 0, words: 0, names: 0, prior: 0, exclaimed: 0 };
const NO_HABITS: RowHabits = {
  format: NO_HABIT,
  context: NO_HABIT,
  firstWord: NO_HABIT,
  lastWord: NO_HABIT,
  text: NO_HABIT,
};

/** A habit with too few rows says nothing: 0. */
const pooled = (habit: Habit, value: number, edges: number[]): number =>
  habit.count < MIN_POOLED_ROWS ? 0 : 1 + bucket(value, edges);

/** How the script as a whole sets its labels and directions. */
const manners = (rows: ProfiledRow[]): Traits => {
  const labels = rows.filter(isLabelled);
  const paragraphs = rows.filter((row) => !isLabelled(row) && !carriesOn(row.shape.join));
  const perLabel = (found: ProfiledRow[]): number => found.length / (labels.length || 1);
  return {
    bracketedRate: bucket(perLabel(paragraphs.filter(({ shape }) => shape.bracketed === 'whole')), RATES),
    italicRate: bucket(perLabel(paragraphs.filter(({ shape }) => shape.italic === 'whole')), RATES),
    aloneRate: bucket(perLabel(labels.filter(isBareLabel)), [0.15, 0.7]),
    gapRate: bucket(perLabel(labels.filter(({ gap }) => gap >= 0.3)), [0.2, 0.7]),
  };
};

/** What all the rows that look like this one say, taken together. */
export const describeHabits = async (
  rows: ProfiledRow[],
  habits: (RowHabits | undefined)[],
  walk: Walk,
): Promise<TraitSheet[]> => {
  const [own, whole] = [new TraitSheet(rows.length), new TraitSheet(rows.length)];
  const script = manners(rows);
  await walk(rows, (_, index) => {
    const { format, context, firstWord, lastWord, text } = habits[index] ?? NO_HABITS;
    whole.add(script);
    own.add({
      formatCount: bucket(format.count, FORMAT_COUNTS),
      formatPrior: pooled(format, format.prior / (format.words || 1), MEAN_ODDS),
      formatExclaimed: pooled(format, format.exclaimed / format.count, EXCLAIMED_SHARES),
      contextPrior: pooled(context, context.prior / (context.words || 1), MEAN_ODDS),
      contextNames: pooled(context, context.names / (context.words || 1), NAME_SHARES),
      contextExclaimed: pooled(context, context.exclaimed / context.count, EXCLAIMED_SHARES),
      familySize: bucket(Math.max(firstWord.count, lastWord.count) - text.count, FAMILY_SIZES),
      textCount: bucket(text.count, TEXT_COUNTS),
    });
  });
  return [own, whole];
};

const believe = (habit: Habit, belief: Belief): void => {
  habit.speech += belief.speech;
  habit.direction += belief.direction;
  habit.heading += belief.heading;
};

const forget = (own: RowHabits | undefined): void => {
  for (const habit of own ? [own.format, own.context, own.firstWord, own.lastWord] : []) {
    habit.speech = habit.direction = habit.heading = 0;
  }
};

const countUses = (words: Word[], from: number, direction: number, speech: number): void => {
  for (let index = from; index < words.length; index++) {
    words[index].inDirections += direction;
    words[index].inSpeeches += speech;
  }
};

/** Sums the beliefs into the habits and the words. Gives the indent at which speeches are set. */
const tally = async (
  { rows, vocabulary }: Profile,
  habits: (RowHabits | undefined)[],
  beliefs: Belief[],
  walk: Walk,
): Promise<number> => {
  const indents = new Map<number, number>();
  vocabulary.words.forEach((word) => (word.inDirections = word.inSpeeches = 0));
  habits.forEach(forget);
  await walk(rows, ({ row, words, label }, index) => {
    const [belief, own] = [beliefs[index], habits[index]];
    countUses(words.bracketed, 0, 1, 0);
    if (!own) {
      countUses(words.open, label ? countWords(label.opening.name) : 0, 0, belief.speech);
      return;
    }
    countUses(words.open, 0, belief.direction, belief.speech);
    addTo(indents, Math.round(row.indent), belief.speech);
    believe(own.format, belief);
    believe(own.context, belief);
    believe(own.firstWord, belief);
    believe(own.lastWord, belief);
  });
  return commonest(indents) ?? 0;
};

/** Gives each paragraph the odds that its words have in this script, leaving their own row's vote out. */
const weighWords = async (
  { rows, vocabulary }: Profile,
  paragraphs: Paragraph[],
  beliefs: Belief[],
  walk: Walk,
): Promise<void> => {
  const inDirections = vocabulary.words.reduce((sum, word) => sum + word.inDirections, 20);
  const inSpeeches = vocabulary.words.reduce((sum, word) => sum + word.inSpeeches, 200);
  const expected = inDirections / (inDirections + inSpeeches);
  await walk(rows, ({ words }, index) => {
    const { direction, speech } = beliefs[index];
    let odds = paragraphs[index] === paragraphs[index - 1] ? paragraphs[index].odds : 0;
    for (const word of words.open) {
      const directions = Math.max(0, word.inDirections - direction) / expected + 1;
      const speeches = Math.max(0, word.inSpeeches - speech) / (1 - expected) + 1;
      odds += Math.log(directions / speeches);
    }
    paragraphs[index].odds = odds;
  });
};

/** The share that the habit's other rows have of one belief; 0 when it has no others. */
const ofOthers = (habit: Habit, sum: number, own: number): number =>
  habit.count < 2 ? 0 : 1 + bucket((sum - own) / (habit.count - 1), SHARES);

/** Compares each row with what the script's other rows are believed to be. */
export const describeBeliefs = async (
  profile: Profile,
  paragraphs: Paragraph[],
  habits: (RowHabits | undefined)[],
  beliefs: Belief[],
  walk: Walk,
): Promise<TraitSheet> => {
  const speechIndent = await tally(profile, habits, beliefs, walk);
  await weighWords(profile, paragraphs, beliefs, walk);
  const sheet = new TraitSheet(beliefs.length);
  await walk(profile.rows, ({ row }, index) => {
    const { format, context, firstWord, lastWord } = habits[index] ?? NO_HABITS;
    const { speech, direction, heading } = beliefs[index];
    const { odds, words } = paragraphs[index];
    sheet.add({
      formatSpeech: ofOthers(format, format.speech, speech),
      formatDirection: ofOthers(format, format.direction, direction),
      formatHeading: ofOthers(format, format.heading, heading),
      contextSpeech: ofOthers(context, context.speech, speech),
      contextHeading: ofOthers(context, context.heading, heading),
      familyHeading: Math.max(
        ofOthers(firstWord, firstWord.heading, heading),
        ofOthers(lastWord, lastWord.heading, heading),
      ),
      familyDirection: ofOthers(firstWord, firstWord.direction, direction),
      indent: bucket(row.indent - speechIndent, INDENTS_EMS),
      odds: bucket(odds, ODDS),
      meanOdds: bucket(odds / (words || 1), MEAN_ODDS),
    });
  });
  return sheet;
};

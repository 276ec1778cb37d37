import type { Walk } from '../chunks';
import { bucket } from '../counting';
import { LETTER_CASES, letterCaseOf } from '../letters';
import { TraitSheet, type Traits } from '../model/features';
import { OPENING_BRACKETS } from '../rows/brackets';
import { widthOf } from '../rows/readRows';
import { type Belief, type Habits, learnHabits, shareOfOthers } from './habits';
import { KEYWORDS } from './keywords';
import { CUES, SEPARATORS } from './openings';
import { endingOf, type Speakers } from './openingTraits';
import { type Profile, type ProfiledRow, standsAlone } from './profile';
import { carriesOn, COVERAGES, JOINS } from './shape';
import { isLabelled, lookBack, type Outlook } from './surroundings';

const ODDS = [-8, -4, -2, -0.7, 0.7, 2, 4, 8];
const MEAN_ODDS = [-1, -0.5, -0.15, 0.15, 0.5, 1.2];
const FEW = [1, 2, 4, 9, 25];
const DISTANCE_CHARS = [1, 80, 300, 1000, 3000, 1e5];
const RATES = [0.01, 0.05, 0.15];

/** A paragraph: a row and those that carry it on. */
interface Paragraph {
  chars: number;
  words: number;
  names: number;
  prior: number;
  odds: number;
  isExclaimed: boolean;
  ending: number;
}

const readParagraphs = async (
  rows: ProfiledRow[],
  beliefs: Belief[],
  habits: Habits,
  speakers: Speakers,
  walk: Walk,
): Promise<Paragraph[]> => {
  const paragraphs: Paragraph[] = [];
  await walk(rows, (row, index) => {
    const above = rows[index - 1];
    const followsName = above?.label && isLabelled(above) && standsAlone(above.label, above);
    const goesOn =
      (carriesOn(row.join) || (row.join === 'full' && row.format === above.format)) && !isLabelled(row) && !followsName;
    const paragraph = goesOn
      ? paragraphs[index - 1]
      : { chars: 0, words: 0, names: 0, prior: 0, odds: 0, isExclaimed: false, ending: 0 };
    for (const word of row.words.open) {
      const isName = speakers.words.has(word);
      paragraph.names += isName ? 1 : 0;
      paragraph.prior += isName ? 0 : word.prior;
    }
    paragraph.chars += row.text.length;
    paragraph.words += row.words.open.length;
    paragraph.odds += habits.wordOdds(row, beliefs[index]);
    paragraph.isExclaimed ||= /[?!？！؟]/.test(row.text);
    paragraph.ending = endingOf(row.text);
    paragraphs.push(paragraph);
  });
  return paragraphs;
};

const openingOf = (row: ProfiledRow): number => {
  const level = bucket(row.label?.belief ?? 0, [0.02, 0.15, 0.5, 0.85, 0.98]);
  return level > 0 && row.label && standsAlone(row.label, row) ? level + 5 : level;
};

const lookTraits = (row: ProfiledRow, above: ProfiledRow | undefined, speakers: Speakers): Traits => {
  const label = (row.label?.belief ?? 0) > 0.02 ? row.label : undefined;
  const first = row.words.open[0];
  return {
    opening: openingOf(row),
    separator: label ? 1 + SEPARATORS.indexOf(label.separator) : 0,
    cue: label ? 1 + CUES.indexOf(label.cue) : 0,
    nameBelief: label ? 1 + bucket(label.sameName.belief - label.belief, [0.5, 2, 8]) : 0,
    join: JOINS.indexOf(row.join),
    goesOn: carriesOn(row.join) ? 0 : row.join === 'full' ? 1 : 2,
    bracketed: COVERAGES.indexOf(row.bracketed),
    italic: COVERAGES.indexOf(row.italic),
    bold: COVERAGES.indexOf(row.bold),
    align: row.align === undefined ? 0 : row.align === 'center' ? 1 : 2,
    size: bucket(row.size, [0.95, 1.05, 1.3]),
    isHeadingStyle: /head|titl|titre|berschrift|t[ií]tulo|scene|^act/i.test(row.style),
    indentStep: bucket(row.indent - (above?.indent ?? 0), [-3, -0.4, 0.4, 3]),
    letterCase: LETTER_CASES.indexOf(letterCaseOf(row.text.slice(0, 80))),
    width: bucket(widthOf(row.text.slice(0, 400)), [3, 7, 13, 22, 45, 120]),
    start: OPENING_BRACKETS.includes(row.text[0])
      ? 1
      : /^[-–—]/.test(row.text)
        ? 2
        : /^["“«„「『'‘¿¡….]/.test(row.text)
          ? 3
          : /^[\p{L}\p{N}]/u.test(row.text)
            ? 0
            : 4,
    ending: endingOf(row.text),
    keyword: KEYWORDS.indexOf(row.keyword),
    firstWord: first && speakers.words.has(first) ? 0 : 1 + bucket(first?.prior ?? 0, [-1.5, -0.3, 0.3, 2, 3.5]),
    hasShoutedName: !label && /\p{Lu}{3}/u.test(row.text) && row.words.open.some((word) => speakers.words.has(word)),
    endsInNumber: /(?:\.\.|\s)\s*\d+$/.test(row.text.slice(-12)),
  };
};

const placeTraits = (row: ProfiledRow, behind: Outlook, ahead: Outlook): Traits => ({
  labelsBefore: bucket(behind.labels, FEW),
  labelsAfter: bucket(ahead.labels, FEW),
  repeatsBefore: bucket(behind.repeats, [1, 2, 5]),
  repeatsAfter: bucket(ahead.repeats, [1, 2, 5]),
  headingsBefore: behind.headings > 0 ? 2 : ahead.headings > 0 ? 1 : 0,
  sinceLabel: bucket(behind.charsToLabel, DISTANCE_CHARS),
  untilLabel: bucket(ahead.charsToLabel, DISTANCE_CHARS),
  sinceHeading: bucket(behind.rowsToHeading, [1, 2, 4, 12]),
  labelsSinceHeading: bucket(behind.labelsToHeading, [1, 2, 1e5]),
  labelsUntilHeading: bucket(ahead.labelsToHeading, [1, 3, 12, 1e5]),
  landmarkBefore: behind.landmark,
  landmarkAfter: ahead.landmark,
  distinctRun: bucket(behind.distinctRun + ahead.distinctRun, [3, 5, 8]),
  sameSpeaker: isLabelled(row)
    ? row.label?.key === ahead.speaker
      ? 3
      : row.label?.key === behind.speaker
        ? 4
        : 2
    : Number(behind.speaker === ahead.speaker),
});

const habitTraits = (row: ProfiledRow, own: Belief, paragraph: Paragraph, habits: Habits): Traits => {
  const [format, joined, firstWord, lastWord, text] = [
    habits.byFormat(row),
    habits.byFormatAndJoin(row),
    habits.byFirstWord(row),
    habits.byLastWord(row),
    habits.byText(row),
  ];
  return {
    formatCount: bucket(format.count, [2, 5, 20, 100]),
    formatSpeech: shareOfOthers(format, own, 'speech'),
    formatDirection: shareOfOthers(format, own, 'direction'),
    formatHeading: shareOfOthers(format, own, 'heading'),
    joinedSpeech: shareOfOthers(joined, own, 'speech'),
    joinedHeading: shareOfOthers(joined, own, 'heading'),
    familySize: bucket(Math.max(firstWord.count, lastWord.count) - text.count, [1, 2, 5]),
    familyHeading: Math.max(shareOfOthers(firstWord, own, 'heading'), shareOfOthers(lastWord, own, 'heading')),
    familyDirection: shareOfOthers(firstWord, own, 'direction'),
    textCount: bucket(text.count, [2, 4]),
    indent: bucket(row.indent - habits.speechIndent, [-3, -0.8, 0.8, 2.5, 6, 12]),
    paragraphLength: bucket(paragraph.chars, [12, 30, 70, 160, 500]),
    paragraphEnding: paragraph.ending,
    isExclaimed: paragraph.isExclaimed,
    names: bucket(paragraph.names / (paragraph.words || 1), [0.01, 0.12, 0.3, 0.55, 0.99]),
    prior: bucket(paragraph.prior, ODDS),
    meanPrior: bucket(paragraph.prior / (paragraph.words || 1), MEAN_ODDS),
    odds: bucket(paragraph.odds, ODDS),
    meanOdds: bucket(paragraph.odds / (paragraph.words || 1), MEAN_ODDS),
    bracketedRate: bucket(habits.bracketedRate, RATES),
    italicRate: bucket(habits.italicRate, RATES),
    aloneRate: bucket(habits.aloneRate, [0.15, 0.7]),
    gapRate: bucket(habits.gapRate, [0.2, 0.7]),
  };
};

/** The traits that stay the same from one reading of the rows to the next. */
export const describeLooks = async ({ rows }: Profile, speakers: Speakers, walk: Walk): Promise<TraitSheet[]> => {
  const behind = await lookBack(rows, walk);
  const ahead = (await lookBack(rows.toReversed(), walk)).reverse();
  const [looks, places] = [new TraitSheet(rows.length), new TraitSheet(rows.length)];
  await walk(rows, (row, index) => {
    looks.add(lookTraits(row, rows[index - 1], speakers));
    places.add(placeTraits(row, behind[index], ahead[index]));
  });
  return [looks, places];
};

/** The traits that compare each row with what the script's other rows are believed to be. */
export const describeHabits = async (
  profile: Profile,
  speakers: Speakers,
  beliefs: Belief[],
  walk: Walk,
): Promise<TraitSheet> => {
  const habits = await learnHabits(profile, beliefs, walk);
  const paragraphs = await readParagraphs(profile.rows, beliefs, habits, speakers, walk);
  const sheet = new TraitSheet(profile.rows.length);
  await walk(profile.rows, (row, index) => sheet.add(habitTraits(row, beliefs[index], paragraphs[index], habits)));
  return sheet;
};

import { isOneSlipApart, jointParts } from '../cast/likeness';
import type { Walk } from '../chunks';
import { bucket, memoize } from '../counting';
import { countWords, endingOf, isCapitals, LETTER_CASES, startsLower, startsUpper } from '../letters';
import { TraitSheet, type Traits } from '../model/features';
import { isConjunction, KEYWORDS } from './keywords';
import { CUES, LEADS, SEPARATORS } from './openings';
import type { Candidate, Group, Profile, ProfiledRow } from './profile';
import { JOINS } from './shape';
import { type Speakers, tallyBeliefs } from './speakers';
import { type Vocabulary, wordsIn } from './words';

const COUNTS = [2, 3, 5, 10, 30];
const BELIEFS = [0.2, 0.7, 1.6, 4, 12];
const SHARES = [0.03, 0.15, 0.4, 0.7, 0.9];
const RARE_SHARES = [0.004, 0.02, 0.08, 0.25, 0.6];
const NAME_LENGTHS = [2, 3, 5, 9, 16, 26];
const WORD_USES = [1, 3, 10];
const SPOKEN_ODDS = [-2.5, -1, -0.01];
const STAGE_ODDS = [1.5, 2.5, 3.5];
const SCRIPT_SIZES = [15, 50, 200];
const MAX_COMPARED_NAMES = 60;

/** The share of the group's other members that are labels; 0 when it has no others. */
const othersAccepted = (group: Group, own: number): number =>
  group.count < 2 ? 0 : 1 + bucket((group.belief - own) / (group.count - 1), SHARES);

/** The share of all the script's other labels that are in this group. */
export const shareOfLabels = (group: Group, own: number, speakers: Speakers): number =>
  bucket((group.belief - own) / (speakers.total - own + 0.01), RARE_SHARES);

/** 3 for a misprint of a known name, 2 for its start, 1 for a name that goes on from one. */
const likenessOf = (key: string, known: string[]): number => {
  const alike = known.filter((other) => other[0] === key[0] && other !== key);
  const tests = [
    (other: string) => key.startsWith(other),
    (other: string) => other.startsWith(key),
    (other: string) => key.length > 3 && isOneSlipApart(key, other),
  ];
  return tests.findLastIndex((test) => alike.some(test)) + 1;
};

const innerStopOf = (name: string): number => {
  if (!/[.,;]/.test(name)) {
    return 0;
  }
  return /^\S{1,4}\. ?[^.,;]+$/.test(name) ? 1 : 2;
};

const describeName = (name: string, known: string[], speakers: Speakers, vocabulary: Vocabulary): Traits => {
  const words = wordsIn(name).map(vocabulary.wordOf);
  const parts = words.some((word) => word.isName) || name.includes('&') ? jointParts(name) : [];
  const knownParts = parts.filter((part) => speakers.beliefs.has(vocabulary.keyOf(part))).length;
  const fewestLower = Math.min(...words.map((word) => word.lowerCount));
  const priors = words.map((word) => word.prior);
  return {
    wordCount: Math.min(5, countWords(name)) - 1,
    length: bucket(name.length, NAME_LENGTHS),
    joint: parts.length < 2 ? 0 : 1 + Number(knownParts > 0) + Number(knownParts === parts.length),
    likeness: likenessOf(vocabulary.keyOf(name), known),
    commonWord: words.length > 0 ? bucket(fewestLower, WORD_USES) : 0,
    mentions: bucket(words.find((word) => word.lowerCount === fewestLower)?.mentionCount ?? 0, WORD_USES),
    innerStop: innerStopOf(name),
    spokenWord: bucket(Math.min(0, ...priors), SPOKEN_ODDS),
    stageWord: bucket(Math.max(0, ...priors), STAGE_ODDS),
  };
};

export const isOnlyNames = ({ words }: ProfiledRow): boolean =>
  words.open.length > 0 && words.open.every((word) => word.isInName || isConjunction(word.key));

const labelOf = (row: ProfiledRow | undefined): number =>
  !row?.label || row.label.belief < 0.3 ? 0 : (row.label.isAlone ? 3 : 1) + (row.label.belief > 0.7 ? 1 : 0);

/** What the words after the label begin with. */
const nextOf = ({ opening, isAlone }: Candidate, text: string): number => {
  const next = text.slice(opening.wordsStart, opening.wordsStart + 2);
  if (startsUpper(next)) {
    return startsUpper(next.slice(1)) && isCapitals(next) ? 4 : 1;
  }
  return isAlone ? 0 : startsLower(next) ? 2 : 3;
};

/** How well known the row's other names are, among those that end on this side of the candidate's. */
const rivalOf = ({ opening }: Candidate, { candidates }: ProfiledRow, side: 1 | -1): number => {
  let most = 0;
  for (const other of candidates) {
    most =
      (other.opening.nameEnd - opening.nameEnd) * side > 0
        ? Math.max(most, other.sameName.belief - other.belief)
        : most;
  }
  return bucket(most, BELIEFS);
};

const describeCandidate = (
  candidate: Candidate,
  rows: ProfiledRow[],
  index: number,
  speakers: Speakers,
  mostTurns: number,
): Traits => {
  const { opening, sameName, sameForm, sameNameAndForm, sameFormAndPlace, belief } = candidate;
  const row = rows[index];
  return {
    separator: SEPARATORS.indexOf(opening.separator),
    cue: CUES.indexOf(opening.cue),
    isCueInside: opening.cue !== 'none' && opening.signs.trim() === '',
    lead: LEADS.indexOf(opening.lead),
    letterCase: LETTER_CASES.indexOf(opening.letterCase),
    emphasis: candidate.emphasis,
    next: nextOf(candidate, row.text),
    nameCount: bucket(sameNameAndForm.count, COUNTS),
    nameBelief: bucket(sameName.belief - belief, BELIEFS),
    nameAccepted: othersAccepted(sameName, belief),
    nameKeepsForm: bucket(sameNameAndForm.count / sameName.count, SHARES),
    nameAndFormAccepted: othersAccepted(sameNameAndForm, belief),
    extended:
      sameNameAndForm.count < 2
        ? sameNameAndForm.extended
        : 2 + bucket(sameNameAndForm.extended / sameNameAndForm.count, SHARES),
    formRecurs: bucket(sameForm.recurring / (sameForm.count + 1), SHARES),
    formTurns: bucket(sameForm.turns / mostTurns, RARE_SHARES),
    formAccepted: othersAccepted(sameForm, belief),
    formShare: shareOfLabels(sameForm, belief, speakers),
    separatorShare: shareOfLabels(candidate.sameSeparator, belief, speakers),
    placeShare: shareOfLabels(candidate.samePlace, belief, speakers),
    formAndPlaceAccepted: othersAccepted(sameFormAndPlace, belief),
    formAndPlaceShare: shareOfLabels(sameFormAndPlace, belief, speakers),
    sequelShare: candidate.isAlone ? 1 + shareOfLabels(candidate.sameSequel, belief, speakers) : 0,
    sequelAccepted: candidate.isAlone ? othersAccepted(candidate.sameSequel, belief) : 0,
    shorterRival: rivalOf(candidate, row, -1),
    longerRival: rivalOf(candidate, row, 1),
    onlyNames: !candidate.isAlone && isOnlyNames(row),
    join: JOINS.indexOf(row.shape.join),
    nextJoin: JOINS.indexOf(rows[index + 1]?.shape.join ?? 'newPage'),
    endingAbove: endingOf(rows[index - 1]?.text ?? '.'),
    labelAbove: labelOf(rows[index - 1]),
    labelBelow: labelOf(rows[index + 1]),
    keyword: KEYWORDS.indexOf(row.keyword),
    isUnderHeading: rows[index - 1]?.keyword === 'numberedHeading',
    isCentred: row.row.align === 'center',
    scriptSize: bucket(rows.length, SCRIPT_SIZES),
  };
};

/** Describes every candidate by its own look, and by how its like fared elsewhere in the script. */
export const describeOpenings = async (profile: Profile, walk: Walk): Promise<TraitSheet[]> => {
  const { rows, groups, vocabulary } = profile;
  const speakers = await tallyBeliefs(profile, walk);
  const known = [...speakers.beliefs]
    .filter(([, belief]) => belief > 1.5)
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_COMPARED_NAMES)
    .map(([key]) => key);
  const nameTraits = memoize((name: string) => describeName(name, known, speakers, vocabulary));
  const mostTurns = groups.reduce((most, group) => Math.max(most, group.turns), 1);
  const count = rows.reduce((sum, row) => sum + row.candidates.length, 0);
  const [names, others] = [new TraitSheet(count), new TraitSheet(count)];
  await walk(rows, ({ candidates }, index) => {
    for (const candidate of candidates) {
      names.add(nameTraits(candidate.opening.name));
      others.add(describeCandidate(candidate, rows, index, speakers, mostTurns));
    }
  });
  return [names, others];
};

import { isOneSlipApart, jointParts } from '../cast/likeness';
import type { Walk } from '../chunks';
import { addTo, bucket, memoize } from '../counting';
import { LETTER_CASES, startsLower, startsUpper } from '../letters';
import { TraitSheet, type Traits } from '../model/features';
import { KEYWORDS } from './keywords';
import { CUES, LEADS, SEPARATORS } from './openings';
import { type Candidate, type Group, type Profile, type ProfiledRow, standsAlone } from './profile';
import { JOINS } from './shape';
import { type Word, wordsIn } from './words';

const COUNTS = [2, 3, 5, 10, 30];
const BELIEFS = [0.2, 0.7, 1.6, 4, 12];
const SHARES = [0.03, 0.15, 0.4, 0.7, 0.9];
const RARE_SHARES = [0.004, 0.02, 0.08, 0.25, 0.6];
const MAX_COMPARED_NAMES = 60;

/** Before any model has spoken, an opening is believed as far as its name recurs in a form where names take turns. */
export const seedBeliefs = (row: ProfiledRow): void => {
  for (const candidate of row.candidates) {
    const { sameNameAndForm, samePlace, separator, letterCase, emphasis } = candidate;
    const isMarked = separator !== 'none' || letterCase === 'capitals' || emphasis > 0 || standsAlone(candidate, row);
    candidate.belief =
      (sameNameAndForm.count > 1 ? 1 : 0.3) * (samePlace.turns / (samePlace.count + 1)) * (isMarked ? 1 : 0.3);
  }
};

/** The names believed so far, and the words that they are made of. */
export interface Speakers {
  beliefs: Map<string, number>;
  words: Set<Word>;
  total: number;
}

export const tallyBeliefs = async ({ rows, groups, vocabulary }: Profile, walk: Walk): Promise<Speakers> => {
  const speakers: Speakers = { beliefs: new Map(), words: new Set(), total: 0 };
  const names = new Map<string, string>();
  groups.forEach((group) => (group.belief = 0));
  await walk(rows, (row) => {
    row.label = undefined;
    for (const candidate of row.candidates) {
      const { belief, key } = candidate;
      candidate.sameName.belief += belief;
      candidate.sameForm.belief += belief;
      candidate.sameNameAndForm.belief += belief;
      candidate.samePlace.belief += belief;
      speakers.total += belief;
      row.label = belief > (row.label?.belief ?? 0.002) ? candidate : row.label;
      if (belief > 0.5) {
        addTo(speakers.beliefs, key, belief);
        names.set(key, candidate.name);
      }
    }
  });
  for (const name of names.values()) {
    wordsIn(name)
      .map((text) => vocabulary.wordOf(text))
      .filter((word, _, all) => all.length === 1 || word.lowerCount <= word.mentionCount + 2)
      .forEach((word) => speakers.words.add(word));
  }
  return speakers;
};

/** The share of the group's other members that are labels; 0 when it has no others. */
const othersAccepted = (group: Group, own: number): number =>
  group.count < 2 ? 0 : 1 + bucket((group.belief - own) / (group.count - 1), SHARES);

export const endingOf = (text: string): number => {
  const last = text.slice(-1);
  return (
    ['.。।', '?!？！؟', ':：', ',，、;،', '-–—…', ')]）〕】', '"”»」』’'].findIndex((signs) => signs.includes(last)) + 1
  );
};

const createNameDescriber = ({ vocabulary }: Profile, speakers: Speakers) => {
  const known = [...speakers.beliefs]
    .filter(([, belief]) => belief > 1.5)
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_COMPARED_NAMES)
    .map(([key]) => key);
  const likenessOf = (key: string): number => {
    let likeness = 0;
    for (const other of known) {
      if (other[0] === key[0] && other !== key) {
        likeness = Math.max(
          likeness,
          key.length > 3 && isOneSlipApart(key, other) ? 3 : other.startsWith(key) ? 2 : key.startsWith(other) ? 1 : 0,
        );
      }
    }
    return likeness;
  };
  return memoize((name: string) => {
    const words = wordsIn(name).map((text) => vocabulary.wordOf(text));
    const named = words.filter((word) => speakers.words.has(word)).length;
    const parts = named > 0 ? jointParts(name) : [];
    const knownParts = parts.filter((part) => speakers.beliefs.has(vocabulary.keyOf(part))).length;
    const rarest = words.reduce<Word | undefined>(
      (best, word) => (best && best.lowerCount <= word.lowerCount ? best : word),
      undefined,
    );
    return {
      wordCount: Math.min(5, name.split(' ').length) - 1,
      length: bucket(name.length, [2, 3, 5, 9, 16, 26]),
      joint: parts.length < 2 ? 0 : 1 + bucket(knownParts / parts.length, [0.1, 0.99]),
      likeness: likenessOf(vocabulary.keyOf(name)),
      commonWord: bucket(rarest?.lowerCount ?? 0, [1, 3, 10]),
      mentions: bucket(rarest?.mentionCount ?? 0, [1, 3, 10]),
      innerStop: /[.,;]/.test(name) ? (/^\S{1,4}\. ?[^.,;]+$/.test(name) ? 1 : 2) : 0,
      spokenWord: bucket(
        words.reduce((lowest, word) => Math.min(lowest, word.prior), 0),
        [-2.5, -1, -0.01],
      ),
      stageWord: words.some((word) => word.prior > 2.5 && !speakers.words.has(word)),
    };
  });
};

const rowBelief = (row: ProfiledRow | undefined): number =>
  !row?.label || row.label.belief < 0.3 ? 0 : (standsAlone(row.label, row) ? 3 : 1) + (row.label.belief > 0.7 ? 1 : 0);

/** `MR.` is no name when nearly every row that it opens goes on to one of a few longer names. */
const countExtensions = (row: ProfiledRow, extended: Map<Group, number>): void =>
  row.candidates.forEach((short) => {
    if (
      row.candidates.some(
        (long) =>
          long.nameEnd > short.nameEnd &&
          long.sameName.count > 1 &&
          long.letterCase !== 'sentence' &&
          (long.separator !== 'none' || long.letterCase === 'capitals' || long.emphasis > 0 || standsAlone(long, row)),
      )
    ) {
      addTo(extended, short.sameName);
    }
  });

/** Describes every candidate by its own look, and by how its like fared elsewhere in the script. */
export const describeOpenings = async (profile: Profile, walk: Walk): Promise<TraitSheet> => {
  const { rows, groups } = profile;
  const speakers = await tallyBeliefs(profile, walk);
  const describeName = createNameDescriber(profile, speakers);
  const mostTurns = groups.reduce((most, group) => Math.max(most, group.turns), 1);
  const extended = new Map<Group, number>();
  await walk(rows, (row) => countExtensions(row, extended));
  const sheet = new TraitSheet(rows.reduce((count, row) => count + row.candidates.length, 0));

  const describe = (candidate: Candidate, row: ProfiledRow, index: number): Traits => {
    const { sameName, sameForm, sameNameAndForm, samePlace, belief } = candidate;
    const name = describeName(candidate.name);
    const next = row.text.charAt(candidate.wordsStart);
    const rival = (test: (other: Candidate) => boolean): number =>
      bucket(
        row.candidates.reduce(
          (most, other) => (test(other) ? Math.max(most, other.sameName.belief - other.belief) : most),
          0,
        ),
        BELIEFS,
      );
    return {
      separator: SEPARATORS.indexOf(candidate.separator),
      cue: CUES.indexOf(candidate.cue),
      lead: LEADS.indexOf(candidate.lead),
      letterCase: LETTER_CASES.indexOf(candidate.letterCase),
      emphasis: candidate.emphasis,
      next: !next ? 0 : startsUpper(next) ? 1 : startsLower(next) ? 2 : 3,
      wordCount: name.wordCount,
      length: name.length,
      joint: name.joint,
      likeness: name.likeness,
      commonWord: name.commonWord,
      mentions: name.mentions,
      innerStop: name.innerStop,
      spokenWord: name.spokenWord,
      stageWord: name.stageWord,
      nameCount: bucket(sameNameAndForm.count, COUNTS),
      nameBelief: bucket(sameName.belief - belief, BELIEFS),
      nameAccepted: othersAccepted(sameName, belief),
      nameKeepsForm: bucket(sameNameAndForm.count / sameName.count, SHARES),
      extended: sameName.count < 2 ? 0 : 1 + bucket((extended.get(sameName) ?? 0) / sameName.count, [0.3, 0.6, 0.85]),
      formRecurs: bucket(sameForm.recurring / (sameForm.count + 1), SHARES),
      formTurns: bucket(sameForm.turns / mostTurns, RARE_SHARES),
      formAccepted: othersAccepted(sameForm, belief),
      formShare: bucket((sameForm.belief - belief) / (speakers.total + 0.01), RARE_SHARES),
      placeAccepted: othersAccepted(samePlace, belief),
      placeShare: bucket((samePlace.belief - belief) / (sameForm.belief - belief + 0.01), SHARES),
      shorterRival: rival((other) => other.nameEnd < candidate.nameEnd),
      longerRival: rival((other) => other.nameEnd > candidate.nameEnd),
      onlyNames: row.words.open.length > name.wordCount + 1 && row.words.open.every((word) => speakers.words.has(word)),
      join: JOINS.indexOf(row.join),
      nextJoin: JOINS.indexOf(rows[index + 1]?.join ?? 'newPage'),
      endingAbove: endingOf(rows[index - 1]?.text ?? '.'),
      labelAbove: rowBelief(rows[index - 1]),
      labelBelow: rowBelief(rows[index + 1]),
      keyword: KEYWORDS.indexOf(row.keyword),
      keywordAbove: rows[index - 1]?.keyword === 'numberedHeading',
      isCentred: row.align === 'center',
      scriptSize: bucket(rows.length, [15, 50, 200]),
    };
  };
  await walk(rows, (row, index) => row.candidates.forEach((candidate) => sheet.add(describe(candidate, row, index))));
  return sheet;
};

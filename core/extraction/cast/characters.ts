import { addTo, commonest, pushTo } from '../counting';
import { isCapitals, startsUpper } from '../letters';
import { nameKey } from '../names';
import { keywordOf } from '../profile/keywords';
import { type Vocabulary, wordsIn } from '../profile/words';
import type { SuggestedCastMember } from '../result';
import { abbreviates, isAmong, isOneSlipApart, nameWords, withoutArticle } from './likeness';
import type { Part } from './parts';

/** The parts that are one person: a name with its abbreviations and misprints. */
export interface Character extends SuggestedCastMember {
  parts: Part[];
}

interface Named extends Part {
  name: string;
  words: string[];
}

const MIN_MISPRINT_LETTERS = 4;

/** People who answer each other are not one person, though an edition may once repeat a label. */
export const converse = (some: Part[], others: Part[]): boolean => {
  const exchanges = some.reduce(
    (sum, one) => sum + others.reduce((own, other) => own + (one.exchanges.get(other.key) ?? 0), 0),
    0,
  );
  const uses = (parts: Part[]): number => parts.reduce((sum, part) => sum + part.count, 0);
  return exchanges > Math.min(uses(some), uses(others)) * 0.08;
};

/** How often a word is printed other than in this part's labels. */
const usesElsewhere = (word: string, part: Part, vocabulary: Vocabulary): number =>
  vocabulary.wordOf(word).count - part.count;

const isAbbreviation = (short: Named, long: Named, vocabulary: Vocabulary): boolean => {
  const isStopped = short.stops > 0 || short.name.includes('.');
  if (!isStopped || !abbreviates(short.words, long.words)) {
    return false;
  }
  const place = short.words.findIndex((word, index) => word !== long.words[index]);
  const [cut, full] = [short.words[place], long.words[place]];
  const mentions = (word: string): number => vocabulary.wordOf(word).mentionCount;
  // `Lord` and `Lords`, `Paul` and `Paula`: a word in its own right is no abbreviation.
  return full.length - cut.length > 1
    ? cut.length <= 3 || short.words.length > 1 || mentions(cut) <= Math.max(1, mentions(full) / 3)
    : !full.endsWith('s') && mentions(cut) === 0 && (mentions(full) === 0 || cut.length > 3);
};

const isMisprint = (rare: Named, usual: Named, vocabulary: Vocabulary): boolean => {
  if (rare.count > Math.max(usual.count / 4, Math.min(1, usual.count - 1)) || !isOneSlipApart(rare.key, usual.key)) {
    return false;
  }
  const slipped = rare.words.find((word) => !usual.words.includes(word)) ?? '';
  const isPlural = [`${rare.key}s`, rare.key.replace(/s$/, '')].includes(usual.key);
  const isLongEnough =
    slipped.length >= MIN_MISPRINT_LETTERS || (slipped.length === 3 && rare.count === 1 && usual.count > 20);
  return isLongEnough && !isPlural && !/\d|^[ivx]+$/.test(slipped) && usesElsewhere(slipped, rare, vocabulary) <= 0;
};

/** Editions print a name in full at its first speech, and shorter after. */
const isIntroduction = (long: Named, short: Named): boolean =>
  long.count === 1 &&
  short.count > 2 &&
  long.first < short.first &&
  short.first - long.first <= 4 &&
  isAmong(short.words, long.words) &&
  keywordOf(`${long.words[0]} scene`) !== 'numberedHeading' &&
  !/\d/.test(long.key);

const isSamePerson = (part: Named, other: Named, vocabulary: Vocabulary): boolean =>
  (part.words.length > other.words.length && withoutArticle(part.words).join('') === other.key) ||
  isAbbreviation(part, other, vocabulary) ||
  isMisprint(part, other, vocabulary) ||
  isIntroduction(part, other);

/** Joins each part to the one person that it can stand for. Where two would fit, it stays apart. */
const groupParts = (parts: Named[], vocabulary: Vocabulary): Named[][] => {
  const groupOf = new Map(parts.map((part) => [part, [part]]));
  const byLetter = new Map<string, Named[]>();
  parts.forEach((part) =>
    new Set(part.words.map((word) => word[0])).forEach((letter) => pushTo(byLetter, letter, part)),
  );
  for (const part of [...parts].sort((a, b) => b.key.length - a.key.length)) {
    const own = groupOf.get(part) ?? [];
    const neighbours = new Set(part.words.flatMap((word) => byLetter.get(word[0]) ?? []));
    const fitting = [...neighbours].filter((other) => !own.includes(other) && isSamePerson(part, other, vocabulary));
    const groups = [...new Set(fitting.map((other) => groupOf.get(other) ?? []))].filter(
      (group) => !converse(own, group),
    );
    if (groups.length === 1) {
      groups[0].push(...own);
      own.forEach((member) => groupOf.set(member, groups[0]));
    }
  }
  return [...new Set(groupOf.values())];
};

/** `HAMLET` for a part only ever labelled `Ham.`, when the cast list and directions leave no doubt. */
const spelledOut = (part: Named, mentions: Map<string, number>, taken: Set<string>, vocabulary: Vocabulary): string => {
  const last = part.words[part.words.length - 1];
  if (
    part.stops < part.count / 2 ||
    last.length < 2 ||
    /\d/.test(last) ||
    vocabulary.wordOf(last).mentionCount > (part.words.length > 1 ? part.count : 0)
  ) {
    return part.name;
  }
  const fitting = new Map([...mentions].filter(([word]) => nameKey(word).startsWith(last)));
  const keys = new Set([...fitting.keys()].map(nameKey));
  const full = commonest(fitting) ?? '';
  if (keys.size !== 1 || keys.has(last) || taken.has(nameKey(full)) || nameKey(full).length - last.length < 2) {
    return part.name;
  }
  const cased = isCapitals(part.name)
    ? full.toUpperCase()
    : isCapitals(full)
      ? full[0] + full.slice(1).toLowerCase()
      : full;
  return part.name.replace(/[\p{L}\p{M}]+$/u, cased);
};

/** `unspoken` is the text of the cast list and the directions. */
export const findCharacters = (parts: Part[], unspoken: string[], vocabulary: Vocabulary): Character[] => {
  const named = parts.map((part): Named => {
    const name = commonest(part.spellings) ?? '';
    return { ...part, name, words: nameWords(name) };
  });
  const mentions = new Map<string, number>();
  const initials = new Set(
    named.flatMap(({ words, stops }) => (stops > 0 ? words.slice(-1).map((word) => word.slice(0, 2)) : [])),
  );
  (initials.size > 0 ? unspoken : []).forEach((text) =>
    wordsIn(text)
      .filter((word) => startsUpper(word) && initials.has(vocabulary.keyOf(word).slice(0, 2)))
      .forEach((word) => addTo(mentions, word)),
  );
  const taken = new Set(named.flatMap(({ words }) => words));

  const characters = groupParts(named, vocabulary).map((group): Character => {
    const usual = group.reduce((best, part) => (part.count > best.count ? part : best));
    const fullest = group.reduce(
      (best, part) => (part.key.length > best.key.length && isAbbreviation(best, part, vocabulary) ? part : best),
      usual,
    );
    const name = spelledOut(fullest, mentions, taken, vocabulary);
    nameWords(name).forEach((word) => taken.add(word));
    const aliases = group
      .filter(({ key }) => key !== nameKey(name))
      .map((part) => part.name + (part.stops > 0 && abbreviates(part.words, nameWords(name)) ? '.' : ''));
    return { name, aliases, lineCount: group.reduce((sum, part) => sum + part.count, 0), parts: group };
  });
  return characters.sort((a, b) => b.lineCount - a.lineCount);
};

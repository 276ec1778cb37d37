import { nameKey } from '../names';
import type { Vocabulary } from '../profile/words';
import type { CastMember } from '../result';
import type { Character } from './characters';
import { abbreviates, isAmong, isOneSlipApart, nameWords, withoutArticle } from './likeness';
import { converse } from './parts';

/** The member's name under the key of that name and of each alias. A name goes before another member's alias. */
export const namesByKey = (cast: CastMember[]): Map<string, string> =>
  new Map([
    ...cast.flatMap(({ name, aliases }) => aliases.map((alias): [string, string] => [nameKey(alias), name])),
    ...cast.map(({ name }): [string, string] => [nameKey(name), name]),
  ]);

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

/** So that `First Witch` finds `1st Witch`, and `1.` */
const asDigit = (word: string): string =>
  ORDINALS.includes(word) ? String(ORDINALS.indexOf(word) + 1) : word.replace(/^(\d+)(?:st|nd|rd|th)$/, '$1');

/** From 3, a likeness that can hardly be chance, down to 0. */
const likeness = (typed: string[], printed: string[], isStopped: boolean): number => {
  const [typedKey, printedKey] = [withoutArticle(typed).join(''), withoutArticle(printed).join('')];
  if (typedKey === printedKey || abbreviates(printed, typed)) {
    return 3;
  }
  if (typedKey.length > 4 && !/\d/.test(typedKey + printedKey) && isOneSlipApart(typedKey, printedKey)) {
    return 2;
  }
  const isShortened =
    isStopped && printed.length === 1 && printedKey.length > 2 && typed.some((word) => word.startsWith(printedKey));
  return isAmong(printed, typed) || isAmong(typed, printed) || isShortened ? 1 : 0;
};

/** Cut short to something that is no name of its own. */
const isClipped = (printed: string[], typed: string[], { wordOf }: Vocabulary): boolean =>
  abbreviates(printed, typed) &&
  printed.every(
    (word, index) =>
      word === typed[index] || (wordOf(word).mentionCount === 0 && typed[index].length > word.length + 1),
  );

const onlyBest = <T>(items: T[], score: (item: T) => number): T | undefined => {
  const scores = items.map(score);
  const best = Math.max(0, ...scores);
  return best > 0 && scores.indexOf(best) === scores.lastIndexOf(best) ? items[scores.indexOf(best)] : undefined;
};

/**
 * The typed name for each printed key. A member takes the labels that it names, then their abbreviations and misprints.
 * One that names no label takes the character most like it: `Hamlet` takes `Ham.`, but `Macbeth` never `Lady Macbeth`.
 */
export const matchCast = (characters: Character[], vocabulary: Vocabulary, cast: CastMember[]): Map<string, string> => {
  const typed = namesByKey(cast);
  const matched = new Map(typed);
  const charactersOf = new Map<string, Character[]>(cast.map(({ name }) => [name, []]));
  const give = (character: Character, name: string): void => {
    character.parts.forEach(({ key }) => matched.set(key, typed.get(key) ?? name));
    charactersOf.get(name)?.push(character);
  };

  const unmatched = characters.filter((character) => {
    const names = [nameKey(character.name), ...character.parts.map(({ key }) => key)].flatMap(
      (key) => typed.get(key) ?? [],
    );
    new Set(names.reverse()).forEach((name) => give(character, name));
    return names.length === 0;
  });

  const spellings = (member: CastMember): string[][] =>
    [member.name, ...member.aliases].map((name) => nameWords(name).map(asDigit));
  const members = cast.map((member) => ({
    name: member.name,
    spellings: spellings(member),
    isFree: charactersOf.get(member.name)?.length === 0,
  }));
  const printed = unmatched.map((character) => ({
    character,
    spellings: spellings(character),
    isStopped: character.parts.some(({ stops }) => stops > 0),
  }));
  const scoreOf = (member: (typeof members)[number], own: (typeof printed)[number]): number =>
    Math.max(
      ...member.spellings.flatMap((words) =>
        own.spellings.map((other) =>
          member.isFree ? likeness(words, other, own.isStopped) : 3 * Number(isClipped(other, words, vocabulary)),
        ),
      ),
    );

  for (const own of printed) {
    const member = onlyBest(members, (other) => scoreOf(other, own));
    const rivals = charactersOf.get(member?.name ?? '')?.flatMap(({ parts }) => parts) ?? [];
    if (
      member &&
      !converse(own.character.parts, rivals) &&
      (scoreOf(member, own) === 3 || onlyBest(printed, (other) => scoreOf(member, other)) === own)
    ) {
      give(own.character, member.name);
    }
  }
  return matched;
};

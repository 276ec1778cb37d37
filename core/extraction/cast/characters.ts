import { pushTo } from '../counting';
import { nameKey } from '../names';
import type { Vocabulary } from '../profile/words';
import type { SuggestedCastMember } from '../result';
import { abbreviates, nameWords } from './likeness';
import { converse, type Part, usesOf } from './parts';
import { isAbbreviation, standsFor } from './samePerson';
import { createSpeller } from './spellOut';

/** The parts that are one person: a name with its abbreviations and misprints. */
export interface Character extends SuggestedCastMember {
  parts: Part[];
}

/** Joins each part to the one person that it can stand for. Where two would fit, it stays apart. */
const groupParts = (parts: Part[], vocabulary: Vocabulary): Part[][] => {
  const groupOf = new Map(parts.map((part) => [part, [part]]));
  // Two spellings of a name share the start or the end of a word, and comparing only those keeps a large cast quick.
  const edgesOf = (part: Part): string[] => part.words.flatMap((word) => [word.slice(0, 1), `-${word.slice(-3)}`]);
  const byEdge = new Map<string, Part[]>();
  parts.forEach((part) => edgesOf(part).forEach((edge) => pushTo(byEdge, edge, part)));

  for (const part of [...parts].sort((a, b) => b.key.length - a.key.length)) {
    const own = groupOf.get(part) ?? [];
    const neighbours = [...new Set(edgesOf(part).flatMap((edge) => byEdge.get(edge) ?? []))];
    const fitting = neighbours.filter((other) => groupOf.get(other) !== own && standsFor(part, other, vocabulary));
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

/** The part whose spelling the character goes by: the commonest, or what that is short for. */
const principalOf = (group: Part[], vocabulary: Vocabulary): Part => {
  const usual = group.reduce((best, part) => (part.count > best.count ? part : best));
  return group.reduce(
    (best, part) => (part.key.length > best.key.length && isAbbreviation(best, part, vocabulary) ? part : best),
    usual,
  );
};

/** The cast, with the largest part first. `unspoken` is the text of the cast list and the directions. */
export const findCharacters = (parts: Part[], unspoken: string[], vocabulary: Vocabulary): Character[] => {
  const spellOut = createSpeller(parts, unspoken, vocabulary);
  const characters = groupParts(parts, vocabulary).map((group): Character => {
    const name = spellOut(principalOf(group, vocabulary));
    const aliases = group
      .filter(({ key }) => key !== nameKey(name))
      .map((part) => (part.stops > 0 && abbreviates(part.words, nameWords(name)) ? `${part.name}.` : part.name));
    return { name, aliases, lineCount: usesOf(group), parts: group };
  });
  return characters.sort((a, b) => b.lineCount - a.lineCount);
};

import { addTo, commonest } from '../counting';
import { isCapitals, startsUpper } from '../letters';
import { type Vocabulary, wordsIn } from '../profile/words';
import type { Part } from './parts';

const STEM_LETTERS = 2;

/** A label with a full stop whose last word the script never uses as a name. */
const isCutShort = ({ words, stops, count }: Part, vocabulary: Vocabulary): boolean => {
  const last = vocabulary.wordOf(words[words.length - 1]);
  const isUnused = words.length > 1 ? last.count <= count : last.mentionCount <= count / 20;
  return stops >= count / 2 && last.key.length >= STEM_LETTERS && !/\d/.test(last.key) && isUnused;
};

const inCaseOf = (label: string, word: string): string => {
  if (isCapitals(label)) {
    return word.toUpperCase();
  }
  return isCapitals(word) ? word[0] + word.slice(1).toLowerCase() : word;
};

/**
 * Gives `HAMLET` for a part only ever labelled `HAM.`, when the cast list and the directions (`unspoken`) leave no
 * doubt, and otherwise the part's own name.
 */
export const createSpeller = (parts: Part[], unspoken: string[], vocabulary: Vocabulary): ((part: Part) => string) => {
  const taken = new Set(parts.flatMap(({ words }) => words));
  const stems = new Set(
    parts
      .filter((part) => isCutShort(part, vocabulary))
      .map(({ words }) => words[words.length - 1].slice(0, STEM_LETTERS)),
  );
  const mentions = new Map<string, number>();
  const spellings = new Map<string, string>();
  for (const word of stems.size > 0 ? wordsIn(unspoken.join(' ')).filter(startsUpper) : []) {
    const { key } = vocabulary.wordOf(word);
    if (stems.has(key.slice(0, STEM_LETTERS))) {
      addTo(mentions, key);
      spellings.set(key, word);
    }
  }

  return (part) => {
    const last = part.words[part.words.length - 1];
    const fitting = new Map(isCutShort(part, vocabulary) ? [...mentions].filter(([key]) => key.startsWith(last)) : []);
    const full = commonest(fitting) ?? '';
    const rivals = [...fitting].reduce((sum, [key, count]) => sum + (key.startsWith(full) ? 0 : count), 0);
    if (full.length - last.length < 2 || taken.has(full) || rivals * 4 > (fitting.get(full) ?? 0)) {
      return part.name;
    }
    taken.add(full);
    return part.name.replace(/[\p{L}\p{M}]+$/u, inCaseOf(part.name, spellings.get(full) ?? full));
  };
};

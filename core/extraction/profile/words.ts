import { memoize } from '../counting';
import { startsLower, startsUpper } from '../letters';
import { nameKey } from '../names';
import { BRACKETED, type Row } from '../rows/row';

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{M}]+/gu;

/** How much likelier a word is in a direction than in a speech, as log odds, by its key. */
export type Lexicon = Map<string, number>;

/** One word of the script, however often and in whatever case it is printed. */
export interface Word {
  key: string;
  prior: number;
  /** The lexicon has the word itself, not only its ending. */
  isKnown: boolean;
  isName: boolean;
  /** In some name, if only as `the` is. */
  isInName: boolean;
  count: number;
  lowerCount: number;
  /** Capitalised uses that don't open a row: a sign of a name. */
  mentionCount: number;
  /** Its uses in each kind of text, as last believed. */
  inDirections: number;
  inSpeeches: number;
}

export interface RowWords {
  open: Word[];
  bracketed: Word[];
}

export interface Vocabulary {
  words: Word[];
  /** `nameKey`, remembered. */
  keyOf: (text: string) => string;
  wordOf: (text: string) => Word;
  read(row: Row): RowWords;
}

/** Where the lexicon lacks a word, its ending may still show a verb in the third person, or in the first. */
export const suffixOf = (key: string): string => (key.length > 4 ? `-${key.slice(-3)}` : '');

const SUFFIX_WEIGHT = 0.6;

export const wordsIn = (text: string): string[] => text.match(WORD) ?? [];

export const createVocabulary = (lexicon: Lexicon): Vocabulary => {
  const words: Word[] = [];
  const keyOf = memoize(nameKey);
  const byKey = memoize((key: string): Word => {
    const word = {
      key,
      prior: lexicon.get(key) ?? (lexicon.get(suffixOf(key)) ?? 0) * SUFFIX_WEIGHT,
      isKnown: lexicon.has(key),
      isName: false,
      isInName: false,
      count: 0,
      lowerCount: 0,
      mentionCount: 0,
      inDirections: 0,
      inSpeeches: 0,
    };
    words.push(word);
    return word;
  });
  const spellingOf = memoize((text: string) => ({
    word: byKey(keyOf(text)),
    isLower: startsLower(text),
    isUpper: startsUpper(text),
  }));

  const read = ({ text, marks }: Row): RowWords => {
    const found: RowWords = { open: [], bracketed: [] };
    let at = 0;
    for (const printed of wordsIn(text)) {
      const { word, isLower, isUpper } = spellingOf(printed);
      at = text.indexOf(printed, at);
      word.count++;
      word.lowerCount += isLower ? 1 : 0;
      word.mentionCount += isUpper && at > 2 && text[at - 2] !== '.' ? 1 : 0;
      (marks[at] & BRACKETED ? found.bracketed : found.open).push(word);
      at += printed.length;
    }
    return found;
  };
  return { words, keyOf, wordOf: (text) => spellingOf(text).word, read };
};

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
  keyOf(text: string): string;
  wordOf(text: string): Word;
  read(row: Row): RowWords;
}

export const wordsIn = (text: string): string[] => text.match(WORD) ?? [];

export const createVocabulary = (lexicon: Lexicon): Vocabulary => {
  const words: Word[] = [];
  const keyOf = memoize(nameKey);
  const byKey = memoize((key: string): Word => {
    const word = {
      key,
      prior: lexicon.get(key) ?? 0,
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
    for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
      const { word, isLower, isUpper } = spellingOf(match[0]);
      word.count++;
      word.lowerCount += isLower ? 1 : 0;
      word.mentionCount += isUpper && match.index > 2 && text[match.index - 2] !== '.' ? 1 : 0;
      (marks[match.index] & BRACKETED ? found.bracketed : found.open).push(word);
    }
    return found;
  };
  return { words, keyOf, wordOf: (text) => spellingOf(text).word, read };
};

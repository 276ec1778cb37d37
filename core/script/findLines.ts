import { memoised } from './lists';
import type { Line, Script } from './script';
import { wordsOf } from './words';

const searchable = (text: string): string =>
  wordsOf(text.normalize('NFD').replace(/\p{Mn}|\u0640/gu, '')).replaceAll('ı', 'i');

const searchableLine = memoised((line: Line) => searchable(line.text));

/** The first lines that hold the words, whatever their case, accents and punctuation. */
export const findLines = (script: Script, query: string, limit: number): Line[] => {
  const wanted = searchable(query.trim());
  const found: Line[] = [];
  for (const line of wanted ? script.lines : []) {
    if (searchableLine(line).includes(wanted) && found.push(line) === limit) {
      break;
    }
  }
  return found;
};

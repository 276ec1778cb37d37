import { textParts } from './spokenText';

/** The words alone, whatever their case, punctuation and spacing; a line without any, such as "…", stays as it is. */
export const wordsOf = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim() || text;

/** What a take of the line holds, by which the line is known in another draft. */
export const spokenWordsOf = (text: string): string => {
  const said = textParts(text)
    .filter((part) => !part.isDirection)
    .map((part) => part.text)
    .join(' ');
  return wordsOf(/[\p{L}\p{N}]/u.test(said) ? said : text);
};

/** A space that parts no words: beside punctuation, or where a script without spaces was wrapped. */
const IDLE_SPACE = / (?![\p{L}\p{N}])|(?<![\p{L}\p{N}\p{M}]) | (?=[\u0e00-\u0e7f\u3000-\u9fff])/gu;

/** The text less what differs between two printings of it: line wrapping, and the style of quotes and dashes. */
export const withoutTypography = (text: string): string =>
  text
    .normalize('NFKC')
    .replaceAll('\u00ad', '')
    .replace(/\s+/g, ' ')
    .replace(IDLE_SPACE, '')
    .replace(/['"\p{Pi}\p{Pf}„‚]/gu, "'")
    .replace(/\p{Pd}+/gu, '-');

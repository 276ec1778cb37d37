import { hashText } from './textHash';

/** The words alone, whatever their case, punctuation and spacing; a line without any, such as "…", stays as it is. */
export const wordsOf = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim() || text;

export const hashWords = (text: string): string => hashText(wordsOf(text));

/** The text less what differs between two printings of it: line wrapping, and the style of quotes and dashes. */
export const withoutTypography = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\s\u00ad]+/g, '')
    .replace(/['"\p{Pi}\p{Pf}„‚]/gu, "'")
    .replace(/\p{Pd}+/gu, '-');

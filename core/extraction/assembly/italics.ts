import { endsSentence, hasLetter, startsLower } from '../letters';
import type { Candidate } from '../profile/profile';
import { type Vocabulary, wordsIn } from '../profile/words';
import { BRACKETED, ITALIC } from '../rows/row';
import { type MarkedText, OWN_ROW } from './joinRows';

/** A stretch of a speech that is OWN_ROW, BRACKETED or ITALIC. */
export interface Span {
  start: number;
  end: number;
  mark: number;
}

/** How the italics and brackets inside a script's speeches look, all told. */
export interface ItalicCounts {
  bracketed: number;
  italic: number;
  /** Italics that are a sentence of their own, and italics that read like speech. */
  apart: number;
  spoken: number;
}

const STAGE_ODDS = 3;

export const spansOf = ({ text, marks }: MarkedText): Span[] => {
  const spans: Span[] = [];
  for (let index = 0; index < text.length; index++) {
    const mark = marks[index] & OWN_ROW || marks[index] & BRACKETED || marks[index] & ITALIC;
    const last = mark ? spans.at(-1) : undefined;
    const isNext = last?.end === index || (mark === ITALIC && /^[ ,]{1,2}$/.test(text.slice(last?.end, index)));
    if (last?.mark === mark && isNext) {
      last.end = index + 1;
    } else if (mark) {
      spans.push({ start: index, end: index + 1, mark });
    }
  }
  return spans;
};

const textBefore = (text: string, { start }: Span): string => text.slice(Math.max(0, start - 3), start);

export const standsApart = (text: string, span: Span): boolean => {
  const { start, end } = span;
  const before = textBefore(text, span);
  const opens = start === 0 || /[\n\t]|[-–—]\s*$/.test(before) || endsSentence(before.trimEnd());
  const closes =
    end === text.length || /[.:\n]/.test(text.slice(end - 1, end + 1)) || /^\s+\P{Ll}/u.test(text.slice(end, end + 3));
  return opens && closes;
};

export const stageOdds = (words: string, { wordOf }: Vocabulary): number =>
  wordsIn(words).reduce((odds, word) => odds + wordOf(word).prior, 0);

export const countItalics = (marked: MarkedText, counts: ItalicCounts, vocabulary: Vocabulary): void => {
  for (const span of spansOf(marked)) {
    const words = marked.text.slice(span.start, span.end);
    counts.bracketed += Number(span.mark === BRACKETED);
    if (span.mark === ITALIC) {
      counts.italic++;
      counts.apart += Number(standsApart(marked.text, span));
      counts.spoken += Number(/[?!]/.test(words) || stageOdds(words, vocabulary) < -1);
    }
  }
};

/** Whether the script's italics mark directions rather than stress. */
export const marksDirections = ({ bracketed, italic, apart, spoken }: ItalicCounts): boolean =>
  apart >= italic / 2 && spoken <= italic / 4 && apart > bracketed;

/** Where italics usually mark stress, a direction has to show itself by its place or its words. */
export const isItalicDirection = (
  text: string,
  span: Span,
  label: Candidate | undefined,
  isUsual: boolean,
  vocabulary: Vocabulary,
): boolean => {
  const words = text.slice(span.start, span.end);
  const odds = stageOdds(words, vocabulary);
  if (isUsual) {
    return hasLetter(words) && (words !== text || odds >= 0);
  }
  const isCue = span.start === 0 && label?.opening.cue === 'italic' && startsLower(words);
  const isInMargin = /\t| {3}/.test(textBefore(text, span));
  return (
    hasLetter(words) &&
    (isInMargin || (!/[?!]/.test(words) && (isCue || (standsApart(text, span) && odds >= STAGE_ODDS))))
  );
};

import type { Walk } from '../chunks';
import { endsSentence, hasLetter, startsLower } from '../letters';
import type { Profile } from '../profile/profile';
import { wordsIn } from '../profile/words';
import { CLOSING_BRACKETS, OPENING_BRACKETS } from '../rows/brackets';
import { BRACKETED, ITALIC } from '../rows/row';
import { joinRows, type MarkedText, OWN_ROW, tidyText } from './joinRows';
import type { Segment } from './segments';

const CUE_SEPARATOR = /^\s*(?:[:：]|[.,;](?!\.)(?: ?[-–—]{1,2})?)/;
const SLASHED = /^[/<＜] ?([^/<>]*?) ?[/>＞]$/;
const OPENING_DASH = /^[-–—]{1,2} ?/;

/** What the whole script shows about the inside of its speeches. */
export interface SpeechHabits {
  /** Italics mark directions, not stress. */
  hasItalicDirections: boolean;
  /** A dash before the first word belongs to the label. */
  hasOpeningDashes: boolean;
}

interface Span {
  start: number;
  end: number;
  mark: number;
}

const markAt = (marks: Uint8Array, index: number): number =>
  marks[index] & OWN_ROW || marks[index] & BRACKETED || marks[index] & ITALIC;

const spansOf = ({ text, marks }: MarkedText): Span[] => {
  const spans: Span[] = [];
  let last: Span | undefined;
  for (let index = 0; index < text.length; index++) {
    const mark = marks[index] && markAt(marks, index);
    if (!mark) {
      continue;
    }
    if (
      last?.mark === mark &&
      (last.end === index || (mark === ITALIC && /^[ ,]{1,2}$/.test(text.slice(last.end, index))))
    ) {
      last.end = index + 1;
    } else {
      last = { start: index, end: index + 1, mark };
      spans.push(last);
    }
  }
  return spans;
};

/** The text with a partner for every bracket. */
const balanced = (text: string): string => {
  const open: string[] = [];
  let missing = '';
  for (const sign of text) {
    if (OPENING_BRACKETS.includes(sign)) {
      open.push(CLOSING_BRACKETS[OPENING_BRACKETS.indexOf(sign)]);
    } else if (CLOSING_BRACKETS.includes(sign) && !open.pop()) {
      missing = OPENING_BRACKETS[CLOSING_BRACKETS.indexOf(sign)] + missing;
    }
  }
  return (missing + text + open.reverse().join('')).replaceAll('{', '(').replaceAll('}', ')');
};

/** A direction without the brackets or slashes that only set it off. */
const unbracketed = (printed: string): string => {
  const text = balanced(printed.trim().replace(SLASHED, '($1)'));
  const inner = text.replace(/\.$/, '').slice(1, -1);
  const isEnclosed = OPENING_BRACKETS.includes(text[0]) && /[)\]）】〕］]\.?$/.test(text) && balanced(inner) === inner;
  return isEnclosed && inner.trim() ? inner.trim() + (text.endsWith('.') && !endsSentence(inner) ? '.' : '') : text;
};

const inBrackets = (text: string): string =>
  unbracketed(text) === balanced(text) || SLASHED.test(text) ? `(${unbracketed(text)})` : balanced(text);

const standsApart = (text: string, { start, end }: Span): boolean => {
  const before = text.slice(Math.max(0, start - 3), start);
  const isAfterSentence =
    start === 0 || /[\n\t]/.test(before) || endsSentence(before.trimEnd()) || /[-–—]\s*$/.test(before);
  return (
    isAfterSentence &&
    (end === text.length || /[.:\n]/.test(text.slice(end - 1, end + 1)) || /^\s+\P{Ll}/u.test(text.slice(end, end + 3)))
  );
};

const stageOdds = (text: string, { vocabulary }: Profile): number =>
  wordsIn(text).reduce((odds, word) => odds + vocabulary.wordOf(word).prior, 0);

export const learnSpeechHabits = async (speeches: Segment[], profile: Profile, walk: Walk): Promise<SpeechHabits> => {
  const counts = { italic: 0, apart: 0, bracketed: 0, spoken: 0, dashes: 0 };
  await walk(
    speeches.map(({ first }) => first),
    (_, index) => {
      const { pieces } = speeches[index];
      counts.dashes += OPENING_DASH.test(pieces.find(({ isDirection }) => !isDirection)?.text ?? '') ? 1 : 0;
      const marked = pieces.some(({ from: { shape } }) => shape.italic !== 'none' || shape.bracketed !== 'none')
        ? joinRows(pieces, profile.vocabulary)
        : undefined;
      for (const span of marked ? spansOf(marked) : []) {
        counts.bracketed += span.mark === BRACKETED ? 1 : 0;
        if (marked && span.mark === ITALIC) {
          const words = marked.text.slice(span.start, span.end);
          counts.italic++;
          counts.apart += standsApart(marked.text, span) ? 1 : 0;
          counts.spoken += /[?!]/.test(words) || stageOdds(words, profile) < -1 ? 1 : 0;
        }
      }
    },
  );
  return {
    hasItalicDirections:
      counts.apart >= counts.italic * 0.5 && counts.spoken <= counts.italic * 0.25 && counts.apart > counts.bracketed,
    hasOpeningDashes: counts.dashes > speeches.length * 0.6,
  };
};

export const directionText = ({ pieces }: Segment, { vocabulary }: Profile): string =>
  tidyText(unbracketed(joinRows(pieces, vocabulary).text));

/** A speech's text, with every direction inside it in brackets. `isGuessed`: italics had to be told from stress. */
export const speechText = (
  { pieces, label }: Segment,
  habits: SpeechHabits,
  profile: Profile,
): { text: string; isGuessed: boolean } => {
  const marked = joinRows(pieces, profile.vocabulary);
  const { text } = marked;
  let isGuessed = false;

  const isDirection = (span: Span): boolean => {
    const words = text.slice(span.start, span.end);
    const isApart = standsApart(text, span);
    const odds = stageOdds(words, profile);
    const isCue = span.start === 0 && label?.opening.cue === 'italic' && startsLower(words) && !/[?!]/.test(words);
    const isTrailing = /\t| {3}/.test(text.slice(Math.max(0, span.start - 3), span.start));
    const isWhole = span.start === 0 && span.end === text.length;
    const verdict = habits.hasItalicDirections
      ? !isWhole || odds >= 0
      : isCue || isTrailing || (isApart && odds >= 3 && !/[?!]/.test(words));
    isGuessed ||= verdict !== isApart;
    return verdict && hasLetter(words);
  };

  let result = '';
  let reached = 0;
  for (const span of spansOf(marked)) {
    if (span.mark === ITALIC && !isDirection(span)) {
      continue;
    }
    const words = text.slice(span.start, span.end);
    result +=
      text.slice(reached, span.start) +
      (span.mark === BRACKETED ? balanced(words.replace(SLASHED, '($1)')) : inBrackets(words.replace(/:$/, '')));
    reached = span.end;
    const isBeforeSeparator = span.start === 0 && label && !/[:：]/.test(label.opening.signs);
    const separator = isBeforeSeparator
      ? (label.opening.separator === 'dash' && !/[-–—]/.test(label.opening.signs)
          ? /^\s*[-–—]{1,2}/
          : CUE_SEPARATOR
        ).exec(text.slice(reached, reached + 8))
      : null;
    if (separator) {
      result += /[\n「]/.test(text.charAt(reached + separator[0].length)) ? '' : ' ';
      reached += separator[0].length;
    }
  }
  result += text.slice(reached);
  return {
    text: tidyText(habits.hasOpeningDashes ? result.replace(/^(\([^()]*\)\s*)?[-–—]{1,2} ?/, '$1') : result),
    isGuessed,
  };
};

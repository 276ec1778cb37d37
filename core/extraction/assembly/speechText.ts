import type { Walk } from '../chunks';
import type { Opening } from '../profile/openings';
import type { Vocabulary } from '../profile/words';
import { BRACKETED, ITALIC } from '../rows/row';
import { balanced, inBrackets } from './directionBrackets';
import { countItalics, isItalicDirection, marksDirections, spansOf, standsApart } from './italics';
import { joinRows, tidyText } from './joinRows';
import { type Segment, walkSegments } from './segments';

const SEPARATOR = /^\s*(?:[:：]|[.,;](?!\.)(?: ?[-–—]{1,2})?)/;
const DASH = /^\s*[-–—]{1,2}/;
const OPENING_DASH = /^(\([^()]*\)\s*)?[-–—]{1,2} ?/;

/** What the whole script shows about the inside of its speeches. */
export interface SpeechHabits {
  hasItalicDirections: boolean;
  /** A dash before the first word belongs to the label. */
  hasOpeningDashes: boolean;
}

export interface SpeechText {
  text: string;
  /** Some of its italics might as well be the other of direction and stress. */
  isGuessed: boolean;
}

export const learnSpeechHabits = async (
  segments: Segment[],
  vocabulary: Vocabulary,
  walk: Walk,
): Promise<SpeechHabits> => {
  const speeches = segments.filter(({ type }) => type === 'speech');
  const counts = { bracketed: 0, italic: 0, apart: 0, spoken: 0 };
  let dashes = 0;
  await walkSegments(speeches, walk, ({ pieces }) => {
    dashes += Number(DASH.test(pieces.find(({ isDirection }) => !isDirection)?.text ?? ''));
    if (pieces.some(({ from: { shape } }) => shape.italic !== 'none' || shape.bracketed !== 'none')) {
      countItalics(joinRows(pieces, vocabulary), counts, vocabulary);
    }
  });
  return { hasItalicDirections: marksDirections(counts), hasOpeningDashes: dashes > speeches.length * 0.6 };
};

/** In `ANNA (aside): Yes`, the colon comes after the cue but is still the label's. */
const separatorLength = ({ signs, separator }: Opening, afterCue: string): number => {
  if (/[:：]/.test(signs)) {
    return 0;
  }
  const isDashed = separator === 'dash' && !DASH.test(signs);
  return (isDashed ? DASH : SEPARATOR).exec(afterCue)?.[0].length ?? 0;
};

/** A speech's text, with every direction inside it in brackets. */
export const speechText = ({ pieces, label }: Segment, habits: SpeechHabits, vocabulary: Vocabulary): SpeechText => {
  const marked = joinRows(pieces, vocabulary);
  const { text } = marked;
  let [result, reached, isGuessed] = ['', 0, false];
  for (const span of spansOf(marked)) {
    const isDirection =
      span.mark !== ITALIC || isItalicDirection(text, span, label, habits.hasItalicDirections, vocabulary);
    isGuessed ||= span.mark === ITALIC && isDirection !== standsApart(text, span);
    if (isDirection) {
      const words = text.slice(span.start, span.end);
      const skipped =
        span.start === 0 && label ? separatorLength(label.opening, text.slice(span.end, span.end + 8)) : 0;
      result +=
        text.slice(reached, span.start) +
        (span.mark === BRACKETED ? balanced(words) : inBrackets(words.replace(/:$/, '')));
      result += skipped > 0 ? ' ' : '';
      reached = span.end + skipped;
    }
  }
  result += text.slice(reached);
  return { text: tidyText(habits.hasOpeningDashes ? result.replace(OPENING_DASH, '$1') : result), isGuessed };
};

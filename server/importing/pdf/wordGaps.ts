import { quantile, roundTo, Tally } from '../measures';
import { rightOf, SPACE, TAB, type Glyph } from './glyph';
import type { Phrase } from './phrases';

const MIN_LETTER_SPACING_EMS = 0.05;
const MAX_LETTER_SPACING_EMS = 0.45;
const MIN_SPACE_EMS = 0.14;
const MIN_CJK_SPACE_EMS = 0.45;
const MIN_TAB_EMS = 1.25;
/** A tab must also dwarf the line's own word gaps, which justifying can stretch a long way. */
const MIN_TAB_TO_SPACE = 1.8;
const MAX_USUAL_GAP_EMS = 2;

/** A stray few space glyphs don't count. */
const MIN_SPACE_GLYPH_SHARE = 0.08;
const MIN_TAB_STOP_GAP_EMS = 0.01;
const MIN_TAB_STOP_USES = 2;

/** How a page sets its words apart. */
export interface Spacing {
  /** Its spaces are glyphs, and not mere gaps. */
  printsSpaces: boolean;
  /** Where text starts, or goes on after a wide gap, again and again. */
  tabStops: Set<number>;
}

/** A glyph with the gap before it. */
interface Step {
  glyph: Glyph;
  ems: number;
  hasSpaceGlyph: boolean;
  isWordGap: boolean;
}

const toStop = (x: number): number => roundTo(x, 10);

export const spacingOf = (glyphs: Glyph[], phrases: Phrase[]): Spacing => {
  const printsSpaces = glyphs.filter((glyph) => glyph.kind === 'space').length > MIN_SPACE_GLYPH_SHARE * glyphs.length;
  const stops = new Tally<number>();
  // Where any gap is a space, some word would start at a hanging indent by chance.
  for (const phrase of phrases.filter(({ y }, i) => printsSpaces || y === phrases[i - 1]?.y)) {
    stops.add(toStop(phrase.start));
  }
  return {
    printsSpaces,
    tabStops: new Set([...stops.weights].filter(([, uses]) => uses >= MIN_TAB_STOP_USES).map(([x]) => x)),
  };
};

const byPlace = (one: Glyph, other: Glyph): number => one.x - other.x;

/** Some producers embolden by printing a letter twice, a hair apart. */
const isOverprint = (last: Glyph, glyph: Glyph): boolean =>
  glyph.x - last.x < 0.3 * Math.min(glyph.width, glyph.size / 2) &&
  Math.abs(glyph.y - last.y) < 0.2 * glyph.size &&
  last.text === glyph.text;

const measureSteps = (glyphs: Glyph[]): Step[] => {
  const steps: Step[] = [];
  let last: Glyph | undefined;
  let hasSpaceGlyph = false;
  let edge = -Infinity;
  const isSorted = glyphs.every((glyph, i) => i === 0 || glyphs[i - 1].x <= glyph.x);
  for (const glyph of isSorted ? glyphs : [...glyphs].sort(byPlace)) {
    if (glyph.kind === 'space') {
      hasSpaceGlyph = last !== undefined;
    } else if (last && isOverprint(last, glyph)) {
      last.isBold = true;
    } else if (glyph.width > 0 || glyph.text !== '-') {
      const ems = last ? (glyph.x - edge) / Math.max(glyph.size, last.size) : 0;
      const minEms = glyph.kind === 'cjk' || last?.kind === 'cjk' ? MIN_CJK_SPACE_EMS : MIN_SPACE_EMS;
      steps.push({ glyph, ems, hasSpaceGlyph, isWordGap: hasSpaceGlyph || ems > minEms });
      last = glyph;
      edge = Math.max(edge, rightOf(glyph));
      hasSpaceGlyph = false;
    }
  }
  return steps;
};

const partsSingleLetters = (steps: Step[], i: number): boolean =>
  i < steps.length &&
  !steps[i].hasSpaceGlyph &&
  steps[i].ems > MIN_LETTER_SPACING_EMS &&
  steps[i].ems < MAX_LETTER_SPACING_EMS &&
  steps[i].glyph.text.length === 1 &&
  steps[i - 1].glyph.text.length === 1;

const isWordEdge = (step: Step | undefined, outer: Step | undefined): boolean =>
  !step || !outer || outer.glyph.kind === 'other' || step.hasSpaceGlyph || step.ems > MIN_LETTER_SPACING_EMS;

/** Closes up a  s p a c e d  word: a run of small gaps between single letters, from one word edge to the next. */
const closeLetterSpacing = (steps: Step[], minRun: number): void => {
  for (let first = 1, end = 1; first < steps.length; first = end + 1) {
    end = first;
    while (partsSingleLetters(steps, end)) {
      end += 1;
    }
    if (end - first >= minRun && isWordEdge(steps[first - 1], steps[first - 2]) && isWordEdge(steps[end], steps[end])) {
      for (const step of steps.slice(first, end)) {
        step.isWordGap = false;
      }
    }
  }
};

const isWide = ({ glyph, ems, hasSpaceGlyph }: Step, printsSpaces: boolean): boolean =>
  ems > (printsSpaces && !hasSpaceGlyph && glyph.kind !== 'cjk' ? MAX_LETTER_SPACING_EMS : MIN_TAB_EMS);

const usualGapOf = (steps: Step[]): number => {
  const gaps = steps.filter((step) => step.isWordGap).map((step) => step.ems);
  return gaps.length > 1 ? Math.min(quantile(gaps, 0.3), MAX_USUAL_GAP_EMS) : 0;
};

/** A long name may leave next to no gap before its speech, which starts at a tab stop, or with a capital of its own. */
const endsTightLabel = (
  { glyph, ems, hasSpaceGlyph }: Step,
  last: Glyph | undefined,
  { tabStops }: Spacing,
): boolean => {
  if (hasSpaceGlyph || ems < (glyph.kind === 'other' ? MIN_SPACE_EMS : MIN_TAB_STOP_GAP_EMS)) {
    return false;
  }
  const isGlued = ems < MIN_SPACE_EMS && /\p{Lu}{2}$/u.test(last?.text ?? '') && /^\p{Lu}\p{Ll}/u.test(glyph.text);
  return isGlued || tabStops.has(toStop(glyph.x));
};

/** A line's glyphs from left to right, with one space or tab in each gap between words. */
export const spaceOut = (glyphs: Glyph[], spacing: Spacing): Glyph[] => {
  const steps = measureSteps(glyphs);
  closeLetterSpacing(steps, spacing.printsSpaces ? 1 : 3);
  const spaced: Glyph[] = [];
  let usualGap: number | undefined;
  for (const step of steps) {
    const isWideGap = step.isWordGap && isWide(step, spacing.printsSpaces);
    if (
      endsTightLabel(step, spaced.at(-1), spacing) ||
      (isWideGap && step.ems > MIN_TAB_TO_SPACE * (usualGap ??= usualGapOf(steps)))
    ) {
      spaced.push(TAB);
    } else if (step.isWordGap) {
      spaced.push(SPACE);
    }
    spaced.push(step.glyph);
  }
  return spaced;
};

import { RIGHT_TO_LEFT_LETTER } from '../text/textDirection';

export interface DirectionRun {
  text: string;
  isRightToLeft: boolean;
}

/** From one such letter to the last that follows it with nothing but spaces and signs between. */
const stretchOf = (letter: string): RegExp => new RegExp(`(${letter}(?:\\P{L}*${letter})*\\p{M}*)`, 'u');

const RIGHT_TO_LEFT_STRETCH = stretchOf(RIGHT_TO_LEFT_LETTER.source);
const LEFT_TO_RIGHT_STRETCH = stretchOf(`(?!${RIGHT_TO_LEFT_LETTER.source})\\p{L}`);

/** Word takes a run's direction from its mark and not from its letters, so words that go the other way need their own. */
export const directionRuns = (text: string, isRightToLeft: boolean): DirectionRun[] =>
  text
    .split(isRightToLeft ? LEFT_TO_RIGHT_STRETCH : RIGHT_TO_LEFT_STRETCH)
    .map((piece, index) => ({ text: piece, isRightToLeft: index % 2 === 0 ? isRightToLeft : !isRightToLeft }))
    .filter((run) => run.text !== '');

import { addTo } from '../counting';
import type { Candidate, ProfiledRow } from './profile';

const MIN_BELIEF = 0.03;
const MIN_SHARE = 0.1;

const lookOf = ({ opening, emphasis, isAlone }: Candidate): string =>
  `${opening.letterCase === 'capitals'} ${emphasis} ${isAlone} ${isAlone && opening.separator !== 'colon' ? '' : opening.separator}`;

/** `Juliet, the county stays.` is said to Juliet. It is a label with a cue only where plain labels look just so. */
export const dropVocatives = (rows: ProfiledRow[]): void => {
  const [cued, plain]: Candidate[][] = [[], []];
  for (const { candidates } of rows) {
    for (const candidate of candidates) {
      if (candidate.belief > MIN_BELIEF) {
        (candidate.opening.cueText ? cued : plain).push(candidate);
      }
    }
  }
  if (cued.length === 0) {
    return;
  }
  const looks = new Map<string, number>();
  plain.forEach((candidate) => addTo(looks, lookOf(candidate), candidate.belief));
  const total = plain.reduce((sum, { belief }) => sum + belief, 0);
  cued
    .filter((candidate) => (looks.get(lookOf(candidate)) ?? 0) < total * MIN_SHARE)
    .forEach((candidate) => (candidate.belief = 0));
};

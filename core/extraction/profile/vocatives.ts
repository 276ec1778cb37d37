import { addTo } from '../counting';
import type { Candidate, ProfiledRow } from './profile';

const MIN_SHARE = 0.1;

const lookOf = ({ opening, emphasis, isAlone }: Candidate): string =>
  `${opening.letterCase === 'capitals'} ${emphasis} ${isAlone} ${isAlone && opening.separator !== 'colon' ? '' : opening.separator}`;

/** `Juliet, the county stays.` is said to Juliet. It is a label with a cue only where plain labels look just so. */
export const dropVocatives = (rows: ProfiledRow[]): void => {
  const likely = rows.flatMap(({ candidates }) => candidates).filter(({ belief }) => belief > 0.03);
  const cued = likely.filter(({ opening }) => opening.cueText !== '');
  const plain = cued.length > 0 ? likely.filter(({ opening }) => opening.cueText === '') : [];
  const looks = new Map<string, number>();
  plain.forEach((candidate) => addTo(looks, lookOf(candidate), candidate.belief));
  const total = plain.reduce((sum, { belief }) => sum + belief, 0);
  cued
    .filter((candidate) => (looks.get(lookOf(candidate)) ?? 0) < total * MIN_SHARE)
    .forEach((candidate) => (candidate.belief = 0));
};

import { startsLower, startsUpper } from '../letters';
import { isConjunction } from '../profile/keywords';
import { type Candidate, type Profile } from '../profile/profile';
import { type Vocabulary, wordsIn } from '../profile/words';

const STAGE_ODDS = 2;

/** The name and the cue in a rare label such as `Anna sings`, where `Anna` speaks more often alone. */
const splitCue = (
  label: Candidate,
  beliefs: Map<string, number>,
  { keyOf, wordOf }: Vocabulary,
): [string, string] | undefined => {
  const { name } = label.opening;
  for (const { index, 0: space } of name.matchAll(/,? /g)) {
    const [head, cue] = [name.slice(0, index), name.slice(index + space.length)];
    const words = wordsIn(cue);
    const isKnown = (beliefs.get(keyOf(head)) ?? 0) > label.sameName.belief;
    const isOthersName =
      words.length === 0 || words.some((word) => startsUpper(word) || isConjunction(word) || beliefs.has(keyOf(word)));
    const isProperName = wordsIn(head).every((word) => wordOf(word).lowerCount === 0);
    const isCue =
      space !== ' ' || words.some((word) => wordOf(word).prior >= STAGE_ODDS) || (startsLower(cue) && isProperName);
    if (isKnown && isCue && !isOthersName && !/\d/.test(cue)) {
      return [head, cue];
    }
  }
  return undefined;
};

/** Moves such a cue out of the name, so that it makes no new character. */
export const trimCues = ({ rows, vocabulary }: Profile): void => {
  const labels = rows.flatMap((row) => row.label ?? []);
  const beliefs = new Map(
    labels.filter(({ belief }) => belief > 0.5).map(({ key, sameName }) => [key, sameName.belief]),
  );
  for (const label of labels.filter(({ opening }) => opening.name.includes(' ') && !opening.cueText)) {
    const split = splitCue(label, beliefs, vocabulary);
    if (split) {
      label.opening = { ...label.opening, name: split[0], cueText: split[1] };
      label.key = vocabulary.keyOf(split[0]);
    }
  }
};

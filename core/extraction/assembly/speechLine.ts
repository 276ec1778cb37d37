import { jointParts } from '../cast/likeness';
import type { Parts } from '../cast/parts';
import type { Casting } from '../cast/typedCast';
import { nameKey } from '../names';
import { wordsIn } from '../profile/words';
import type { ExtractedLine } from '../result';
import type { Segment } from './segments';

/** The least doubt of a line whose speaker the script does not plainly give. */
const DOUBTS = { unassigned: 1, guessedName: 0.8, unlabelled: 0.7 };

const MAX_NAME_WORDS = 3;

/** The first character named just above a speech that has no label, as classical editions print a monologue. */
const namedAbove = (above: Segment[], speakerOf: Map<string, string>): string[] => {
  const words = above.flatMap(({ type, first }) => (type === 'speech' ? [] : wordsIn(first.text.slice(0, 200))));
  const keys = words.flatMap((_, start) =>
    Array.from({ length: MAX_NAME_WORDS }, (__, less) =>
      nameKey(words.slice(start, start + MAX_NAME_WORDS - less).join('')),
    ),
  );
  return keys.flatMap((key) => speakerOf.get(key) ?? []).slice(0, 1);
};

/** Typed names show a label to be joint even where they never speak alone. */
const keysIn = (label: string, parts: Parts, speakerOf: Map<string, string>): string[] =>
  parts.namesIn(label).flatMap((name) => {
    const [key, pieces] = [nameKey(name), jointParts(name).map(nameKey)];
    return !speakerOf.has(key) && pieces.every((piece) => speakerOf.has(piece)) ? pieces : [key];
  });

/** `above` is the segments just before this one. */
export const speechLine = (
  segment: Segment,
  { text, doubt }: Pick<ExtractedLine, 'text' | 'doubt'>,
  above: Segment[],
  parts: Parts,
  { speakerOf, guessed }: Casting,
): ExtractedLine => {
  if (!segment.label) {
    const speakers = namedAbove(above, speakerOf);
    return {
      speakers,
      text,
      isDirection: false,
      doubt: Math.max(doubt, speakers.length > 0 ? DOUBTS.unlabelled : DOUBTS.unassigned),
    };
  }
  const { key, opening } = segment.label;
  const keys = speakerOf.has(key) ? [key] : keysIn(opening.name, parts, speakerOf);
  const named = keys.flatMap((own) => speakerOf.get(own) ?? []);
  const least = Math.max(
    named.length < keys.length ? DOUBTS.unassigned : 0,
    keys.some((own) => guessed.has(own)) ? DOUBTS.guessedName : 0,
  );
  const line = { speakers: [...new Set(named)], text, isDirection: false, doubt: Math.max(doubt, least) };
  return named.length > 0 ? line : { ...line, label: opening.name };
};

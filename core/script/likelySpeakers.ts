import type { SpeakerChoice } from './characterEdits';
import { distinct, positionOf } from './lists';
import type { Character, Script } from './script';
import { characterById, cueBefore, lineById } from './selectors';

const NEARBY_LINES = 40;

/** Those who speak nearest to a line, filled up from the cast, in the cast's order. */
export const likelySpeakers = (script: Script, nearLineId: string | null, limit: number): Character[] => {
  const position = positionOf(script.lines, nearLineId ?? '');
  const nearby = Array.from({ length: NEARBY_LINES }, (_, distance) => [position - distance, position + distance])
    .flat()
    .flatMap((index) => script.lines[index]?.characterIds ?? []);
  const ids = distinct([...nearby, ...script.characters.map((character) => character.id)]).slice(0, limit);
  return ids.flatMap((id) => characterById(script, id) ?? []).sort((one, other) => one.order - other.order);
};

/** In a dialogue the next line goes back to whoever spoke before the last speaker; until two have spoken, to someone new. */
export const likelyNextSpeaker = (script: Script, afterLineId: string | null): SpeakerChoice => {
  const previous = lineById(script, afterLineId ?? '');
  const last = previous?.isDirection ? cueBefore(script, previous) : previous;
  const characterIds = (last && cueBefore(script, last))?.characterIds ?? [];
  const isSomeoneNew = characterIds.length === 0 && script.characters.length < 2;
  return { isDirection: false, characterIds, newName: isSomeoneNew ? '' : undefined };
};

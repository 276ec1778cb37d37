import { Problem } from '../contract/problems';
import { MAX_CAST } from '../plans/limits';
import { assemble } from './assembly/assemble';
import { matchCast, namesByKey } from './cast/typedCast';
import { createWalk, type ExtractionOptions } from './chunks';
import { languageOf } from './language';
import { type Reading, readScript, readWithNames } from './readScript';
import type { CastMember, ExtractionResult } from './result';
import type { Source } from './source';

/** The keys of the members to whom no label has gone. */
const silentKeys = ({ characters, parts, profile }: Reading, cast: CastMember[]): Set<string> => {
  const { speakerOf } = matchCast(characters, profile.vocabulary, cast);
  const speaking = new Set([...parts.byKey.keys()].map((key) => speakerOf.get(key)));
  return new Set([...namesByKey(cast)].flatMap(([key, name]) => (speaking.has(name) ? [] : [key])));
};

/** Turns a script into scenes and lines. Without a cast, it uses the one that `surveyScript` suggests. */
export const extractScript = async (
  source: Source,
  cast: CastMember[] | undefined,
  options: ExtractionOptions = {},
): Promise<ExtractionResult> => {
  if (cast && cast.length > MAX_CAST) {
    throw new Problem('cast_too_large');
  }
  const walk = createWalk(options);
  const unaided = await readScript(source, walk);
  const reading = cast ? await readWithNames(unaided, silentKeys(unaided, cast), walk) : unaided;
  if (reading.characters.length === 0) {
    throw new Problem('no_speakers');
  }
  const characters = (cast ?? reading.characters).map(({ name, aliases }) => ({ name, aliases }));
  const script = await assemble(reading, matchCast(reading.characters, reading.profile.vocabulary, characters), walk);
  options.onProgress?.(1);
  return { language: languageOf(reading.segments), characters, ...script };
};

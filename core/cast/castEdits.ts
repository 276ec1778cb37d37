import { Problem } from '../contract/problems';
import { nameKey } from '../extraction/names';
import type { CastMember, SuggestedCastMember } from '../extraction/result';
import { MAX_CAST, MAX_NAME_CHARS } from '../plans/limits';

type Cast = SuggestedCastMember[];

/** Names as people list them: parted by commas, semicolons or rows, in any writing system. */
export const splitNames = (typed: string): string[] =>
  typed
    .split(/[,;\n،؛、，；]/)
    .map((name) => name.trim().slice(0, MAX_NAME_CHARS))
    .filter(Boolean);

const keysOf = ({ name, aliases }: CastMember): string[] => [name, ...aliases].map(nameKey);

const withAliases = (member: SuggestedCastMember, aliases: string[]): SuggestedCastMember => {
  const byKey = new Map(aliases.map((alias) => [nameKey(alias), alias]));
  byKey.delete(nameKey(member.name));
  return { ...member, aliases: [...byKey.values()] };
};

/** A name that the cast already has, as a name or an alias, is not added again. */
export const addNames = (cast: Cast, names: string[]): Cast => {
  const known = new Set(cast.flatMap(keysOf));
  const grown = [...cast];
  for (const name of names) {
    if (!known.has(nameKey(name))) {
      known.add(nameKey(name));
      grown.push({ name, aliases: [], lineCount: 0 });
    }
  }
  if (grown.length > MAX_CAST) {
    throw new Problem('cast_too_large');
  }
  return grown;
};

export const removeMember = (cast: Cast, name: string): Cast => cast.filter((member) => member.name !== name);

/**
 * A printed name that is changed stays on as an alias, or its lines would lose their speaker.
 * Whoever goes by one of the new names is merged in, and whoever had it as an alias gives it up.
 */
export const changeMember = (cast: Cast, name: string, changed: CastMember): Cast => {
  const keys = new Set(keysOf(changed));
  const merged = cast.filter((member) => member.name === name || keys.has(nameKey(member.name)));
  const lineCount = merged.reduce((sum, member) => sum + member.lineCount, 0);
  const inherited = merged.flatMap((member) => [
    ...(member.lineCount > 0 ? [member.name] : []),
    ...(member.name === name ? [] : member.aliases),
  ]);
  return cast.flatMap((member) => {
    if (member.name === name) {
      return withAliases({ ...changed, lineCount }, [...changed.aliases, ...inherited]);
    }
    return merged.includes(member)
      ? []
      : { ...member, aliases: member.aliases.filter((alias) => !keys.has(nameKey(alias))) };
  });
};

export const mergeMember = (cast: Cast, name: string, into: CastMember): Cast =>
  changeMember(cast, into.name, { name: into.name, aliases: [...into.aliases, name] });

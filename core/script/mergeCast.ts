import { withAliases } from './characterEdits';
import type { Conflict } from './conflicts';
import { changed, distinct } from './lists';
import { isClash, isRemoved, mergeFields, mergeMembers, versionsOf, type Sides } from './mergeItems';
import { byOrder, withOrders } from './order';
import type { Character } from './script';

/** `speakingIds` are the characters that the merged lines name: one of those stays even if a side deleted it. */
export const mergeCast = (
  lists: Sides<Character[]>,
  speakingIds: Set<string>,
): { characters: Character[]; conflicts: Conflict[] } => {
  const ids = distinct([...lists.theirs, ...lists.mine, ...lists.base].map((character) => character.id));
  const kept = new Set(ids.filter((id) => !isRemoved(versionsOf(lists, id))));
  const absorbed = new Set<string>();
  const formerIds = new Map<string, string[]>();

  // One side may have merged A into B while the other merged B into C, or even into A.
  const absorb = (id: string): string[] => {
    return mergeMembers(versionsOf(lists, id), (character) => character.formerIds).flatMap((formerId) => {
      if (kept.has(formerId) || absorbed.has(formerId)) {
        return [];
      }
      absorbed.add(formerId);
      return [formerId, ...absorb(formerId)];
    });
  };
  kept.forEach((id) => formerIds.set(id, absorb(id)));
  for (const id of ids) {
    if (speakingIds.has(id) && !kept.has(id) && !absorbed.has(id)) {
      kept.add(id);
      formerIds.set(id, absorb(id));
    }
  }

  const conflicts: Conflict[] = [];
  const characters = ids
    .filter((id) => kept.has(id))
    .map((id) => {
      const versions = versionsOf(lists, id);
      const { mine, theirs } = versions;
      if (mine && theirs && isClash(versions, (one, other) => one.name === other.name)) {
        conflicts.push({ kind: 'character', id, mine: mine.name, theirs: theirs.name });
      }
      const aliases = mergeMembers(versions, (character) => character.aliases);
      const character = withAliases(changed(mergeFields(versions), { aliases }), []);
      return changed(character, { formerIds: formerIds.get(id) });
    });
  return { characters: withOrders(characters.sort(byOrder)), conflicts };
};

import { differingMiddles, isSame, itemById, positionOf, type Identified } from './lists';
import { byOrder } from './order';
import type { Line, Script, ScriptPatch } from './script';

interface Changes<Item> {
  put: Item[];
  remove: string[];
}

export const EMPTY_SCRIPT: Script = { characters: [], scenes: [], lines: [], passages: [] };

const changesBetween = <Item extends Identified>(before: Item[], after: Item[]): Changes<Item> => {
  const [old, fresh] = differingMiddles(before, after);
  return {
    put: fresh.filter((item) => !isSame(item, itemById(old, item.id))),
    remove: old.filter((item) => positionOf(fresh, item.id) < 0).map((item) => item.id),
  };
};

export const patchBetween = (before: Script, after: Script): ScriptPatch => ({
  characters: changesBetween(before.characters, after.characters),
  scenes: changesBetween(before.scenes, after.scenes),
  lines: changesBetween(before.lines, after.lines),
  passages: changesBetween(before.passages, after.passages),
});

const isEmpty = ({ put, remove }: Changes<unknown>): boolean => put.length === 0 && remove.length === 0;

export const isEmptyPatch = (patch: ScriptPatch): boolean => Object.values(patch).every(isEmpty);

const applyChanges = <Item extends Identified>(items: Item[], changes: Changes<Item>): Item[] => {
  if (isEmpty(changes)) {
    return items;
  }
  const removed = new Set(changes.remove);
  const unused = new Map(changes.put.map((item) => [item.id, item]));
  const kept = items
    .filter((item) => !removed.has(item.id))
    .map((item) => {
      const next = unused.get(item.id);
      return next && unused.delete(item.id) && !isSame(item, next) ? next : item;
    });
  return kept.concat([...unused.values()]);
};

const sorted = <Item>(items: Item[], compare: (one: Item, other: Item) => number): Item[] =>
  items.every((item, position) => position === 0 || compare(items[position - 1], item) < 0)
    ? items
    : [...items].sort(compare);

/** Whatever the patch leaves as it was keeps its identity, whole lists included. */
export const applyPatch = (script: Script, patch: ScriptPatch): Script => {
  if (isEmptyPatch(patch)) {
    return script;
  }
  const scenes = sorted(applyChanges(script.scenes, patch.scenes), byOrder);
  const byPlayingOrder = (one: Line, other: Line): number =>
    (one.sceneId !== other.sceneId && positionOf(scenes, one.sceneId) - positionOf(scenes, other.sceneId)) ||
    byOrder(one, other);
  return {
    characters: sorted(applyChanges(script.characters, patch.characters), byOrder),
    scenes,
    lines: sorted(applyChanges(script.lines, patch.lines), byPlayingOrder),
    passages: sorted(applyChanges(script.passages, patch.passages), byOrder),
  };
};

import { groupBy, type Identified } from './lists';
import { longestRisingRun } from './risingRun';
import type { Line, Scene, Script } from './script';

export interface Ordered extends Identified {
  order: number;
}

export const ORDER_STEP = 65_536;
/** The order of an item that `withOrders` has yet to place. */
export const UNPLACED = NaN;
/** Where a gap has run out, neighbours are renumbered until there is this much room between them again. */
const RENUMBERED_STEP = 64;

export const byOrder = (one: Ordered, other: Ordered): number =>
  one.order - other.order || (one.id < other.id ? -1 : 1);

const isRising = (items: Ordered[]): boolean =>
  items.every((item, position) => item.order > (items[position - 1]?.order ?? -Infinity));

/** Gives the items rising orders in the sequence given, and rewrites as few of them as it can. */
export const withOrders = <Item extends Ordered>(items: Item[]): Item[] => {
  if (isRising(items)) {
    return items;
  }
  const inPlace = new Set(longestRisingRun(items, (item) => item.order));
  const placed: Item[] = [];
  let waiting: Item[] = [];
  let leastStep = 1;

  const placeWaiting = (after: number, step: number): void => {
    waiting.forEach((item, position) => placed.push({ ...item, order: after + step * (position + 1) }));
    waiting = [];
    leastStep = 1;
  };

  for (const item of items) {
    if (!inPlace.has(item)) {
      waiting.push(item);
      continue;
    }
    const after = placed.at(-1)?.order ?? item.order - ORDER_STEP * (waiting.length + 1);
    const step = Math.floor((item.order - after) / (waiting.length + 1));
    if (step < leastStep) {
      waiting.push(item);
      leastStep = RENUMBERED_STEP;
    } else {
      placeWaiting(after, step);
      placed.push(item);
    }
  }
  placeWaiting(placed.at(-1)?.order ?? 0, ORDER_STEP);
  return placed;
};

/** Every edit of the running order ends here: each scene gets its lines, in the sequence given. */
export const arranged = (script: Script, lines: Line[], scenes: Scene[] = script.scenes): Script => {
  const byScene = groupBy(lines, (line) => line.sceneId);
  return {
    ...script,
    scenes: withOrders(scenes),
    lines: scenes.flatMap((scene) => withOrders(byScene.get(scene.id) ?? [])),
  };
};

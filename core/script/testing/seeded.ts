export interface Dice {
  /** A whole number from 0 up to, and without, `bound`. */
  below: (bound: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
  newId: () => string;
}

/** The same seed gives the same throws and ids. */
export const diceOf = (seed: number, idPrefix = 'id'): Dice => {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  let ids = 0;
  const below = (bound: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return Math.floor(((state >>> 0) / 2 ** 32) * bound);
  };
  return { below, pick: (items) => items[below(items.length)], newId: () => `${idPrefix}${(ids += 1)}` };
};

export interface Identified {
  id: string;
}

/** Scripts are immutable, so whatever is derived from one holds for as long as it lives. */
export const memoised = <Key extends object, Value>(derive: (key: Key) => Value): ((key: Key) => Value) => {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    if (!known.has(key)) {
      known.set(key, derive(key));
    }
    return known.get(key) as Value;
  };
};

const positions = memoised((items: readonly Identified[]) => {
  const found = new Map<string, number>();
  items.forEach((item, position) => found.set(item.id, position));
  return found;
});

/** -1 where the list has no such item. */
export const positionOf = (items: readonly Identified[], id: string): number => positions(items).get(id) ?? -1;

export const itemById = <Item extends Identified>(items: readonly Item[], id: string): Item | undefined =>
  items[positionOf(items, id)];

export const groupBy = <Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

export const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

export const inserted = <Item>(items: Item[], position: number, added: Item[]): Item[] =>
  items.slice(0, position).concat(added, items.slice(position));

export const updated = <Item extends Identified>(items: Item[], id: string, change: (item: Item) => Item): Item[] =>
  items.map((item) => (item.id === id ? change(item) : item));

/** Two versions of a list without their identical ends. An edit leaves little else, which spares looking up the rest. */
export const differingMiddles = <Item>(before: Item[], after: Item[]): [Item[], Item[]] => {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) {
    head += 1;
  }
  let tail = 0;
  while (head + tail < shorter && before[before.length - 1 - tail] === after[after.length - 1 - tail]) {
    tail += 1;
  }
  return [before.slice(head, before.length - tail), after.slice(head, after.length - tail)];
};

/** Equality as JSON would have it: the order of keys and undefined fields make no difference. */
export const isSame = (one: unknown, other: unknown): boolean => {
  if (one === other) {
    return true;
  }
  if (typeof one !== 'object' || typeof other !== 'object' || !one || !other) {
    return false;
  }
  const [ours, theirs] = [one, other] as Record<string, unknown>[];
  return (
    Object.keys(ours).every((key) => isSame(ours[key], theirs[key])) &&
    Object.keys(theirs).every((key) => key in ours || theirs[key] === undefined)
  );
};

/** The item itself where the changes make no difference, as screens and patches compare by identity first. */
export const changed = <Item extends object>(item: Item, changes: Partial<Item>): Item => {
  const keys = Object.keys(changes) as (keyof Item)[];
  return keys.every((key) => isSame(item[key], changes[key])) ? item : { ...item, ...changes };
};

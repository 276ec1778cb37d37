import { changed, distinct, isSame, itemById, type Identified } from './lists';

export interface Sides<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

export type Versions<Item> = Partial<Sides<Item>>;

export const mapSides = <Value, Result>(sides: Sides<Value>, map: (value: Value) => Result): Sides<Result> => ({
  base: map(sides.base),
  mine: map(sides.mine),
  theirs: map(sides.theirs),
});

export const versionsOf = <Item extends Identified>(lists: Sides<Item[]>, id: string): Versions<Item> =>
  mapSides(lists, (items) => itemById(items, id));

export const isRemoved = ({ base, mine, theirs }: Versions<unknown>): boolean => Boolean(base && !(mine && theirs));

/** Each field from the side that changed it, and from theirs where both did. At least one version must exist. */
export const mergeFields = <Item extends object>({ base, mine, theirs }: Versions<Item>): Item => {
  if (!base || !mine || !theirs || mine === base) {
    return (theirs ?? mine ?? base) as Item;
  }
  const keys = distinct([...Object.keys(base), ...Object.keys(mine)]) as (keyof Item)[];
  const mineToSet = keys.filter((key) => isSame(base[key], theirs[key]));
  return changed(theirs, Object.fromEntries(mineToSet.map((key) => [key, mine[key]])) as Partial<Item>);
};

/** A list inside an item: what either side added, less what either took out. */
export const mergeMembers = <Item>(
  { base, mine, theirs }: Versions<Item>,
  membersOf: (item: Item) => string[],
): string[] => {
  const sides = [theirs, mine].flatMap((item) => (item ? [membersOf(item)] : []));
  const isOld = (member: string): boolean => base !== undefined && membersOf(base).includes(member);
  return distinct(sides.flat()).filter((member) => !isOld(member) || sides.every((side) => side.includes(member)));
};

/** Both sides changed the same thing, each in its own way. */
export const isClash = <Item>(
  { base, mine, theirs }: Versions<Item>,
  isAlike: (one: Item, other: Item) => boolean,
): boolean => {
  if (!mine || !theirs || isAlike(mine, theirs)) {
    return false;
  }
  return !base || (!isAlike(base, mine) && !isAlike(base, theirs));
};

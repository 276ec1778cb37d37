import { addTo, commonest, memoize } from '../counting';
import { nameKey } from '../names';
import { jointParts, nameWords } from './likeness';

const OFTEN = 4;

/** One printed label, in the order of the script. */
export interface LabelUse {
  name: string;
  /** A full stop follows the name, so it may be cut short. */
  hasStop: boolean;
  /** Nothing stands between this speech and the one before. */
  isReply: boolean;
}

/** All the labels that fold to one key. */
export interface Part {
  key: string;
  /** The commonest spelling, and the keys of its words. */
  name: string;
  words: string[];
  spellings: Map<string, number>;
  count: number;
  stops: number;
  /** Its first use, counted in speeches. */
  first: number;
  /** How often it answers, or is answered by, each other key. */
  exchanges: Map<string, number>;
}

export interface Parts {
  byKey: Map<string, Part>;
  /** The names in a label: several for a joint one. */
  namesIn(label: string): string[];
}

/** A label is joint when its pieces speak alone elsewhere, since `Bread and Butter` may be one character. */
const splitLabel = (label: string, isKnown: (name: string) => boolean, count: number): string[] => {
  const pieces = jointParts(label);
  const surname = pieces[pieces.length - 1].replace(/^.*\s/, '');
  // `Mr and Mrs Hill`
  const names = pieces.map((piece) =>
    !isKnown(piece) && isKnown(`${piece} ${surname}`) ? `${piece} ${surname}` : piece,
  );
  const known = names.filter(isKnown).length;
  const isList = /[,、，/-]/.test(label) || !label.includes(' ');
  return names.length > 1 && (known >= (isList ? 2 : 1) || (/[&+]/.test(label) && count < 4)) ? names : [label];
};

/** `MACBETH LENNOX`, once, where both often speak alone. */
const splitPair = (label: string, countOf: (name: string) => number): string[] | undefined => {
  const names = label.split(' ');
  return names.length === 2 &&
    countOf(label) <= 2 &&
    names.every((name) => /^[\p{L}\p{M}]+$/u.test(name) && countOf(name) >= OFTEN)
    ? names
    : undefined;
};

export const gatherParts = (uses: LabelUse[]): Parts => {
  const keyOf = memoize(nameKey);
  const counts = new Map<string, number>();
  uses.forEach(({ name }) => addTo(counts, keyOf(name)));
  const countOf = (name: string): number => counts.get(keyOf(name)) ?? 0;
  const namesIn = memoize(
    (label: string) =>
      splitPair(label, countOf) ?? splitLabel(label, (name) => counts.has(keyOf(name)), countOf(label)),
  );

  const byKey = new Map<string, Part>();
  let before: Part[] = [];
  uses.forEach(({ name: label, hasStop, isReply }, first) => {
    const parts = namesIn(label).map((name) => {
      const key = keyOf(name);
      const part = byKey.get(key) ?? {
        key,
        name,
        words: [],
        spellings: new Map(),
        count: 0,
        stops: 0,
        first,
        exchanges: new Map(),
      };
      byKey.set(key, part);
      addTo(part.spellings, name);
      part.count++;
      part.stops += hasStop ? 1 : 0;
      return part;
    });
    const [one, other] = parts.length > 1 ? parts : isReply && before.length === 1 ? [parts[0], before[0]] : [];
    if (one && one !== other) {
      addTo(one.exchanges, other.key);
      addTo(other.exchanges, one.key);
    }
    before = parts;
  });
  byKey.forEach((part) => {
    part.name = commonest(part.spellings) ?? part.name;
    part.words = nameWords(part.name);
  });
  return { byKey, namesIn };
};

export const usesOf = (parts: Part[]): number => parts.reduce((sum, part) => sum + part.count, 0);

export const exchangesOf = (some: Part[], others: Part[]): number =>
  some
    .flatMap((one) => others.map((other) => one.exchanges.get(other.key) ?? 0))
    .reduce((sum, count) => sum + count, 0);

/** People who answer each other are not one person, though an edition may now and then repeat a label. */
export const converse = (some: Part[], others: Part[]): boolean =>
  exchangesOf(some, others) > Math.min(usesOf(some), usesOf(others)) * 0.08;

import { readParagraphFormat, readRunFormat, type ParagraphFormat, type RunFormat } from './formats';
import { toNumeral } from './numerals';
import { childOf, childrenOf, valueOf, type XmlElement } from './xml';

/** What Word prints before a paragraph of a list. Scripts use it for "Scene 3", and even for speakers' names. */
interface ListMarker {
  text: string;
  run: RunFormat;
  paragraph: ParagraphFormat;
}

/** Counts the paragraph, so call it once for each, in order. */
export type NextMarker = (format: ParagraphFormat, styleId: string | undefined) => ListMarker | undefined;

interface List {
  levels: (XmlElement | undefined)[];
  /** Shared by the lists of one definition, which go on from each other unless told to restart. */
  counts: (number | undefined)[];
  restarts: Map<number, number>;
}

const LEVEL_COUNT = 9;
const SUFFIXES: Record<string, string> = { space: ' ', nothing: '' };
const BULLET = /^[\p{Co}\p{So}•·◦o§]$/u;

const atLevel = (elements: XmlElement[], level: number): XmlElement | undefined =>
  elements.find((element) => Number(element.attributes.ilvl) === level);

const readLists = (root: XmlElement | undefined): Map<string, List> => {
  const all = childrenOf(root, 'abstractNum').map((element) => ({ element, counts: [] }));
  const byId = new Map(all.map((definition) => [definition.element.attributes.abstractNumId, definition]));
  const byStyle = new Map(all.map((definition) => [valueOf(definition.element, 'styleLink'), definition]));
  return new Map(
    childrenOf(root, 'num').map((list) => {
      const named = byId.get(valueOf(list, 'abstractNumId') ?? '');
      const definition = byStyle.get(valueOf(named?.element, 'numStyleLink') ?? '') ?? named;
      const overrides = childrenOf(list, 'lvlOverride');
      const levels = Array.from(
        { length: LEVEL_COUNT },
        (_, i) => childOf(atLevel(overrides, i), 'lvl') ?? atLevel(childrenOf(definition?.element, 'lvl'), i),
      );
      const restarts = overrides
        .map((each): [number, number] => [Number(each.attributes.ilvl), Number(valueOf(each, 'startOverride'))])
        .filter(([, start]) => Number.isInteger(start));
      return [list.attributes.numId, { levels, counts: definition?.counts ?? [], restarts: new Map(restarts) }];
    }),
  );
};

const startOf = (level: XmlElement | undefined): number => parseInt(valueOf(level, 'start') ?? '1', 10) || 0;

const count = ({ levels, counts, restarts }: List, index: number): void => {
  counts[index] = restarts.get(index) ?? (counts[index] ?? startOf(levels[index]) - 1) + 1;
  restarts.delete(index);
  for (let deeper = index + 1; deeper < LEVEL_COUNT; deeper += 1) {
    if (valueOf(levels[deeper], 'lvlRestart') !== '0') {
      counts[deeper] = undefined;
    }
  }
};

export const readNumbering = (root: XmlElement | undefined): NextMarker => {
  const lists = readLists(root);
  return ({ listId = '', listLevel }, styleId) => {
    const list = lists.get(listId);
    const ofStyle = list?.levels.findIndex((level) => styleId !== undefined && valueOf(level, 'pStyle') === styleId);
    const index = listLevel ?? Math.max(0, ofStyle ?? 0);
    const level = list?.levels[index];
    if (!list || !level) {
      return undefined;
    }
    count(list, index);
    const text = (valueOf(level, 'lvlText') ?? '').replace(/%([1-9])/g, (_, place: string) => {
      const shown = list.levels[Number(place) - 1];
      return toNumeral(list.counts[Number(place) - 1] ?? startOf(shown), valueOf(shown, 'numFmt'));
    });
    return {
      text: text === '' || BULLET.test(text) ? '' : text + (SUFFIXES[valueOf(level, 'suff') ?? ''] ?? '\t'),
      run: readRunFormat(childOf(level, 'rPr')),
      paragraph: readParagraphFormat(childOf(level, 'pPr')),
    };
  };
};

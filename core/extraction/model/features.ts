/** A trait is a small whole number that describes a row or a label: its indent, say, or how often its name recurs. */
export type Traits = Record<string, number | boolean>;

/** The traits of many items, one row of `names.length` values for each. */
export class TraitSheet {
  names: string[] = [];
  values = new Uint8Array(0);
  private added = 0;

  constructor(readonly count: number) {}

  add(traits: Traits): void {
    if (this.added === 0) {
      this.names = Object.keys(traits);
      this.values = new Uint8Array(this.count * this.names.length);
    }
    let at = this.added++ * this.names.length;
    for (const name in traits) {
      this.values[at++] = +traits[name];
    }
  }
}

/**
 * A linear model as it is shipped. Each table is named after the one or two traits that it looks up (`join`,
 * `join brackets`; `opening@-1` is the item before) and holds one letter for each weight.
 */
export interface PackedModel {
  outputs: number;
  /** How many values each trait takes. */
  sizes: Record<string, number>;
  tables: Partial<Record<string, string>>;
}

const WEIGHT_STEP = 0.04;
const WEIGHT_LETTERS = "!#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^_`abcdefghijklmnopqrstuvwxyz{|}";
const ZERO = WEIGHT_LETTERS.length >> 1;

export const MAX_WEIGHT = ZERO * WEIGHT_STEP;

export const packWeights = (weights: Float64Array): string =>
  Array.from(weights, (weight) => WEIGHT_LETTERS[ZERO + Math.round(weight / WEIGHT_STEP)]).join('');

export const unpackWeights = (letters: string, scale: number): Float64Array => {
  const weightOf = new Float64Array(128);
  [...WEIGHT_LETTERS].forEach(
    (letter, index) => (weightOf[letter.charCodeAt(0)] = (index - ZERO) * WEIGHT_STEP * scale),
  );
  const weights = new Float64Array(letters.length);
  for (let index = 0; index < letters.length; index++) {
    weights[index] = weightOf[letters.charCodeAt(index)];
  }
  return weights;
};

const traitOf = (term: string): string => term.split('@')[0];

export const cellCount = (table: string, sizes: PackedModel['sizes']): number =>
  table.split(' ').reduce((cells, term) => cells * sizes[traitOf(term)], 1);

/** Gives the place of an item's weights in every table, with the tables laid end to end. */
export const createCellFinder = (
  tables: string[],
  sizes: PackedModel['sizes'],
  outputs: number,
  sheets: TraitSheet[],
): ((item: number) => Int32Array) => {
  const terms = [...new Set(tables.flatMap((table) => table.split(' ')))];
  const sources = terms.map((term) => sheets.find(({ names }) => names.includes(traitOf(term))) ?? sheets[0]);
  const columns = Int32Array.from(terms, (term, index) => sources[index].names.indexOf(traitOf(term)));
  const widths = Int32Array.from(sources, ({ names }) => names.length);
  const sheetValues = sources.map((sheet) => sheet.values);
  const shifts = Int32Array.from(terms, (term) => Number(term.split('@')[1] ?? 0));
  const highest = Int32Array.from(terms, (term) => sizes[traitOf(term)] - 1);
  const termAt = (table: string, place: number): number => terms.indexOf(table.split(' ')[place]);
  const firsts = Int32Array.from(tables, (table) => termAt(table, 0));
  // A table of one trait takes its second from a last value that is always 0.
  const seconds = Int32Array.from(tables, (table) => (table.includes(' ') ? termAt(table, 1) : terms.length));
  const strides = seconds.map((term) => (highest[term] ?? 0) + 1);
  const starts = new Int32Array(tables.length);
  tables.slice(0, -1).forEach((table, index) => (starts[index + 1] = starts[index] + cellCount(table, sizes)));

  const values = new Int32Array(terms.length + 1);
  const cells = new Int32Array(tables.length);
  const { count } = sheets[0];
  return (item) => {
    for (let term = 0; term < terms.length; term++) {
      const other = item + shifts[term];
      const value = other < 0 || other >= count ? 0 : sheetValues[term][other * widths[term] + columns[term]];
      values[term] = value > highest[term] ? highest[term] : value;
    }
    for (let table = 0; table < cells.length; table++) {
      cells[table] = (starts[table] + values[firsts[table]] * strides[table] + values[seconds[table]]) * outputs;
    }
    return cells;
  };
};

/** Writes the sum of the cells' weights, for each output, into `scores` from `at` on. */
export const sumWeights = (
  weights: Float64Array,
  cells: Int32Array,
  outputs: number,
  scores: Float64Array,
  at: number,
): void => {
  const count = cells.length;
  let output = 0;
  // Three outputs share each trip through the cells, which is most of the model's time.
  for (; output + 3 <= outputs; output += 3) {
    let first = 0;
    let second = 0;
    let third = 0;
    for (let table = 0; table < count; table++) {
      const cell = cells[table] + output;
      first += weights[cell];
      second += weights[cell + 1];
      third += weights[cell + 2];
    }
    scores[at + output] = first;
    scores[at + output + 1] = second;
    scores[at + output + 2] = third;
  }
  for (; output < outputs; output++) {
    let sum = 0;
    for (let table = 0; table < count; table++) {
      sum += weights[cells[table] + output];
    }
    scores[at + output] = sum;
  }
};

/** Scores the sheet's items one by one, into `scores`. */
export const createScorer = (
  model: PackedModel,
  sheets: TraitSheet[],
  scale = 1,
): { scores: Float64Array; score(item: number): void } => {
  const weights = unpackWeights(Object.values(model.tables).join(''), scale);
  const cellsOf = createCellFinder(Object.keys(model.tables), model.sizes, model.outputs, sheets);
  const scores = new Float64Array(sheets[0].count * model.outputs);
  return { scores, score: (item) => sumWeights(weights, cellsOf(item), model.outputs, scores, item * model.outputs) };
};

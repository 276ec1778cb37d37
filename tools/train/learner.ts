import {
  cellCount,
  createCellFinder,
  MAX_WEIGHT,
  type PackedModel,
  packWeights,
  TraitSheet,
} from '../../core/extraction/model/features';
import type { Random } from './random';

const FIRST_SQUARES = 2;

/** Tables left out of each example at random, so that no one clue is leaned on. */
const DROPPED_SHARE = 0.15;

/** Traits swapped for another row's, as real scripts have oddities that no printer here thought of. */
const NOISY_SHARE = 0.015;

/** Weights that AdaGrad moves. What is shipped is their average over the later part of the training. */
export class AveragedWeights {
  readonly values: Float64Array;
  private readonly squares: Float64Array;
  private readonly sums: Float64Array;
  private samples = 0;

  constructor(
    count: number,
    private readonly rate: number,
  ) {
    this.values = new Float64Array(count);
    this.sums = new Float64Array(count);
    this.squares = new Float64Array(count).fill(FIRST_SQUARES);
  }

  nudge(index: number, gradient: number): void {
    this.squares[index] += gradient * gradient;
    const moved = this.values[index] + (this.rate * gradient) / Math.sqrt(this.squares[index]);
    this.values[index] = Math.max(-MAX_WEIGHT, Math.min(MAX_WEIGHT, moved));
  }

  sample(): void {
    this.values.forEach((value, index) => (this.sums[index] += value));
    this.samples++;
  }

  average(): Float64Array {
    return this.sums.map((sum) => sum / this.samples);
  }
}

const traitSizes = (scripts: TraitSheet[][]): Record<string, number> => {
  const sizes: Record<string, number> = {};
  for (const { names, values } of scripts.flat()) {
    const highest = new Uint8Array(names.length);
    for (let index = 0; index < values.length; index++) {
      highest[index % names.length] = Math.max(highest[index % names.length], values[index]);
    }
    names.forEach((name, column) => (sizes[name] = Math.max(sizes[name] ?? 0, highest[column] + 1)));
  }
  return sizes;
};

const withNoise = (sheet: TraitSheet, random: Random): TraitSheet => {
  const noisy = Object.assign(new TraitSheet(sheet.count), { names: sheet.names, values: sheet.values.slice() });
  const width = sheet.names.length;
  for (let left = sheet.values.length * NOISY_SHARE; left >= 1; left--) {
    const at = random.between(0, sheet.values.length - 1);
    noisy.values[at] = sheet.values[random.between(0, sheet.count - 1) * width + (at % width)];
  }
  return noisy;
};

/** A linear model in training: a table for every trait, and the further ones given. */
export class Learner {
  readonly weights: AveragedWeights;
  private readonly sizes: Record<string, number>;
  private readonly tables: string[];
  /** For each script, every item's cell in every table. */
  private readonly cells: Uint16Array[];

  constructor(
    scripts: TraitSheet[][],
    furtherTables: string[],
    private readonly outputs: number,
    rate: number,
    private readonly random: Random,
  ) {
    this.sizes = traitSizes(scripts);
    this.tables = [...Object.keys(this.sizes), ...furtherTables];
    this.weights = new AveragedWeights(
      this.tables.reduce((count, table) => count + cellCount(table, this.sizes) * outputs, 0),
      rate,
    );
    this.cells = scripts.map((sheets) => {
      const find = createCellFinder(
        this.tables,
        this.sizes,
        1,
        sheets.map((sheet) => withNoise(sheet, random)),
      );
      const cells = new Uint16Array(sheets[0].count * this.tables.length);
      for (let item = 0; item < sheets[0].count; item++) {
        cells.set(find(item), item * this.tables.length);
      }
      return cells;
    });
  }

  /** Where the weights of some of a script's items are, less the tables that are dropped this time. */
  cellsOf(script: number, first: number, count: number): Int32Array[] {
    const [all, width] = [this.cells[script], this.tables.length];
    const kept = this.tables.map((_, index) => index).filter(() => !this.random.chance(DROPPED_SHARE));
    const cells = new Int32Array(count * kept.length);
    return Array.from({ length: count }, (_, item) => {
      for (let place = 0; place < kept.length; place++) {
        cells[item * kept.length + place] = all[(first + item) * width + kept[place]] * this.outputs;
      }
      return cells.subarray(item * kept.length, (item + 1) * kept.length);
    });
  }

  learn(cells: Int32Array, output: number, gradient: number): void {
    if (Math.abs(gradient) > 0.002) {
      for (let table = 0; table < cells.length; table++) {
        this.weights.nudge(cells[table] + output, gradient);
      }
    }
  }

  pack(): PackedModel {
    const scaled = this.weights.average().map((weight) => weight * (1 - DROPPED_SHARE));
    let start = 0;
    const tables = this.tables.map((table) => [
      table,
      packWeights(scaled.subarray(start, (start += cellCount(table, this.sizes) * this.outputs))),
    ]);
    return { outputs: this.outputs, sizes: this.sizes, tables: Object.fromEntries(tables) };
  }
}

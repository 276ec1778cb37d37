import {
  cellCount,
  createCellFinder,
  MAX_WEIGHT,
  type PackedModel,
  packWeights,
  type TraitSheet,
} from '../../core/extraction/model/features';
import type { Random } from './random';

const RATE = 0.09;
const FIRST_SQUARES = 2;
const DECAY = 0.004;

/** Tables left out of each script at random, so that no one clue is leaned on. */
const DROPPED_SHARE = 0.2;

/** Weights that AdaGrad moves. */
export class Weights {
  readonly values: Float64Array;
  private readonly squares: Float64Array;

  constructor(count: number) {
    this.values = new Float64Array(count);
    this.squares = new Float64Array(count).fill(FIRST_SQUARES);
  }

  nudge(index: number, gradient: number): void {
    this.squares[index] += gradient * gradient;
    const moved =
      this.values[index] +
      (RATE * (gradient - DECAY * this.values[index] * Math.abs(gradient))) / Math.sqrt(this.squares[index]);
    this.values[index] = Math.max(-MAX_WEIGHT, Math.min(MAX_WEIGHT, moved));
  }
}

const traitSizes = (scripts: TraitSheet[][]): Record<string, number> => {
  const sizes: Record<string, number> = {};
  for (const { names, values } of scripts.flat()) {
    const highest = new Uint8Array(names.length);
    values.forEach((value, index) => (highest[index % names.length] = Math.max(highest[index % names.length], value)));
    names.forEach((name, column) => (sizes[name] = Math.max(sizes[name] ?? 0, highest[column] + 1)));
  }
  return sizes;
};

/** A linear model in training: a table for every trait, and the further ones given. */
export class Learner {
  readonly weights: Weights;
  private readonly sizes: Record<string, number>;
  private readonly tables: string[];

  constructor(
    scripts: TraitSheet[][],
    furtherTables: string[],
    private readonly outputs: number,
  ) {
    this.sizes = traitSizes(scripts);
    this.tables = [...Object.keys(this.sizes), ...furtherTables];
    this.weights = new Weights(this.tables.reduce((count, table) => count + cellCount(table, this.sizes) * outputs, 0));
  }

  /** The cells of each item of one script, less the tables that are dropped this time. */
  cellsOf(sheets: TraitSheet[], random: Random): Int32Array[] {
    const find = createCellFinder(this.tables, this.sizes, this.outputs, sheets);
    const kept = this.tables.flatMap((_, index) => (random.chance(DROPPED_SHARE) ? [] : [index]));
    const all = new Int32Array(sheets[0].count * kept.length);
    return Array.from({ length: sheets[0].count }, (_, item) => {
      const cells = find(item);
      for (let place = 0; place < kept.length; place++) {
        all[item * kept.length + place] = cells[kept[place]];
      }
      return all.subarray(item * kept.length, (item + 1) * kept.length);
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
    const scaled = this.weights.values.map((weight) => weight * (1 - DROPPED_SHARE));
    let start = 0;
    const tables = this.tables.map((table) => [
      table,
      packWeights(scaled.subarray(start, (start += cellCount(table, this.sizes) * this.outputs))),
    ]);
    return { outputs: this.outputs, sizes: this.sizes, tables: Object.fromEntries(tables) };
  }
}

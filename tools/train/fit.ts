import { Chain, KIND_COUNT, stepOdds } from '../../core/extraction/model/chain';
import { type PackedModel, packWeights, sumWeights, type TraitSheet } from '../../core/extraction/model/features';
import type { RowModel } from '../../core/extraction/model/labelRows';
import { JOINS } from '../../core/extraction/profile/shape';
import { Learner, Weights } from './learner';
import type { Random } from './random';
import { OPENING_TABLES, ROW_TABLES } from './tables';

const EPOCHS = 3;
const STEP_COUNT = KIND_COUNT * KIND_COUNT;

export interface OpeningExample {
  sheet: TraitSheet;
  /** For each row: its first candidate's place in the sheet, how many it has, and which is right (-1 for none). */
  choices: Int32Array;
}

export interface RowExample {
  sheets: TraitSheet[];
  joins: Uint8Array;
  kinds: Uint8Array;
}

const inEpochs = <T>(examples: T[], random: Random): T[] =>
  Array.from({ length: EPOCHS }, () => random.shuffled(examples)).flat();

/** Logistic regression over each row's candidates. */
export const fitOpenings = (examples: OpeningExample[], random: Random): PackedModel => {
  const learner = new Learner(
    examples.map(({ sheet }) => [sheet]),
    OPENING_TABLES,
    1,
  );
  for (const { sheet, choices } of inEpochs(examples, random)) {
    const cells = learner.cellsOf([sheet], random);
    const scores = new Float64Array(sheet.count);
    for (let at = 0; at < choices.length; at += 3) {
      const [first, end] = [choices[at], choices[at] + choices[at + 1]];
      let sum = 1;
      for (let item = first; item < end; item++) {
        sumWeights(learner.weights.values, cells[item], 1, scores, item);
        sum += scores[item] = Math.exp(scores[item]);
      }
      for (let item = first; item < end; item++) {
        learner.learn(cells[item], 0, Number(item - first === choices[at + 2]) - scores[item] / sum);
      }
    }
  }
  return learner.pack();
};

/** Moves the steps towards the one that the row really took, and away from those that were expected. */
const learnStep = (steps: Weights, chain: Chain, row: number, taken: number, expected: Float64Array): void => {
  const [at, table] = [row * KIND_COUNT, chain.joins[row] * STEP_COUNT];
  let sum = 0;
  for (let step = 0; step < STEP_COUNT; step++) {
    const to = at + (step % KIND_COUNT);
    sum += expected[step] =
      chain.before[at + Math.floor(step / KIND_COUNT)] * chain.steps[table + step] * chain.odds[to] * chain.after[to];
  }
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradient = Number(step === taken) - expected[step] / sum;
    if (Math.abs(gradient) > 0.002) {
      steps.nudge(table + step, gradient * 3);
    }
  }
};

/** A conditional random field, by stochastic gradient ascent on each script's likelihood. */
export const fitRows = (examples: RowExample[], random: Random): RowModel => {
  const learner = new Learner(
    examples.map(({ sheets }) => sheets),
    ROW_TABLES,
    KIND_COUNT,
  );
  const steps = new Weights(JOINS.length * STEP_COUNT);
  const expected = new Float64Array(STEP_COUNT);
  for (const { sheets, joins, kinds } of inEpochs(examples, random)) {
    const cells = learner.cellsOf(sheets, random);
    const chain = new Chain(new Float64Array(kinds.length * KIND_COUNT), stepOdds(steps.values), joins);
    const chances = new Float64Array(chain.odds.length);
    cells.forEach((own, row) => {
      sumWeights(learner.weights.values, own, KIND_COUNT, chain.odds, row * KIND_COUNT);
      chain.forward(row);
    });
    cells.forEach((_, row) => chain.backward(kinds.length - 1 - row, chances));
    // One long passage that is all wrong should not count for more than a few mistakes.
    let wrongRun = 0;
    kinds.forEach((kind, row) => {
      const chance = chances[row * KIND_COUNT + kind];
      wrongRun = chance < 0.5 ? wrongRun + 1 : 0;
      for (let output = 0; output < KIND_COUNT; output++) {
        learner.learn(
          cells[row],
          output,
          (Number(output === kind) - chances[row * KIND_COUNT + output]) / (1 + wrongRun / 4),
        );
      }
      if (chance < 0.998 || chances[(row - 1) * KIND_COUNT + kinds[row - 1]] < 0.998) {
        learnStep(steps, chain, row, (kinds[row - 1] ?? 0) * KIND_COUNT + kind, expected);
      }
    });
  }
  return { ...learner.pack(), steps: packWeights(steps.values) };
};

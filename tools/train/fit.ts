import { Chain, KIND_COUNT, KINDS, STEP_SCALE, stepOdds } from '../../core/extraction/model/chain';
import { type PackedModel, packWeights, sumWeights, type TraitSheet } from '../../core/extraction/model/features';
import { DIRECTION_KINDS, LABEL_KINDS, type RowModel } from '../../core/extraction/model/labelRows';
import { JOINS } from '../../core/extraction/profile/shape';
import { AveragedWeights, Learner } from './learner';
import type { Random } from './random';

const EPOCHS = 3;
const OPENING_RATE = 0.06;
const ROW_RATE = 0.04;
const STEP_RATE = 0.08;
const STEP_COUNT = KIND_COUNT * KIND_COUNT;

/** The rows of one script are all alike, so it is learnt from in short stretches, shuffled among all the others'. */
const STRETCH_ROWS = 16;
const STRETCHES_PER_SAMPLE = 200;

/** A row that the rules of the chain keep from its kind teaches nothing. */
const IMPOSSIBLE = 1e-60;

/** Headings are few, and each one that is missed costs a scene. */
const HEADING_WEIGHT = 2;
const HEADING = KINDS.indexOf('heading');

/** Kinds that look alike learn from each other's examples. */
const KIN = [DIRECTION_KINDS, LABEL_KINDS];

/** One row's candidates: their place in the script's sheets, and which is right (-1 for none). */
export interface Choice {
  first: number;
  count: number;
  right: number;
}

export interface OpeningExample {
  sheets: TraitSheet[];
  choices: Choice[];
}

export interface RowExample {
  sheets: TraitSheet[];
  joins: Uint8Array;
  labelOdds: Float32Array;
  kinds: Uint8Array;
}

/** Goes over all the stretches of all the scripts, several times, and now and then takes a sample for the average. */
const descend = (
  lengths: number[],
  random: Random,
  learn: (script: number, start: number, end: number) => void,
  sample: () => void,
): void => {
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const shift = random.between(0, STRETCH_ROWS - 1);
    const stretches = lengths.flatMap((length, script) =>
      Array.from({ length: Math.ceil((length + shift) / STRETCH_ROWS) }, (_, index) => ({
        script,
        start: index * STRETCH_ROWS - shift,
      })),
    );
    random.shuffled(stretches).forEach(({ script, start }, index) => {
      const end = Math.min(lengths[script], start + STRETCH_ROWS);
      if (end > Math.max(0, start)) {
        learn(script, Math.max(0, start), end);
      }
      if (epoch > 0 && index % STRETCHES_PER_SAMPLE === 0) {
        sample();
      }
    });
  }
};

/** Logistic regression over each row's candidates. */
export const fitOpenings = (examples: OpeningExample[], tables: string[], random: Random): PackedModel => {
  const learner = new Learner(
    examples.map(({ sheets }) => sheets),
    tables,
    1,
    OPENING_RATE,
    random,
  );
  const learn = (script: number, start: number, end: number): void => {
    const choices = examples[script].choices.slice(start, end);
    const [{ first: offset }, last] = [choices[0], choices[choices.length - 1]];
    const cells = learner.cellsOf(script, offset, last.first + last.count - offset);
    const scores = new Float64Array(cells.length);
    for (const { first, count, right } of choices) {
      const own = cells.slice(first - offset, first - offset + count);
      let sum = 1;
      own.forEach((candidate, index) => {
        sumWeights(learner.weights.values, candidate, 1, scores, index);
        sum += scores[index] = Math.exp(scores[index]);
      });
      own.forEach((candidate, index) => learner.learn(candidate, 0, Number(index === right) - scores[index] / sum));
    }
  };
  descend(
    examples.map(({ choices }) => choices.length),
    random,
    learn,
    () => learner.weights.sample(),
  );
  return learner.pack();
};

/** Moves the steps towards the one that the row really took, and away from those that were expected. */
const learnStep = (steps: AveragedWeights, chain: Chain, row: number, taken: number): void => {
  const [at, table] = [row * KIND_COUNT, chain.joins[row] * STEP_COUNT];
  const expected = chain.steps.slice(table, table + STEP_COUNT).map((odds, step) => {
    const to = at + (step % KIND_COUNT);
    return chain.before[at + Math.floor(step / KIND_COUNT)] * odds * chain.odds[to] * chain.after[to];
  });
  const sum = expected.reduce((total, odds) => total + odds, 0);
  expected.forEach((odds, step) => {
    const gradient = Number(step === taken) - odds / sum;
    if (Math.abs(gradient) > 0.002 && chain.steps[table + step] > 0) {
      steps.nudge(table + step, gradient);
      chain.steps[table + step] = Math.exp(steps.values[table + step] * STEP_SCALE);
    }
  });
};

const learnKind = (learner: Learner, cells: Int32Array, kind: number, chances: Float64Array, weight: number): void => {
  const gradients = Array.from(chances, (chance, output) => Number(output === kind) - chance);
  gradients.forEach((gradient, output) => {
    const shared =
      KIN.find((kin) => kin.includes(output))?.reduce((sum, other) => sum + gradients[other], 0) ?? gradient;
    learner.learn(cells, output, (weight * (gradient + shared)) / 2);
  });
};

/** A conditional random field, by stochastic gradient ascent. A stretch starts from the true kind of the row before it. */
export const fitRows = (examples: RowExample[], tables: string[], random: Random): RowModel => {
  const learner = new Learner(
    examples.map(({ sheets }) => sheets),
    tables,
    KIND_COUNT,
    ROW_RATE,
    random,
  );
  const steps = new AveragedWeights(JOINS.length * STEP_COUNT, STEP_RATE);
  const odds = stepOdds(steps.values);

  const learn = (script: number, start: number, end: number): void => {
    const { joins, labelOdds, kinds } = examples[script];
    const cells = learner.cellsOf(script, start, end - start);
    const chain = new Chain(
      new Float64Array(cells.length * KIND_COUNT),
      odds,
      joins.subarray(start, end),
      kinds[start - 1],
    );
    cells.forEach((own, row) => {
      sumWeights(learner.weights.values, own, KIND_COUNT, chain.odds, row * KIND_COUNT);
      LABEL_KINDS.forEach((kind) => (chain.odds[row * KIND_COUNT + kind] += labelOdds[start + row]));
      chain.forward(row);
    });
    const chances = new Float64Array(chain.odds.length);
    cells.forEach((_, row) => chain.backward(cells.length - 1 - row, chances));
    const rightness = cells.map((_, row) => chances[row * KIND_COUNT + kinds[start + row]]);
    // A passage that is all wrong is one mistake, not one for each of its rows.
    const weight = 1 / Math.max(1, Math.sqrt(rightness.filter((chance) => chance < 0.5).length / 2));
    rightness.forEach((chance, row) => {
      const kind = kinds[start + row];
      if (chance > IMPOSSIBLE && Math.min(chance, rightness[row - 1] ?? 1) < 0.998) {
        learnKind(
          learner,
          cells[row],
          kind,
          chances.subarray(row * KIND_COUNT, (row + 1) * KIND_COUNT),
          weight * (kind === HEADING ? HEADING_WEIGHT : 1),
        );
        learnStep(steps, chain, row, (kinds[start + row - 1] ?? 0) * KIND_COUNT + kind);
      }
    });
  };
  descend(
    examples.map(({ kinds }) => kinds.length),
    random,
    learn,
    () => [learner.weights, steps].forEach((weights) => weights.sample()),
  );
  return { ...learner.pack(), steps: packWeights(steps.average()) };
};

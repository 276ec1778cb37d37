import type { Walk } from '../chunks';
import { type Belief, firstBeliefs } from '../profile/habits';
import { describeOpenings, seedBeliefs, tallyBeliefs } from '../profile/openingTraits';
import type { Profile } from '../profile/profile';
import { describeHabits, describeLooks } from '../profile/rowTraits';
import { JOINS } from '../profile/shape';
import type { Lexicon } from '../profile/words';
import { Chain, type Kind, KIND_COUNT, KINDS, stepOdds } from './chain';
import { createScorer, type PackedModel, type TraitSheet, unpackWeights } from './features';

export interface RowModel extends PackedModel {
  /** The weights of each kind after each other, for every join. */
  steps: string;
}

/** Each list holds one model for every reading. A later reading sees what the one before made of the whole script. */
export interface Weights {
  /** Words, parted by spaces, under their log odds of standing in a direction. */
  lexicon: Record<string, string>;
  openings: PackedModel[];
  rows: RowModel[];
}

export interface RowLabels {
  kinds: Kind[];
  /** KIND_COUNT chances for each row. */
  chances: Float64Array;
}

export const chanceOf = ({ chances }: RowLabels, row: number, kinds: Kind[]): number =>
  kinds.reduce((sum, kind) => sum + chances[row * KIND_COUNT + KINDS.indexOf(kind)], 0);

export const SPEECH_KINDS: Kind[] = ['label', 'speech', 'more'];
export const DIRECTION_KINDS: Kind[] = ['setting', 'cue', 'direction'];

/** A row's candidates compete with each other and with there being no label. */
export const weighOpenings = async (
  { rows }: Profile,
  sheet: TraitSheet,
  model: PackedModel,
  walk: Walk,
): Promise<void> => {
  const { scores, score } = createScorer(model, [sheet]);
  let item = 0;
  await walk(rows, ({ candidates }) => {
    let sum = 1;
    for (const candidate of candidates) {
      score(item);
      candidate.belief = Math.exp(scores[item++]);
      sum += candidate.belief;
    }
    candidates.forEach((candidate) => (candidate.belief /= sum));
  });
};

export const joinsOf = ({ rows }: Profile): Uint8Array => Uint8Array.from(rows, (row) => JOINS.indexOf(row.join));

export const weighRows = async (
  profile: Profile,
  sheets: TraitSheet[],
  model: RowModel,
  walk: Walk,
): Promise<RowLabels> => {
  const { rows } = profile;
  const { scores, score } = createScorer(model, sheets);
  const chain = new Chain(scores, stepOdds(unpackWeights(model.steps)), joinsOf(profile));
  await walk(rows, (row, index) => {
    score(index);
    if (!row.label) {
      scores[index * KIND_COUNT + KINDS.indexOf('label')] = scores[index * KIND_COUNT + KINDS.indexOf('speech')] =
        -Infinity;
    }
    chain.forward(index);
  });
  const chances = new Float64Array(scores.length);
  await walk(rows, (_, index) => chain.backward(rows.length - 1 - index, chances));
  return { kinds: chain.likeliestKinds(), chances };
};

export const beliefsFrom = (labels: RowLabels): Belief[] =>
  labels.kinds.map((_, row) => ({
    speech: chanceOf(labels, row, SPEECH_KINDS),
    direction: chanceOf(labels, row, DIRECTION_KINDS),
    heading: chanceOf(labels, row, ['heading']),
  }));

/** Gives every candidate label its belief. */
export const findLabels = async (profile: Profile, models: PackedModel[], walk: Walk): Promise<void> => {
  await walk(profile.rows, seedBeliefs);
  for (const model of models) {
    await weighOpenings(profile, await describeOpenings(profile, walk), model, walk);
  }
};

/** Gives every row its kind. */
export const labelRows = async (profile: Profile, models: RowModel[], walk: Walk): Promise<RowLabels> => {
  const speakers = await tallyBeliefs(profile, walk);
  const looks = await describeLooks(profile, speakers, walk);
  let labels: RowLabels | undefined;
  for (const model of models) {
    const beliefs = labels ? beliefsFrom(labels) : firstBeliefs(profile.rows);
    labels = await weighRows(profile, [...looks, await describeHabits(profile, speakers, beliefs, walk)], model, walk);
  }
  return labels as RowLabels;
};

export const unpackLexicon = ({ lexicon }: Weights): Lexicon =>
  new Map(
    Object.entries(lexicon).flatMap(([odds, words]) =>
      words.split(' ').map((word): [string, number] => [word, Number(odds)]),
    ),
  );

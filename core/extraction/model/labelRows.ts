import type { Walk } from '../chunks';
import { type Belief, firstBeliefs } from '../profile/habits';
import { describeOpenings } from '../profile/openingTraits';
import type { Profile, ProfiledRow } from '../profile/profile';
import type { RowDescriber } from '../profile/rowTraits';
import { JOINS } from '../profile/shape';
import { dropHopeless, seedBeliefs } from '../profile/speakers';
import { dropVocatives } from '../profile/vocatives';
import type { Lexicon } from '../profile/words';
import { Chain, type Kind, KIND_COUNT, KINDS, stepOdds } from './chain';
import { createScorer, type PackedModel, type TraitSheet, unpackWeights } from './features';

import { playBounds } from './playBounds';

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

/** Real scripts surprise the model more than its training did, so its chances are softened. The best path stays. */
const SOFTENING = 0.55;
const MAX_LABEL_ODDS = 5;

export const kindSet = (...kinds: Kind[]): number[] => kinds.map((kind) => KINDS.indexOf(kind));

export const LABEL_KINDS = kindSet('label', 'speech');
export const SPEECH_KINDS = kindSet('label', 'speech', 'more');
export const DIRECTION_KINDS = kindSet('setting', 'cue', 'direction');
const HEADING_KINDS = kindSet('heading');
const [FRONT, BACK] = kindSet('front', 'back');

export const chanceOf = ({ chances }: RowLabels, row: number, kinds: number[]): number => {
  let sum = 0;
  for (const kind of kinds) {
    sum += chances[row * KIND_COUNT + kind];
  }
  return sum;
};

export const unpackLexicon = ({ lexicon }: Weights): Lexicon => {
  const unpacked: Lexicon = new Map();
  Object.entries(lexicon).forEach(([odds, words]) =>
    words.split(' ').forEach((word) => unpacked.set(word, Number(odds))),
  );
  return unpacked;
};

/** Gives every candidate label its belief. A row's candidates compete with each other and with there being none. */
export const findLabels = async (profile: Profile, models: PackedModel[], walk: Walk): Promise<void> => {
  await walk(profile.rows, seedBeliefs);
  for (const model of models) {
    const { scores, score } = createScorer(model, await describeOpenings(profile, walk));
    let item = 0;
    await walk(profile.rows, (row) => {
      let sum = 1;
      for (const candidate of row.candidates) {
        score(item);
        candidate.belief = Math.exp(scores[item++]);
        sum += candidate.belief;
      }
      for (const candidate of row.candidates) {
        candidate.belief /= sum;
      }
      dropHopeless(row);
    });
    dropVocatives(profile.rows);
  }
};

export const joinsOf = ({ rows }: Profile): Uint8Array =>
  new Uint8Array(rows.map(({ shape }) => JOINS.indexOf(shape.join)));

/** The log odds of the row's label, from which the row model starts. */
export const labelOdds = ({ label }: ProfiledRow): number =>
  label ? Math.min(MAX_LABEL_ODDS, Math.log(label.belief / (1 - label.belief))) : -Infinity;

const weighRows = async (profile: Profile, sheets: TraitSheet[], model: RowModel, walk: Walk): Promise<RowLabels> => {
  const { rows } = profile;
  const { start, end } = playBounds(rows);
  const { scores, score } = createScorer(model, sheets, SOFTENING);
  const chain = new Chain(scores, stepOdds(unpackWeights(model.steps, SOFTENING)), joinsOf(profile));
  await walk(rows, (row, index) => {
    score(index);
    for (const kind of LABEL_KINDS) {
      scores[index * KIND_COUNT + kind] += labelOdds(row) * SOFTENING;
    }
    scores[index * KIND_COUNT + FRONT] -= index >= start ? Infinity : 0;
    scores[index * KIND_COUNT + BACK] -= index <= end ? Infinity : 0;
    chain.forward(index);
  });
  const chances = new Float64Array(scores.length);
  await walk(rows, (_, index) => chain.backward(rows.length - 1 - index, chances));
  return { kinds: chain.likeliestKinds(), chances };
};

/** What the rows are believed to be after these readings; before any, what is plain to see. */
export const beliefsAfter = (profile: Profile, labels: RowLabels | undefined): Belief[] =>
  labels?.kinds.map((_, row) => ({
    speech: chanceOf(labels, row, SPEECH_KINDS),
    direction: chanceOf(labels, row, DIRECTION_KINDS),
    heading: chanceOf(labels, row, HEADING_KINDS),
  })) ?? firstBeliefs(profile.rows);

/** Gives every row its kind. */
export const labelRows = async (
  profile: Profile,
  describe: RowDescriber,
  models: RowModel[],
  walk: Walk,
): Promise<RowLabels> => {
  const earlier = models.length > 1 ? await labelRows(profile, describe, models.slice(0, -1), walk) : undefined;
  return weighRows(profile, await describe(beliefsAfter(profile, earlier)), models[models.length - 1], walk);
};

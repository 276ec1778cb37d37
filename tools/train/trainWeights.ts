import { createWalk } from '../../core/extraction/chunks';
import { type Kind, KINDS } from '../../core/extraction/model/chain';
import {
  beliefsAfter,
  findLabels,
  joinsOf,
  labelOdds,
  labelRows,
  type RowModel,
  unpackLexicon,
  type Weights,
} from '../../core/extraction/model/labelRows';
import { nameKey } from '../../core/extraction/names';
import { describeOpenings } from '../../core/extraction/profile/openingTraits';
import { type Profile, type ProfiledRow, profileScript } from '../../core/extraction/profile/profile';
import { createRowDescriber } from '../../core/extraction/profile/rowTraits';
import { prepareRows } from '../../core/extraction/rows/prepareRows';
import { fitOpenings, fitRows, type OpeningExample, type RowExample } from './fit';
import { isHeldOutLayout } from './heldOut';
import { learnLexicon } from './lexicon';
import type { Play } from './play';
import { type PrintedScript, printScript } from './printing/printScript';
import { Random } from './random';
import { FIRST_OPENING_TABLES, FIRST_ROW_TABLES, OPENING_TABLES, ROW_TABLES } from './tables';

const SPEECH_COUNTS = [2, 4, 8, 14, 22, 30, 40, 60, 90, 150, 240];
const PROSE_SHARE = 0.03;

/** Each reading's tables, and how many scripts it learns from. */
const OPENING_READINGS: [string[], number][] = [
  [FIRST_OPENING_TABLES, 800],
  [OPENING_TABLES, 1800],
];
const ROW_READINGS: [string[], number][] = [
  [FIRST_ROW_TABLES, 800],
  [ROW_TABLES, 1800],
];

const MIN_LABEL_ODDS = -9;

/** Page furniture that was not recognised is best taken for a direction. */
const AFTER_INTERRUPTION: Partial<Record<Kind, Kind>> = {
  heading: 'setting',
  label: 'cue',
  speech: 'direction',
  more: 'direction',
};

const walk = createWalk();

/** Which of the row's candidates is the label that was printed. */
const rightCandidate = (row: ProfiledRow, printed: PrintedScript): number => {
  const label = printed.rows[row.row.sourceIndex]?.label;
  const key = label && nameKey(label.name);
  return row.candidates.findIndex(
    (candidate) => candidate.key === key && (candidate.opening.cueText !== '') === label?.hasUnmarkedCue,
  );
};

const toOpeningExample = async (profile: Profile, printed: PrintedScript): Promise<OpeningExample> => {
  let first = 0;
  const choices = profile.rows.flatMap((row) => {
    const choice = { first, count: row.candidates.length, right: rightCandidate(row, printed) };
    first += choice.count;
    return choice.count === 0 || (choice.right < 0 && printed.rows[row.row.sourceIndex]?.label) ? [] : [choice];
  });
  return { sheets: await describeOpenings(profile, walk), choices };
};

const toRowExample = async (profile: Profile, printed: PrintedScript, earlier: RowModel[]): Promise<RowExample> => {
  const describe = await createRowDescriber(profile, walk);
  const labels = earlier.length > 0 ? await labelRows(profile, describe, earlier, walk) : undefined;
  let kind: Kind = 'front';
  const kinds = profile.rows.map(
    ({ row }) => (kind = printed.rows[row.sourceIndex]?.kind ?? AFTER_INTERRUPTION[kind] ?? kind),
  );
  return {
    sheets: await describe(beliefsAfter(profile, labels)),
    joins: joinsOf(profile),
    labelOdds: Float32Array.from(profile.rows, (row) => Math.max(MIN_LABEL_ODDS, labelOdds(row))),
    kinds: Uint8Array.from(kinds, (own) => KINDS.indexOf(own)),
  };
};

/** Trains each reading on fresh scripts, as the readings before it left them. */
export const trainWeights = async (plays: Play[], report: (step: string) => void): Promise<Weights> => {
  const random = new Random(1);
  const weights: Weights = { lexicon: learnLexicon(plays), openings: [], rows: [] };
  const lexicon = unpackLexicon(weights);

  const collect = async <T>(
    count: number,
    toExample: (profile: Profile, printed: PrintedScript) => Promise<T>,
  ): Promise<T[]> => {
    const examples: T[] = [];
    while (examples.length < count) {
      const printed = printScript(
        random.pick(plays),
        random.chance(PROSE_SHARE) ? 0 : random.pick(SPEECH_COUNTS),
        (layout) => !isHeldOutLayout(layout),
        random,
      );
      const profile = await profileScript((await prepareRows(printed.source, walk)).body, lexicon, walk);
      await findLabels(profile, weights.openings, walk);
      examples.push(await toExample(profile, printed));
    }
    return examples;
  };

  for (const [tables, count] of OPENING_READINGS) {
    report(`Labels, from ${count} scripts`);
    weights.openings.push(fitOpenings(await collect(count, toOpeningExample), tables, random));
  }
  for (const [tables, count] of ROW_READINGS) {
    report(`Rows, from ${count} scripts`);
    const examples = await collect(count, (profile, printed) => toRowExample(profile, printed, weights.rows));
    weights.rows.push(fitRows(examples, tables, random));
  }
  return weights;
};

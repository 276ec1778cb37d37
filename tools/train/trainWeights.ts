import { createWalk } from '../../core/extraction/chunks';
import { KINDS } from '../../core/extraction/model/chain';
import {
  beliefsFrom,
  findLabels,
  joinsOf,
  labelRows,
  unpackLexicon,
  type Weights,
} from '../../core/extraction/model/labelRows';
import { nameKey } from '../../core/extraction/names';
import { firstBeliefs } from '../../core/extraction/profile/habits';
import { describeOpenings, tallyBeliefs } from '../../core/extraction/profile/openingTraits';
import { type Profile, type ProfiledRow, profileScript } from '../../core/extraction/profile/profile';
import { describeHabits, describeLooks } from '../../core/extraction/profile/rowTraits';
import { prepareRows } from '../../core/extraction/rows/prepareRows';
import { fitOpenings, fitRows, type OpeningExample, type RowExample } from './fit';
import { isHeldOutLayout } from './heldOut';
import { learnLexicon } from './lexicon';
import type { Play } from './play';
import { type PrintedScript, printScript } from './printing/printScript';
import { Random } from './random';

const SPEECH_COUNTS = [4, 8, 14, 22, 30, 40, 60, 90, 150, 240];
const READINGS = 2;

const walk = createWalk();

/** Which of the row's candidates is the label that was printed. */
const rightCandidate = (row: ProfiledRow, printed: PrintedScript): number => {
  const label = printed.rows[row.sourceIndex]?.label;
  const key = label && nameKey(label.name);
  return row.candidates.findIndex(
    (candidate) => candidate.key === key && (candidate.cueText !== '') === label?.hasUnmarkedCue,
  );
};

const toOpeningExample = async (profile: Profile, printed: PrintedScript): Promise<OpeningExample> => {
  let first = 0;
  const choices = profile.rows.flatMap((row) => {
    const choice = [first, row.candidates.length, rightCandidate(row, printed)];
    first += row.candidates.length;
    return choice[2] < 0 && printed.rows[row.sourceIndex]?.label ? [] : choice;
  });
  return { sheet: await describeOpenings(profile, walk), choices: Int32Array.from(choices) };
};

const toRowExample = async (profile: Profile, printed: PrintedScript, weights: Weights): Promise<RowExample> => {
  const speakers = await tallyBeliefs(profile, walk);
  const beliefs =
    weights.rows.length > 0 ? beliefsFrom(await labelRows(profile, weights.rows, walk)) : firstBeliefs(profile.rows);
  let kind = 0;
  const kinds = Uint8Array.from(profile.rows, (row) => {
    // Page furniture that was not recognised is best taken for a direction, or for more of what it interrupts.
    const own =
      printed.rows[row.sourceIndex]?.kind ??
      ({ heading: 'setting', label: 'cue', speech: 'direction', more: 'direction' } as const)[KINDS[kind] as string];
    return (kind = own ? KINDS.indexOf(own) : kind);
  });
  const sheets = [
    ...(await describeLooks(profile, speakers, walk)),
    await describeHabits(profile, speakers, beliefs, walk),
  ];
  return { sheets, joins: joinsOf(profile), kinds };
};

/** Trains each reading on fresh scripts, as the readings before it left them. */
export const trainWeights = async (
  plays: Play[],
  scriptCount: number,
  report: (step: string) => void,
): Promise<Weights> => {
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
        random.pick(SPEECH_COUNTS),
        (layout) => !isHeldOutLayout(layout),
        random,
      );
      const profile = await profileScript((await prepareRows(printed.source, walk)).body, lexicon, walk);
      await findLabels(profile, weights.openings, walk);
      examples.push(await toExample(profile, printed));
    }
    return examples;
  };

  for (let reading = 1; reading <= READINGS; reading++) {
    report(`labels, reading ${reading}`);
    weights.openings.push(fitOpenings(await collect((scriptCount * reading) / READINGS, toOpeningExample), random));
  }
  for (let reading = 1; reading <= READINGS; reading++) {
    report(`rows, reading ${reading}`);
    weights.rows.push(
      fitRows(
        await collect((scriptCount * reading) / READINGS, (profile, printed) =>
          toRowExample(profile, printed, weights),
        ),
        random,
      ),
    );
  }
  return weights;
};

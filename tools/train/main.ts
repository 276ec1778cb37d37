import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { isHeldOutPlay } from './heldOut';
import { readPlays } from './readTei';
import { trainWeights } from './trainWeights';

const WEIGHTS_FILE = new URL('../../core/extraction/model/weights.json', import.meta.url);

const { values, positionals } = parseArgs({ options: { evaluate: { type: 'boolean' } }, allowPositionals: true });
const plays = positionals.length === 1 ? readPlays(positionals[0]) : [];

if (plays.length === 0) {
  console.error('Usage: npm run train -- FOLDER [--evaluate], where FOLDER holds TEI plays as .xml or .xml.gz');
  process.exitCode = 2;
} else if (values.evaluate) {
  // Only this needs the shipped weights, which a training may be about to replace.
  const { evaluate } = await import('./evaluate');
  await evaluate(plays.filter(isHeldOutPlay));
} else {
  const weights = await trainWeights(
    plays.filter((play) => !isHeldOutPlay(play)),
    console.log,
  );
  writeFileSync(WEIGHTS_FILE, `${JSON.stringify(weights, null, 2)}\n`);
}

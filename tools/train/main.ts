import { writeFileSync } from 'node:fs';

import { isHeldOutPlay } from './heldOut';
import { readPlays } from './readTei';
import { trainWeights } from './trainWeights';

const WEIGHTS_FILE = new URL('../../core/extraction/model/weights.json', import.meta.url);
const SCRIPT_COUNT = Number(process.env.COUNT ?? 1400);

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run train -- FOLDER_OF_TEI_PLAYS');
  process.exit(2);
}

const plays = readPlays(folder).filter((play) => !isHeldOutPlay(play));
console.log(`Training on ${plays.length} plays`);
const weights = await trainWeights(plays, SCRIPT_COUNT, (step) => console.log(step, process.cpuUsage().user / 1e6));
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(weights, null, 2)}\n`);

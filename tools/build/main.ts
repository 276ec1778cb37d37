import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../launch/run.js';
import { compressFiles } from './compress';
import { exportApp } from './exportApp';
import { writeServiceWorker } from './serviceWorker';

const [target] = process.argv.slice(2);

// Built aside, so that a failed build leaves the last good one in place.
await mkdir(join(ROOT, 'dist'), { recursive: true });
const folder = await mkdtemp(join(ROOT, 'dist/building-'));

try {
  await exportApp(folder);
  await writeServiceWorker(folder);
  await compressFiles(folder);
  await rm(target, { recursive: true, force: true });
  await rename(folder, target);
} finally {
  await rm(folder, { recursive: true, force: true });
}

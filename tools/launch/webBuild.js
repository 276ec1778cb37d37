import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runTypeScript } from './run.js';

const SOURCES = [
  'App.tsx',
  'app.json',
  'assets',
  'core',
  'index.ts',
  'metro.config.cjs',
  'package-lock.json',
  'public',
  'src',
  'tools/build',
];
const TEST_CODE = /\.test\.tsx?$|^testing$/;

const WEB_DIR = join(ROOT, 'dist/web');
const FINGERPRINT_FILE = join(ROOT, 'dist/web.fingerprint');

const filesUnder = (root, path) => {
  if (!statSync(join(root, path)).isDirectory()) {
    return [path];
  }
  const names = readdirSync(join(root, path)).filter((name) => !TEST_CODE.test(name));
  return names.sort().flatMap((name) => filesUnder(root, `${path}/${name}`));
};

/** By content, as a checkout or a copy changes every file's date. */
export const fingerprint = (root, paths) => {
  const hash = createHash('sha256');
  for (const file of paths.flatMap((path) => filesUnder(root, path))) {
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
};

export const ensureWebBuild = async () => {
  const wanted = fingerprint(ROOT, SOURCES);
  if (existsSync(WEB_DIR) && existsSync(FINGERPRINT_FILE) && readFileSync(FINGERPRINT_FILE, 'utf8') === wanted) {
    return;
  }
  console.error('Building the web app. This takes a minute or two.');
  await runTypeScript('tools/build/main.ts', [WEB_DIR], { stdio: ['ignore', process.stderr, process.stderr] });
  writeFileSync(FINGERPRINT_FILE, wanted);
};

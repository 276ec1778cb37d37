import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readJson, ROOT, run } from './run.js';

/** npm's record of what it installed, which it writes last. */
const INSTALLED_LIST = 'node_modules/.package-lock.json';

export const hasLockedPackages = (root) => {
  if (!existsSync(join(root, INSTALLED_LIST))) {
    return false;
  }
  const installed = readJson(join(root, INSTALLED_LIST)).packages;
  return Object.entries(readJson(join(root, 'package-lock.json')).packages).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
};

export const ensurePackages = async () => {
  if (hasLockedPackages(ROOT)) {
    return;
  }
  console.error('Installing packages. The first time takes a few minutes.');
  // An update keeps what is there, which spares compiling SQLite again.
  const command = existsSync(join(ROOT, INSTALLED_LIST)) ? ['install', '--no-save'] : ['ci'];
  // These override what is inherited from NODE_ENV, `npm run -s`, `npm pack --dry-run` or `npm install -g`.
  const flags = ['--include=dev', '--loglevel=error', '--dry-run=false', '--global=false', '--prefix=.'];
  await run('npm', [...command, ...flags, '--no-audit', '--no-fund'], {
    // Standard output is kept for the command's own result.
    stdio: ['ignore', process.stderr, process.stderr],
    shell: process.platform === 'win32',
    // This install packs nothing, and the scripts that it may run are those in package.json's `allowScripts`.
    env: { npm_package_resolved: undefined, npm_config_allow_scripts: undefined },
  });
};

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { hasLockedPackages } from './packages.js';
import { ROOT, run } from './run.js';
import { fingerprint } from './webBuild.js';

let folder: string;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'rehearsal-launch-'));
});

afterEach(() => rmSync(folder, { recursive: true }));

const write = (path: string, content: string | object) => {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), typeof content === 'string' ? content : JSON.stringify(content));
};

test('packages are installed when one is missing or of another version, unless it is for another system', () => {
  const install = (version: string) =>
    write('node_modules/.package-lock.json', { packages: { 'node_modules/a': { version } } });
  write('package-lock.json', {
    packages: {
      '': {},
      'node_modules/a': { version: '2.0.0' },
      'node_modules/a-darwin': { version: '2.0.0', optional: true },
    },
  });
  expect(hasLockedPackages(folder)).toBe(false);
  install('1.0.0');
  expect(hasLockedPackages(folder)).toBe(false);
  install('2.0.0');
  expect(hasLockedPackages(folder)).toBe(true);
});

test('the web app is built again after a change to its sources, but not to their tests', () => {
  write('src/screens/a.ts', 'one');
  const first = fingerprint(folder, ['src']);
  write('src/screens/a.ts', 'one');
  write('src/screens/a.test.ts', 'test');
  write('src/testing/fake.ts', 'fake');
  expect(fingerprint(folder, ['src'])).toBe(first);
  write('src/screens/a.ts', 'two');
  expect(fingerprint(folder, ['src'])).not.toBe(first);
});

test('a failing step fails the command with its status', async () => {
  await expect(run(process.execPath, ['-e', 'process.exit(3)'])).rejects.toMatchObject({ status: 3 });
});

describe('npm run', () => {
  const npm = (args: string[], env = {}) =>
    spawn('npm', ['--prefix', ROOT, 'run', '-s', ...args], { cwd: folder, env: { ...process.env, ...env } });

  test('extract finds a file where the user is, and prints only its JSON', async () => {
    write('plays/duet.txt', 'ANN: Is it late?\n\nBOB: Very.\n\nANN: Then go home.\n\nBOB: This is my home.\n');
    const { stdout } = npm(['extract', '--', '--names', 'ANN,BOB', 'plays/duet.txt']);
    const result = JSON.parse((await stdout.toArray()).join(''));
    expect(result.file).toBe('plays/duet.txt');
    expect(result.scenes[0].lines).toHaveLength(4);
  });

  test('start stops its server when it is told to stop', async () => {
    write('web/index.html', 'The app');
    const start = npm(['start'], {
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: join(folder, 'data'),
      WEB_DIR: join(folder, 'web'),
    });
    const address = await new Promise<string>((resolve) => {
      start.stdout.on('data', (printed) => /http:\/\/[\d.:]+/.exec(printed)?.forEach(resolve));
    });
    try {
      expect(await (await fetch(address)).text()).toBe('The app');
    } finally {
      start.kill('SIGTERM');
    }
    await once(start, 'close');
    await expect(fetch(address)).rejects.toThrow();
  });
});

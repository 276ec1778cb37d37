import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { constants } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const SIGNAL_STATUS_BASE = 128;

/** A program failed or was stopped. It has said why itself. */
export class StepError extends Error {
  constructor(program, status) {
    super(`${program} ended with status ${status}.`);
    this.status = status;
  }
}

export const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Runs a program to its end, passing on any request to stop. The options are those of `spawn`, but `env` only adds. */
export const run = async (program, args, { env, ...options } = {}) => {
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options, env: { ...process.env, ...env } });
  let stoppedBy = null;
  const stop = (signal) => {
    stoppedBy = signal;
    child.kill(signal);
  };
  STOP_SIGNALS.forEach((signal) => process.on(signal, stop));
  const [status, killedBy] = await once(child, 'exit').finally(() => {
    STOP_SIGNALS.forEach((signal) => process.off(signal, stop));
  });
  // A step that was told to stop may still exit with 0, and the next one must not start.
  const signal = killedBy ?? stoppedBy;
  if (signal || status !== 0) {
    throw new StepError(program, signal ? SIGNAL_STATUS_BASE + constants.signals[signal] : status);
  }
};

/** Runs an installed package's command with this Node, which needs no shell on any system. */
export const runTool = (packageName, args, options, command = packageName) => {
  const folder = join(ROOT, 'node_modules', packageName);
  const { bin } = readJson(join(folder, 'package.json'));
  return run(process.execPath, [join(folder, typeof bin === 'string' ? bin : bin[command]), ...args], options);
};

export const runTypeScript = (file, args, options) => {
  const loader = pathToFileURL(join(ROOT, 'node_modules/tsx/dist/loader.mjs')).href;
  return run(process.execPath, ['--import', loader, join(ROOT, file), ...args], options);
};

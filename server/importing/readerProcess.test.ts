import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';

/** In a container without an init process, an ended orphan stays listed as a zombie. */
const isRunning = (id: number) => {
  try {
    process.kill(id, 0);
    return !existsSync('/proc') || !/\) Z /.test(readFileSync(`/proc/${id}/stat`, 'utf8'));
  } catch {
    return false;
  }
};

it('ends when its parent is killed, even in the middle of a file', async () => {
  const script = fileURLToPath(new URL('testing/stuckParent.ts', import.meta.url));
  const parent = spawn(process.execPath, ['--import', 'tsx', script], { stdio: ['ignore', 'pipe', 'inherit'] });
  const readerId = Number(await once(parent.stdout, 'data'));
  expect(isRunning(readerId)).toBe(true);
  parent.kill('SIGKILL');
  await expect.poll(() => isRunning(readerId), { timeout: 30_000 }).toBe(false);
});

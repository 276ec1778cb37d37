import { expect } from 'vitest';

/** Polls for as long as a slow machine may need. */
export const eventually = <Value>(read: () => Value | Promise<Value>) =>
  expect.poll(read, { timeout: 60_000, interval: 25 });

import { setTimeout as sleep } from 'node:timers/promises';

/** Leaves the processor to others, and gives the compiler's threads time to catch up. */
const REST_MS = 40;

interface Inbox {
  once(event: 'message', listener: () => void): unknown;
}

/**
 * Node runs code several times slower until it has seen it run, so a thread that waits for its first task goes through
 * a sample meanwhile. It stops when `inbox` gets a message, which waits for one round at most.
 */
export const warmUp = async (inbox: Inbox, rounds: number, round: () => Promise<unknown>): Promise<void> => {
  let isWanted = false;
  inbox.once('message', () => (isWanted = true));
  for (let done = 0; done < rounds; done++) {
    await sleep(REST_MS, undefined, { ref: false });
    if (isWanted) {
      return;
    }
    await round();
  }
};

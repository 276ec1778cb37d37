import { Problem } from '../../core/contract/problems';

type Gate = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Lets `width` tasks run at once, in order of arrival. One that finds the queue full is refused as `busy`. */
export const createGate = (width: number, maxWaiting: number): Gate => {
  const waiting: (() => void)[] = [];
  let running = 0;
  return async (work) => {
    if (running < width) {
      running += 1;
    } else if (waiting.length < maxWaiting) {
      await new Promise<void>((resolve) => waiting.push(resolve));
    } else {
      throw new Problem('busy');
    }
    try {
      return await work();
    } finally {
      const next = waiting.shift();
      if (next) {
        next();
      } else {
        running -= 1;
      }
    }
  };
};

import type { Clock } from '../engine/parts';

interface ManualClock extends Clock {
  advance: (ms: number) => void;
}

/** Tells the real time plus what it was advanced by. Its timers fire only when it is advanced. */
export const createManualClock = (): ManualClock => {
  const timers = new Set<{ dueAt: number; task: () => void }>();
  let elapsed = 0;
  return {
    now: () => Date.now() + elapsed,
    after: (delayMs, task) => {
      const timer = { dueAt: elapsed + delayMs, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance: (ms) => {
      elapsed += ms;
      for (const timer of [...timers].sort((a, b) => a.dueAt - b.dueAt)) {
        if (timer.dueAt <= elapsed && timers.delete(timer)) {
          timer.task();
        }
      }
    },
  };
};

export interface Turns {
  /** `work` reads the present state, so one that is still waiting under the same name does for this one too. */
  take: (queue: string, name: string, work: () => Promise<void>) => void;
  settled: () => Promise<unknown>;
}

/** Runs the tasks of each queue one after another, so that an older state is never sent after a newer one. */
export const createTurns = (onError: (error: unknown) => void): Turns => {
  const queues = new Map<string, { waiting: Map<string, () => Promise<void>>; done: Promise<void> }>();

  const drain = async (queue: string, waiting: Map<string, () => Promise<void>>): Promise<void> => {
    for (const [name, work] of waiting) {
      waiting.delete(name);
      await work().catch(onError);
    }
    queues.delete(queue);
  };

  return {
    take: (queue, name, work) => {
      const running = queues.get(queue);
      if (running) {
        running.waiting.set(name, work);
      } else {
        const waiting = new Map([[name, work]]);
        queues.set(queue, { waiting, done: Promise.resolve().then(() => drain(queue, waiting)) });
      }
    },
    settled: () => Promise.all([...queues.values()].map(({ done }) => done)),
  };
};

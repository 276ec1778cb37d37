/** `interrupted` covers both a stop that was asked for and one forced from outside. */
export type SoundOutcome = 'done' | 'failed' | 'interrupted';

interface Attempt {
  settle: (outcome: SoundOutcome) => void;
  /** Settles so unless something else does first. Replaces the earlier deadline. */
  deadline: (ms: number, outcome: SoundOutcome) => void;
}

/**
 * Runs something that reports through callbacks which may come twice, late or never. It settles once,
 * and the clean-up that `begin` returns runs before anything else can start.
 */
export const attempt = (signal: AbortSignal, begin: (attempt: Attempt) => (() => void) | void): Promise<SoundOutcome> =>
  new Promise((resolve) => {
    if (signal.aborted) {
      resolve('interrupted');
      return;
    }
    let isSettled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let cleanUp: (() => void) | void;

    const interrupt = (): void => settle('interrupted');
    const settle: Attempt['settle'] = (outcome) => {
      if (!isSettled) {
        isSettled = true;
        clearTimeout(timer);
        signal.removeEventListener('abort', interrupt);
        resolve(outcome);
        cleanUp?.();
      }
    };
    const deadline: Attempt['deadline'] = (ms, outcome) => {
      clearTimeout(timer);
      timer = isSettled ? undefined : setTimeout(() => settle(outcome), ms);
    };

    signal.addEventListener('abort', interrupt);
    try {
      cleanUp = begin({ settle, deadline });
      if (isSettled) {
        cleanUp?.();
      }
    } catch {
      settle('failed');
    }
  });

export const wait = (ms: number, signal: AbortSignal): Promise<SoundOutcome> =>
  attempt(signal, ({ deadline }) => deadline(ms, 'done'));

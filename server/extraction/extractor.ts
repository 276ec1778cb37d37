import { Worker } from 'node:worker_threads';
import { Problem, type ProblemCode } from '../../core/contract/problems';
import type { ExtractionResult } from '../../core/extraction/result';
import type { Json } from '../database/json';
import type { ClaimedJob } from './jobs';

const HEAP_LIMIT_MB = 1024;
/** Room for all that a full-length play allocates, which the collector would otherwise copy over and over. */
const YOUNG_HEAP_MB = 192;

/** A worker does not inherit tsx from the thread that starts it. */
const WORKER_ENTRY = new URL('./workerEntry.js', import.meta.url);

export type WorkerMessage = { progress: number } | { result: Json<ExtractionResult> } | { problem: ProblemCode };

/** Runs one job at a time. */
export interface Extractor {
  extract: (
    job: ClaimedJob,
    onProgress: (progress: number) => void,
    signal: AbortSignal,
  ) => Promise<Json<ExtractionResult>>;
  warm: () => void;
  close: () => Promise<void>;
}

/** Extracts in a thread of its own, and passes only stored JSON to and fro, so that live cues never wait for it. */
export const createExtractor = (): Extractor => {
  let worker: Worker | undefined;

  const warm = (): Worker => {
    if (!worker) {
      const started = new Worker(WORKER_ENTRY, {
        execArgv: [],
        resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB, maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
      });
      worker = started.on('error', () => {
        worker = worker === started ? undefined : worker;
      });
    }
    return worker;
  };

  const close = async (): Promise<void> => {
    const stopping = worker;
    worker = undefined;
    await stopping?.terminate();
  };

  const extract: Extractor['extract'] = (job, onProgress, signal) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const thread = warm();
      const settle = (outcome: () => void): void => {
        thread.off('message', onMessage).off('error', onError);
        signal.removeEventListener('abort', onAbort);
        outcome();
      };
      const onError = (error: unknown): void => settle(() => reject(error));
      const onAbort = (): void => {
        void close();
        onError(signal.reason);
      };
      const onMessage = (message: WorkerMessage): void => {
        if ('progress' in message) {
          onProgress(message.progress);
        } else if ('result' in message) {
          settle(() => resolve(message.result));
        } else {
          onError(new Problem(message.problem));
        }
      };
      thread.on('message', onMessage).on('error', onError).postMessage(job);
      signal.addEventListener('abort', onAbort);
    });

  return { extract, warm, close };
};

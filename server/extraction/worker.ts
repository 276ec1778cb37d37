import { parentPort } from 'node:worker_threads';
import { Problem } from '../../core/contract/problems';
import { extractScript } from '../../core/extraction/extractScript';
import { MAX_LINES } from '../../core/plans/limits';
import { fromJson, toJson } from '../database/json';
import type { WorkerMessage } from './extractor';
import type { ClaimedJob } from './jobs';

const post = (message: WorkerMessage): void => parentPort?.postMessage(message);

const extract = async ({ source, cast }: ClaimedJob): Promise<WorkerMessage> => {
  const result = await extractScript(fromJson(source), fromJson(cast), {
    onProgress: (progress) => post({ progress }),
  });
  const lineCount = result.scenes.reduce((sum, scene) => sum + scene.lines.length, 0);
  return lineCount > MAX_LINES ? { problem: 'too_many_lines' } : { result: toJson(result) };
};

// Any other error ends the thread, and reaches the server as its `error` event.
parentPort?.on('message', (job: ClaimedJob) => {
  void extract(job).then(post, (error: unknown) =>
    error instanceof Problem ? post({ problem: error.code }) : Promise.reject(error),
  );
});

import { Worker } from 'node:worker_threads';
import { Problem } from '../../core/contract/problems';
import type { ReaderTasks, TaskReply, TaskRequest } from './readerTask';

/**
 * A file can keep this process's main thread busy, and a heap limit doesn't count buffers. So a second thread ends
 * the process when it outgrows its memory, or outlives its parent.
 */
const WATCHDOG = `
  const { maxBytes, parentId } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes || process.ppid !== parentId) process.kill(process.pid, 'SIGKILL');
  }, 25);`;

const [maxBytes, parentId] = process.argv.slice(2).map(Number);
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: { maxBytes, parentId } }).unref();

// Each reader loads on first use, so that a single run of the command line pays only for its own kind of file.
const tasks: ReaderTasks = {
  pdfPages: async (...args) => (await import('./pdf/readPdfPages')).readPdfPages(...args),
  word: async (bytes) => (await import('./word/readWord')).readWord(bytes),
  text: async (bytes) => (await import('./readText')).readText(bytes),
  warm: async () => {
    await Promise.all([import('./pdf/readPdfPages'), import('./word/readWord')]);
  },
};

const answer = async ({ name, args }: TaskRequest): Promise<TaskReply> => {
  try {
    return { result: await Reflect.apply(tasks[name], tasks, args) };
  } catch (error) {
    return { problem: error instanceof Problem ? error.code : 'damaged_file' };
  }
};

process.on('message', (request: TaskRequest) => {
  void answer(request).then((reply) => process.send?.(reply));
});
// pdf.js leaves promises behind on a damaged file; the task's own reply tells how the read went.
process.on('unhandledRejection', () => undefined);

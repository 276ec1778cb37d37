import { availableParallelism } from 'node:os';
import { Problem } from '../../core/contract/problems';
import { MAX_READ_MEMORY_BYTES, MAX_READ_MS } from '../../core/plans/limits';
import { fileKindOf, type FileKind } from './fileKind';
import { pdfSource } from './pdf/pdfSource';
import { ReaderProcess } from './readerProcess';
import type { ReadFile } from './readerTask';

export interface ReaderPool {
  /** Rejects with a `Problem` that names the cause, or with the signal's reason. */
  read(bytes: Uint8Array, fileName: string, signal?: AbortSignal): Promise<ReadFile>;
  /** Starts the processes ahead of the first file, and keeps them started. */
  warm(): void;
  close(): Promise<void>;
}

const LIMITS = { readMs: MAX_READ_MS, memoryBytes: MAX_READ_MEMORY_BYTES, waitingFiles: 32 };
export const POOL_SIZE = 3;
/** Fewer than the pool has, so that one huge file leaves a process for everyone else. */
const MAX_PROCESSES_PER_FILE = 2;
const MIN_SHARED_FILE_BYTES = 64 * 1024;
const RETRY_AFTER_SECONDS = 10;

const readWith = async (readers: ReaderProcess[], kind: FileKind, bytes: Uint8Array): Promise<ReadFile> => {
  if (kind !== 'pdf') {
    return { ...(await readers[0].run(kind, bytes)), pageCount: 1, imagePages: [] };
  }
  const shares = await Promise.all(readers.map((reader, i) => reader.run('pdfPages', bytes, i, readers.length)));
  return pdfSource(shares.flat());
};

export const createReaderPool = (limits: Partial<typeof LIMITS> = {}): ReaderPool => {
  const { readMs, memoryBytes, waitingFiles } = { ...LIMITS, ...limits };
  const all = new Set<ReaderProcess>();
  let idle: ReaderProcess[] = [];
  const waiting = new Set<() => void>();
  let isWarm = false;
  let isClosed = false;

  const start = (): ReaderProcess => {
    const reader = new ReaderProcess(memoryBytes / MAX_PROCESSES_PER_FILE);
    all.add(reader);
    void reader.ended.then(() => {
      all.delete(reader);
      idle = idle.filter((other) => other !== reader);
      wakeWaiting();
    });
    return reader;
  };

  const topUp = (): void => {
    while (isWarm && !isClosed && all.size < POOL_SIZE) {
      const reader = start();
      idle.push(reader);
      reader.run('warm').catch(() => undefined);
    }
  };

  const hasRoom = (): boolean => idle.length > 0 || all.size < POOL_SIZE;

  const wakeWaiting = (): void => {
    for (const wake of waiting) {
      if (isClosed || hasRoom()) {
        wake();
      }
    }
  };

  /** Only processes that are running anyway share a file, and never the last idle one. */
  const take = (isShared: boolean): ReaderProcess[] => {
    const count = isShared && availableParallelism() > 1 ? Math.min(MAX_PROCESSES_PER_FILE, idle.length - 1) : 1;
    return idle.length > 0 ? idle.splice(0, Math.max(1, count)) : [start()];
  };

  const acquire = (isShared: boolean, signal?: AbortSignal): Promise<ReaderProcess[]> =>
    new Promise((resolve, reject) => {
      const wake = (): void => {
        waiting.delete(wake);
        signal?.removeEventListener('abort', wake);
        if (signal?.aborted) {
          reject(signal.reason);
        } else if (isClosed || !hasRoom()) {
          reject(new Problem('busy', RETRY_AFTER_SECONDS));
        } else {
          resolve(take(isShared));
        }
      };
      if (isClosed || signal?.aborted || hasRoom() || waiting.size >= waitingFiles) {
        wake();
      } else {
        waiting.add(wake);
        signal?.addEventListener('abort', wake);
      }
    });

  const release = (reader: ReaderProcess): void => {
    if (reader.isReusable) {
      idle.unshift(reader);
      wakeWaiting();
    } else {
      reader.kill();
      void reader.ended.then(topUp);
    }
  };

  const read: ReaderPool['read'] = async (bytes, fileName, signal) => {
    const kind = fileKindOf(bytes, fileName);
    const readers = await acquire(kind === 'pdf' && bytes.length >= MIN_SHARED_FILE_BYTES, signal);
    const stop = (): void => readers.forEach((reader) => reader.kill());
    const deadline = setTimeout(stop, readMs);
    signal?.addEventListener('abort', stop);
    try {
      signal?.throwIfAborted();
      return await readWith(readers, kind, bytes);
    } catch (error) {
      signal?.throwIfAborted();
      throw isClosed ? new Problem('busy', RETRY_AFTER_SECONDS) : error;
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', stop);
      readers.forEach(release);
    }
  };

  return {
    read,
    warm: () => {
      isWarm = true;
      topUp();
    },
    close: async () => {
      isClosed = true;
      wakeWaiting();
      all.forEach((reader) => reader.kill());
      await Promise.all([...all].map((reader) => reader.ended));
    },
  };
};

import { Problem, PROBLEM_STATUS, type ProblemCode } from '../../core/contract/problems';
import type { Bytes, Parts } from '../store/engine/parts';
import { OfflineError } from './offlineError';

const REPLY_TIMEOUT_MS = 20_000;
/** The slowest transfer that is still waited for: a class on one poor access point. */
const SLOWEST_BYTES_PER_MS = 10;
/** Stands in for the size of a reply that does not state it. */
const UNSTATED_REPLY_BYTES = 1_000_000;

export interface Call {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string | Bytes;
  /** How long the server may work before it answers. */
  workMs?: number;
  signals: (AbortSignal | undefined)[];
}

const problemIn = async (response: Response): Promise<Error> => {
  const reply = (await response.json().catch(() => null)) as { error?: string } | null;
  if (reply?.error && reply.error in PROBLEM_STATUS) {
    return new Problem(reply.error as ProblemCode, Number(response.headers.get('retry-after')) || undefined);
  }
  // Not our server's words: a proxy's, or a Wi-Fi login page's.
  switch (response.status) {
    case PROBLEM_STATUS.too_large:
      return new Problem('too_large');
    case PROBLEM_STATUS.server_error:
      return new Problem('server_error');
    default:
      return new OfflineError();
  }
};

/** One exchange, which always ends: in its result, a `Problem`, an `OfflineError` or the caller's own abort. */
export const exchange = async <Result>(
  { fetch, clock }: Pick<Parts, 'fetch' | 'clock'>,
  { url, signals, workMs = 0, ...init }: Call,
  read: (response: Response) => Promise<Result>,
): Promise<Result> => {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const allowFor = (bytes: number, extraMs = 0): (() => void) =>
    clock.after(REPLY_TIMEOUT_MS + extraMs + bytes / SLOWEST_BYTES_PER_MS, abort);
  let cancelTimeout = allowFor(init.body?.length ?? 0, workMs);
  signals.forEach((signal) => (signal?.aborted ? abort() : signal?.addEventListener('abort', abort)));
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    cancelTimeout();
    cancelTimeout = allowFor(Number(response.headers.get('content-length') ?? UNSTATED_REPLY_BYTES));
    if (!response.ok) {
      throw await problemIn(response);
    }
    return await read(response);
  } catch (error) {
    if (error instanceof Problem) {
      throw error;
    }
    throw signals.find((signal) => signal?.aborted)?.reason ?? new OfflineError();
  } finally {
    cancelTimeout();
    signals.forEach((signal) => signal?.removeEventListener('abort', abort));
  }
};

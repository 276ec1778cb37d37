import { S3mini, S3ServiceError } from 's3mini';
import { Problem, PROBLEM_STATUS } from '../../core/contract/problems';
import type { BucketSettings } from '../settings';
import type { AudioStore } from './audioStore';

const REQUEST_TIMEOUT_MS = 30_000;

export const openBucket = async (settings: BucketSettings): Promise<AudioStore> => {
  const bucket = new S3mini({ ...settings, requestAbortTimeout: REQUEST_TIMEOUT_MS });
  const isThere = await bucket.bucketExists().catch((cause: Error) => {
    throw new Error(`The bucket at ${settings.endpoint} cannot be opened: ${cause.message}`, { cause });
  });
  if (!isThere) {
    throw new Error(`There is no bucket at ${settings.endpoint}, or these keys may not use it.`);
  }
  return {
    put: async (key, bytes) => {
      await bucket.putObject(key, bytes).catch((error: unknown) => {
        const isFull = error instanceof S3ServiceError && error.status === PROBLEM_STATUS.storage_full;
        throw isFull ? new Problem('storage_full') : error;
      });
    },
    get: async (key) => {
      const bytes = await bucket.getObjectArrayBuffer(key);
      return bytes && Buffer.from(bytes);
    },
    remove: async (key) => {
      await bucket.deleteObject(key);
    },
  };
};

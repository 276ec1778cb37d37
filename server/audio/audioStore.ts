import type { StorageSettings } from '../settings';

/** Keys are the server's own random ids, and each is written once. */
export interface AudioStore {
  /** Resolves once the audio would survive a crash. */
  put: (key: string, bytes: Buffer) => Promise<void>;
  get: (key: string) => Promise<Buffer | null>;
  /** A missing key is no fault. */
  remove: (key: string) => Promise<void>;
}

export const openAudioStore = async ({ bucket, dataDir }: StorageSettings): Promise<AudioStore> =>
  bucket ? (await import('./bucket')).openBucket(bucket) : (await import('./folder')).openFolder(dataDir);

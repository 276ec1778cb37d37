import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { errorCode } from '../errors';
import { makePrivateFolder, syncFolder } from '../files';
import type { AudioStore } from './audioStore';

export const AUDIO_FOLDER = 'audio';

export const openFolder = async (dataDir: string): Promise<AudioStore> => {
  const folder = join(dataDir, AUDIO_FOLDER);
  await makePrivateFolder(folder);
  return {
    put: async (key, bytes) => {
      await writeFile(join(folder, key), bytes, { flush: true, mode: 0o600 });
      await syncFolder(folder);
    },
    get: (key) =>
      readFile(join(folder, key)).catch((error: unknown) =>
        errorCode(error) === 'ENOENT' ? null : Promise.reject(error),
      ),
    remove: (key) => rm(join(folder, key), { force: true }),
  };
};

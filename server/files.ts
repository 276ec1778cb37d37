import { mkdir, open } from 'node:fs/promises';

/** Scripts and pupils' voices are for the server's own user only. */
export const makePrivateFolder = async (path: string): Promise<void> => {
  await mkdir(path, { recursive: true, mode: 0o700 });
};

/** Makes a new file's name survive a power cut. Windows has no such call. */
export const syncFolder = async (path: string): Promise<void> => {
  if (process.platform !== 'win32') {
    const folder = await open(path, 'r');
    await folder.sync().finally(() => folder.close());
  }
};

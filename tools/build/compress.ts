import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

const COMPRESSIBLE = /\.(css|html|ico|js|json|ttf|wasm|webmanifest)$/;

/** Puts a Brotli copy beside each file, at a strength that would be too slow for every request. */
export const compressFiles = async (folder: string): Promise<void> => {
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path)));
    }),
  );
};

import { text } from 'node:stream/consumers';
import { SaxesParser } from 'saxes';
import { fromBufferPromise } from 'yauzl';

/** The XML of a Word file by path. Throws unless every part is well-formed. */
export const wordParts = async (bytes: Uint8Array): Promise<Record<string, string>> => {
  const zip = await fromBufferPromise(Buffer.from(bytes));
  const parts: Record<string, string> = {};
  for await (const entry of zip.eachEntry()) {
    if (!entry.fileName.endsWith('/')) {
      parts[entry.fileName] = await text(await zip.openReadStreamPromise(entry));
      new SaxesParser().write(parts[entry.fileName]).close();
    }
  }
  return parts;
};

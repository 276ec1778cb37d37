import { posix } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { Problem } from '../../../core/contract/problems';
import { MAX_UNPACKED_BYTES } from '../../../core/plans/limits';
import { childrenOf, parseXml, type XmlElement } from './xml';

/** The parts of a .docx that hold its text and decide how that looks. */
interface WordPackage {
  styles?: XmlElement;
  numbering?: XmlElement;
  readBody(onBlock: (block: XmlElement) => void): Promise<void>;
}

/** The stated sizes can be trusted here, since yauzl fails a stream that runs past its own. */
const listEntries = (zip: ZipFile): Promise<Map<string, Entry>> =>
  new Promise((resolve, reject) => {
    const entries = new Map<string, Entry>();
    let unpackedBytes = 0;
    zip.on('entry', (entry: Entry) => {
      entries.set(entry.fileName.toLowerCase(), entry);
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        reject(new Problem('unpacked_too_large'));
      } else if (entry.isEncrypted()) {
        reject(new Problem('password_protected'));
      } else {
        zip.readEntry();
      }
    });
    zip.on('end', () => resolve(entries));
    zip.on('error', reject);
    zip.readEntry();
  });

export const openWordPackage = async (bytes: Uint8Array): Promise<WordPackage> => {
  const open = promisify<Buffer, yauzl.Options, ZipFile>(yauzl.fromBuffer);
  const zip = await open(Buffer.from(bytes), { lazyEntries: true });
  const entries = await listEntries(zip);
  const openEntry = promisify<Entry, Readable>(zip.openReadStream.bind(zip));

  const readPart = async (path = '', onBlock?: (block: XmlElement) => void): Promise<XmlElement | undefined> => {
    const entry = entries.get(path.toLowerCase());
    return entry && parseXml((await openEntry(entry)).setEncoding('utf8'), onBlock);
  };

  /** The paths of the parts that a part points to, by the last word of each link's type. */
  const linksOf = async (path: string): Promise<Map<string, string>> => {
    const folder = posix.dirname(path);
    const links = await readPart(posix.join(folder, '_rels', `${posix.basename(path)}.rels`));
    return new Map(
      childrenOf(links, 'Relationship').map(({ attributes: { Type = '', Target = '' } }) => [
        posix.basename(Type),
        posix.resolve('/', folder, Target).slice(1),
      ]),
    );
  };

  const mainPath = (await linksOf('')).get('officeDocument');
  if (!mainPath) {
    throw new Problem('unsupported_file');
  }
  const links = await linksOf(mainPath);
  return {
    styles: await readPart(links.get('styles')),
    numbering: await readPart(links.get('numbering')),
    readBody: async (onBlock) => {
      const root = await readPart(mainPath, onBlock);
      if (root?.name !== 'document') {
        throw new Problem(root ? 'unsupported_file' : 'damaged_file');
      }
    },
  };
};

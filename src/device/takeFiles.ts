import { Directory, File, Paths } from 'expo-file-system';
import { Problem } from '../../core/contract/problems';
import type { TakeFiles } from '../store/engine/parts';

/** Found afresh each time, and never stored: iOS moves an app's folders when it is updated. */
const folder = (): Directory => new Directory(Paths.document, 'takes');

const fileOf = (name: string): File => new File(folder(), name);

export const takeFiles: TakeFiles = {
  write: async (name, bytes) => {
    // iOS reports a full disk in the phone's language, and Android may write a part and report nothing.
    if (Paths.availableDiskSpace < bytes.length) {
      throw new Problem('storage_full');
    }
    folder().create({ idempotent: true });
    fileOf(name).write(bytes);
    if (fileOf(name).size !== bytes.length) {
      throw new Problem('storage_full');
    }
  },
  read: async (name) => (fileOf(name).exists ? fileOf(name).bytes() : null),
  uri: async (name) => fileOf(name).uri,
  remove: async (name) => {
    if (fileOf(name).exists) {
      fileOf(name).delete();
    }
  },
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
};

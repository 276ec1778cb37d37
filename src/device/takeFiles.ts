import { Directory, File, Paths } from 'expo-file-system';
import type { TakeFiles } from '../store/engine/parts';

/** Found afresh each time, and never stored: iOS moves an app's folders when it is updated. */
const folder = (): Directory => new Directory(Paths.document, 'takes');

const fileOf = (name: string): File => new File(folder(), name);

export const takeFiles: TakeFiles = {
  write: async (name, bytes) => {
    folder().create({ idempotent: true });
    fileOf(name).write(bytes);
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

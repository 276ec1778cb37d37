import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportedFile } from '../../core/export/exportScript';

export const shareFile = async ({ name, mimeType, bytes }: ExportedFile): Promise<void> => {
  // The file stays in the cache, as on Android the chosen app may read it long after the sheet has closed.
  const folder = new Directory(Paths.cache, 'exports');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
};

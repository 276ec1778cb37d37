import type { ExportedFile } from '../../core/export/exportScript';

/** Safari asks before it downloads, and reads the file only then. */
const KEPT_MS = 5 * 60_000;

export const shareFile = async ({ name, mimeType, bytes }: ExportedFile): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
};

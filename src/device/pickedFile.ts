import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  size: number;
  read: () => Promise<Uint8Array>;
  discard: () => void;
}

/** The picker's own copy in the cache. It is measured there, as a cloud drive on Android may state no size. */
export const openPickedFile = ({ uri }: DocumentPickerAsset): PickedFile => {
  const file = new File(uri);
  return { size: file.size, read: () => file.bytes(), discard: () => file.delete() };
};

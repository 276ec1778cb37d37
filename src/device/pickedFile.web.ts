import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from './pickedFile';

export const openPickedFile = ({ file, uri }: DocumentPickerAsset): PickedFile => ({
  size: file!.size,
  read: async () => new Uint8Array(await file!.arrayBuffer()),
  discard: () => URL.revokeObjectURL(uri),
});

import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPickedBytes = async (asset: DocumentPickerAsset): Promise<Uint8Array> =>
  new Uint8Array(await asset.file!.arrayBuffer());

import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const readPickedBytes = (asset: DocumentPickerAsset): Promise<Uint8Array> => new File(asset.uri).bytes();

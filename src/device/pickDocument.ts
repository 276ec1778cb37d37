import { getDocumentAsync } from 'expo-document-picker';
import { Problem } from '../../core/contract/problems';
import { MAX_FILE_BYTES } from '../../core/plans/limits';
import { MIME_TYPES } from '../../core/reading/mimeTypes';
import { openPickedFile } from './pickedFile';

export interface PickedDocument {
  name: string;
  bytes: Uint8Array;
}

/** Null when the user closes the picker. */
export const pickDocument = async (): Promise<PickedDocument | null> => {
  // On the web, the default would first copy the whole file into a string.
  const { assets } = await getDocumentAsync({ type: Object.values(MIME_TYPES), base64: false });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const file = openPickedFile(asset);
  try {
    if (file.size > MAX_FILE_BYTES) {
      throw new Problem('file_too_large');
    }
    return { name: asset.name, bytes: await file.read() };
  } finally {
    file.discard();
  }
};

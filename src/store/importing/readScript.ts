import type { SourceType } from '../../../core/contract/projects';
import type { Source } from '../../../core/extraction/source';
import { plainSource } from '../../../core/reading/plainSource';
import type { PickedDocument } from '../../device/pickDocument';
import { uploadDocument } from '../request';

export interface ReadScript {
  source: Source;
  sourceType: SourceType;
  imagePages: number[];
  /** The file's name, less its extension. */
  fileTitle?: string;
}

/** Only plain text is read on the device. The server tells any other file by its content, whatever its name. */
export const needsServer = ({ name }: PickedDocument): boolean => !/\.txt$/i.test(name);

export const readPasted = (text: string): ReadScript => ({
  source: plainSource(text),
  sourceType: 'paste',
  imagePages: [],
});

export const readDocument = async (document: PickedDocument, signal: AbortSignal): Promise<ReadScript> => {
  const fileTitle = document.name.replace(/\.\w+$/, '');
  if (needsServer(document)) {
    const { text, layout, imagePages } = await uploadDocument(document, signal);
    return {
      source: { text, layout },
      sourceType: /\.pdf$/i.test(document.name) ? 'pdf' : 'docx',
      imagePages,
      fileTitle,
    };
  }
  const { decodeText } = await import('../../device/decodeText');
  return { ...readPasted(decodeText(document.bytes)), sourceType: 'txt', fileTitle };
};

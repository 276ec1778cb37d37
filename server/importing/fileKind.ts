import { Problem } from '../../core/contract/problems';
import { MAX_FILE_BYTES } from '../../core/plans/limits';

export type FileKind = 'pdf' | 'word' | 'text';

/** A PDF's header may follow a little junk, such as a mail program leaves. */
const PDF_HEADER_REACH_BYTES = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** The container of Word 97 files, and of today's Office files once they have a password. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';

const compoundFileProblem = (file: Buffer): Problem => {
  if (file.includes('EncryptedPackage', 0, 'utf16le')) {
    return new Problem('password_protected');
  }
  return new Problem(file.includes('WordDocument', 0, 'utf16le') ? 'old_word_format' : 'unsupported_file');
};

/** Goes by content, since files get renamed, and refuses what can be refused without reading it. */
export const fileKindOf = (bytes: Uint8Array, fileName: string): FileKind => {
  if (bytes.length === 0) {
    throw new Problem('empty_file');
  }
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Problem('file_too_large');
  }
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const opening = file.toString('latin1', 0, PDF_HEADER_REACH_BYTES);
  if (opening.startsWith(COMPOUND_FILE_SIGNATURE)) {
    throw compoundFileProblem(file);
  }
  if (opening.startsWith(ZIP_SIGNATURE)) {
    return 'word';
  }
  if (/%PDF-\d/.test(opening)) {
    return 'pdf';
  }
  // A failed download or copy often leaves zeros where the document should be.
  if (/\.(pdf|docx)$/i.test(fileName) && opening.startsWith('\0\0\0\0')) {
    throw new Problem('damaged_file');
  }
  return 'text';
};

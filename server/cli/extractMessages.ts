import type { ProblemCode } from '../../core/contract/problems';
import {
  MAX_CAST,
  MAX_FILE_BYTES,
  MAX_LINES,
  MAX_PAGES,
  MAX_SOURCE_CHARS,
  MAX_UNPACKED_BYTES,
} from '../../core/plans/limits';

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;
const count = (value: number): string => value.toLocaleString('en');

const SENTENCES: Partial<Record<ProblemCode, string>> = {
  not_found: 'There is no such file, or it cannot be opened.',
  empty_file: 'This file has no text in it.',
  damaged_file: 'This file is damaged or cut off. Download or save it again.',
  password_protected: 'This file is locked with a password. Save a copy without one.',
  old_word_format: 'This is an old Word (.doc) file. Save it as .docx.',
  unsupported_file: 'This is not a PDF, a Word (.docx) file or plain text. Save it as one of those.',
  no_selectable_text: 'This PDF has no selectable text. Use a Word or text file, or paste the text.',
  garbled_text: 'The text in this PDF comes out garbled. Use a Word or text file, or paste the text.',
  file_too_complex: 'This file takes too much time or memory to read. Save it again, or use a text file.',
  file_too_large: `This file is larger than ${megabytes(MAX_FILE_BYTES)}.`,
  unpacked_too_large: `This file unpacks to more than ${megabytes(MAX_UNPACKED_BYTES)}.`,
  too_many_pages: `This PDF has more than ${count(MAX_PAGES)} pages.`,
  text_too_long: `This script has more than ${count(MAX_SOURCE_CHARS)} characters of text.`,
  too_many_lines: `This script has more than ${count(MAX_LINES)} lines.`,
  cast_too_large: `This script has a cast of more than ${count(MAX_CAST)}.`,
  no_speakers: 'No speakers were found. A script names who says each line, as in "ANNA: Hello."',
};

export const problemSentence = (code: ProblemCode): string => SENTENCES[code] ?? 'This file could not be read.';

export const imagePagesSentence = (pages: number[]): string =>
  pages.length === 1
    ? `Page ${pages[0]} is only a picture, so any text on it is missing.`
    : `Pages ${pages.join(', ')} are only pictures, so any text on them is missing.`;

import { Problem } from '../../../core/contract/problems';
import type { Source } from '../../../core/extraction/source';
import { MAX_LINES, MAX_SOURCE_CHARS } from '../../../core/plans/limits';
import { countChars } from '../../../core/plans/quota';
import { checkSourceText } from '../../../core/reading/sourceText';
import { readBlocks } from './blocks';
import { readNumbering } from './numbering';
import type { WordRow } from './paragraphs';
import { readStyles } from './styles';
import { openWordPackage } from './wordPackage';
import { wordSource } from './wordSource';

/** Room for the longest script, with each line's label, verses and blank paragraphs. */
const MAX_ROWS = 6 * MAX_LINES;

/** The body of a .docx as Word shows it with all changes accepted: no headers, footers, notes or comments. */
export const readWord = async (bytes: Uint8Array): Promise<Required<Source>> => {
  const file = await openWordPackage(bytes);
  const context = { styles: readStyles(file.styles), nextMarker: readNumbering(file.numbering) };
  const rows: WordRow[] = [];
  let charCount = 0;
  await file.readBody((block) => {
    for (const row of readBlocks([block], context)) {
      const above = rows.at(-1);
      if (above?.isRunOn) {
        row.pieces.forEach((piece) => above.pieces.push(piece));
        above.isRunOn = row.isRunOn;
      } else {
        rows.push(row);
      }
      charCount += row.pieces.reduce((sum, piece) => sum + countChars(piece.text.trim()), 0);
    }
    if (charCount + rows.length - 1 > MAX_SOURCE_CHARS) {
      throw new Problem('text_too_long');
    }
    if (rows.length > MAX_ROWS) {
      throw new Problem('too_many_lines');
    }
  });
  const source = wordSource(rows);
  checkSourceText(source.text);
  return source;
};

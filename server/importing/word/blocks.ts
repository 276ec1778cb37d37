import { Problem } from '../../../core/contract/problems';
import { isOn, toPoints } from './formats';
import { readParagraph, type WordContext, type WordRow } from './paragraphs';
import { joinTableRow } from './tableRows';
import { childOf, childrenOf, valueOf, type XmlElement } from './xml';

/** Content controls and tracked insertions wrap paragraphs, rows and cells without changing them. */
const WRAPPERS = new Set(['sdt', 'sdtContent', 'customXml', 'ins', 'moveTo', 'AlternateContent', 'Choice']);
const USUAL_CELL_POINTS = 100;
/** Word itself stops at 63. */
const MAX_CELLS_ACROSS = 256;

const unwrap = (elements: XmlElement[]): XmlElement[] =>
  elements.flatMap((element) => (WRAPPERS.has(element.name) ? unwrap(element.children) : element));

const partsOf = (parent: XmlElement, name: string): XmlElement[] =>
  unwrap(parent.children).filter((part) => part.name === name);

const readTable = (table: XmlElement, context: WordContext): WordRow[] => {
  const properties = childOf(table, 'tblPr');
  const widths = childrenOf(childOf(table, 'tblGrid'), 'gridCol').map((column) => toPoints(column.attributes.w) ?? 0);
  const firstColumnFormat = isOn(childOf(properties, 'tblLook')?.attributes.firstColumn)
    ? context.styles.firstColumnStyle(valueOf(properties, 'tblStyle'))
    : undefined;

  const readCells = (row: XmlElement): WordRow[][] => {
    let column = 0;
    let offset = 0;
    const cells = partsOf(row, 'tc');
    if (cells.length > MAX_CELLS_ACROSS) {
      throw new Problem('file_too_complex');
    }
    return cells.map((cell, i) => {
      const rows = readBlocks(cell.children, { ...context, cellFormat: i === 0 ? firstColumnFormat : undefined });
      const placed = rows.map((each) => ({ ...each, indent: each.indent + offset }));
      const span = Number(valueOf(childOf(cell, 'tcPr'), 'gridSpan')) || 1;
      const width = widths.slice(column, column + span).reduce((sum, each) => sum + each, 0);
      // Some producers write a token grid and leave the widths to the word processor.
      offset += width > USUAL_CELL_POINTS / 10 ? width : USUAL_CELL_POINTS;
      column += span;
      return placed;
    });
  };

  return partsOf(table, 'tr')
    .filter((row) => !childOf(childOf(row, 'trPr'), 'del'))
    .flatMap((row) => joinTableRow(readCells(row)));
};

/** The rows of some paragraphs and tables. A text box follows the paragraph that it hangs from. */
export const readBlocks = (blocks: XmlElement[], context: WordContext): WordRow[] =>
  unwrap(blocks).flatMap((block) => {
    if (block.name === 'p') {
      const { rows, textBoxes } = readParagraph(block, context);
      return rows.concat(textBoxes.flatMap((box) => readBlocks(box.children, context)));
    }
    return block.name === 'tbl' ? readTable(block, context) : [];
  });

import { LETTER_EMS } from '../../../core/extraction/letters';
import { BOLD, ITALIC } from '../../../core/extraction/rows/row';
import type { RowLayout, Source } from '../../../core/extraction/source';
import type { Random } from '../random';
import type { Conventions } from './conventions';
import { lettersIn, type SetRow } from './typeset';

const UNWRAPPED_WIDTH = 70;

export interface PrintedSource {
  source: Source;
  /** What each row of the source's text was set from; nothing for a blank row. */
  rows: (SetRow | undefined)[];
}

const spansOf = ({ marks, text }: SetRow, mark: number): [number, number][] => {
  const spans: [number, number][] = [];
  marks.forEach((value, index) => {
    const last = spans.at(-1);
    if (!(value & mark) || /\s/.test(text[index])) {
      return;
    }
    if (last && text.slice(last[1], index).trim() === '') {
      last[1] = index + 1;
    } else {
      spans.push([index, index + 1]);
    }
  });
  return spans;
};

const indentOf = (row: SetRow, width: number): number => {
  const spare = Math.max(0, (width || UNWRAPPED_WIDTH) - lettersIn(row.text));
  return row.align === 'center' ? spare >> 1 : row.align === 'end' ? spare : row.indent;
};

const typedRow = (row: SetRow, { width, labelSetting }: Conventions, tab: string): string => {
  const signs = [
    ...spansOf(row, ITALIC).flatMap((span) => span.map((at) => ({ at, sign: '_' }))),
    ...spansOf(row, BOLD).flatMap((span) => span.map((at) => ({ at, sign: '**' }))),
  ];
  const marked = signs
    .sort((a, b) => b.at - a.at)
    .reduce((text, { at, sign }) => text.slice(0, at) + sign + text.slice(at), row.text);
  const padded = marked.replace('\t', (_, at: number) => tab || ' '.repeat(Math.max(2, labelSetting.hang - at)));
  return ' '.repeat(indentOf(row, width)) + padded;
};

const layoutOf = (row: SetRow, { medium, width, labelSetting }: Conventions, isJustified: boolean): RowLayout => {
  const { gap, align, size } = row;
  const shared = { gap, align, size, italic: spansOf(row, ITALIC), bold: spansOf(row, BOLD) };
  if (medium === 'word') {
    return {
      ...shared,
      gap: row.isSoftBreak ? 0 : gap,
      indent: align ? 0 : row.indent * LETTER_EMS,
      style: row.style,
      isSoftBreak: row.isSoftBreak,
    };
  }
  const indent = indentOf(row, width);
  const tabRoom = row.text.includes('\t') ? Math.max(0, labelSetting.hang - row.text.indexOf('\t')) : 0;
  const slack = isJustified && row.isFull && !align ? 0 : Math.max(0, width - indent - tabRoom - lettersIn(row.text));
  return { ...shared, indent: indent * LETTER_EMS, slack: slack * LETTER_EMS, page: row.page };
};

/** The rows as a reader would give them from a file of this medium. */
export const toSource = (setRows: SetRow[], conventions: Conventions, random: Random): PrintedSource => {
  const { medium, width } = conventions;
  const hasBlankRows = medium === 'text' || (medium === 'word' && random.chance(0.3));
  const rows = setRows.flatMap((row) =>
    hasBlankRows && !row.isSoftBreak
      ? [...new Array<undefined>(Math.round(row.gap)).fill(undefined), { ...row, gap: 0 }]
      : [row],
  );
  if (medium === 'text') {
    const tab = width === 0 || random.chance(0.3) ? '\t' : '';
    const isPasted = random.chance(0.1);
    const typed = rows
      .map((row) => (row ? (row.style?.startsWith('Heading') ? `# ${row.text}` : typedRow(row, conventions, tab)) : ''))
      .map((text) => (isPasted ? text.trim() : text));
    return { rows, source: { text: typed.join('\n') } };
  }
  const isJustified = random.chance(0.4);
  const layout = rows.map((row) => (row ? layoutOf(row, conventions, isJustified) : {}));
  return { rows, source: { text: rows.map((row) => row?.text ?? '').join('\n'), layout } };
};

import { deflateSync } from 'node:zlib';
import { samplePages, type SampleRow } from './samplePlay';

const EM_POINTS = 10;
const FONT = '<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>';
/** The catalogue, the page tree and the font come first. */
const FIRST_PAGE_OBJECT = 4;

/** Kerned every few letters, as a word processor prints it. */
const printRow = ({ text, indent = 0 }: SampleRow, index: number): string => {
  const codes = Buffer.from(text.replace(/[^ -~]/g, "'")).toString('hex');
  const place = `${72.5 + indent * EM_POINTS} ${760.5 - index * 1.5 * EM_POINTS}`;
  return `q 0 0 0 rg BT ${place} Td /F ${EM_POINTS} Tf [${codes.replace(/.{2,6}/g, '<$&>2')}] TJ ET Q`;
};

const pageObjects = (rows: SampleRow[], index: number): string[] => {
  const ink = deflateSync(rows.map(printRow).join('\n')).toString('latin1');
  const contents = `${FIRST_PAGE_OBJECT + 2 * index + 1} 0 R`;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595.3 841.9] /Resources << /Font << /F 3 0 R >> >> /Contents ${contents} >>`,
    `<< /Length ${ink.length} /Filter /FlateDecode >>\nstream\n${ink}\nendstream`,
  ];
};

/** The sample play as a PDF. It has no index of its objects, which the reader rebuilds. */
export const samplePdf = (speechCount: number): Uint8Array => {
  const pages = samplePages(speechCount);
  const kids = pages.map((_, index) => `${FIRST_PAGE_OBJECT + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] >>`,
    FONT,
    ...pages.flatMap(pageObjects),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`, 'latin1');
};

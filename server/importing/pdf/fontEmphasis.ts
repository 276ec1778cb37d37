import type { Emphasis } from '../styledText';
import type { PdfDict, PdfFont } from './pdfjsTypes';

const BOLD_NAME = /bold|black|heavy|demi|[-,](bd|medi(?!um))|-W[6-9]|^(cm|sf|ec)b[xi]/i;
const ITALIC_NAME = /ital|obli|slant|kursiv|[a-z-]It(MT)?\b|^(cm|sf|ec)(bx)?(ti|sl)\d/i;
const BOLD_WEIGHT = 600;
const MIN_ITALIC_DEGREES = 5;
const DESCRIPTOR_FLAGS = { italic: 1 << 6, bold: 1 << 18 };
const FILE_FLAGS = { bold: 1, italic: 2 };

/** The style bits in a font file's own header. They are all there is when a printer driver calls the fonts F1 and F2. */
const fileFlagsOf = ({ data }: PdfFont): number => {
  const file = Buffer.from(data?.buffer ?? new ArrayBuffer(0), data?.byteOffset, data?.length);
  const entry = file.indexOf('head');
  return entry < 0 ? 0 : file.readUInt16BE(file.readUInt32BE(entry + 8) + 44);
};

export const emphasisOf = (font: PdfFont, descriptor?: PdfDict): Emphasis => {
  const name = font.name.replace(/^[A-Z]{6}\+/, '');
  const flags = Number(descriptor?.get('Flags'));
  const fileFlags = fileFlagsOf(font);
  return {
    isBold:
      BOLD_NAME.test(name) ||
      Number(descriptor?.get('FontWeight')) >= BOLD_WEIGHT ||
      Boolean(flags & DESCRIPTOR_FLAGS.bold || fileFlags & FILE_FLAGS.bold),
    isItalic:
      ITALIC_NAME.test(name) ||
      Math.abs(Number(descriptor?.get('ItalicAngle'))) >= MIN_ITALIC_DEGREES ||
      Boolean(flags & DESCRIPTOR_FLAGS.italic || fileFlags & FILE_FLAGS.italic),
  };
};

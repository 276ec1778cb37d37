import { Document, HeadingLevel, Packer, Paragraph, TextRun, type IRunOptions } from 'docx';
import { textParts } from '../script/spokenText';
import { textDirection } from '../text/textDirection';
import { directionRuns } from './directionRuns';
import type { PrintedLine, PrintedScene } from './printout';

// Word measures type in half-points, and space in twentieths of a point.
const BODY_HALF_POINTS = 24;
const HEADING_HALF_POINTS = 30;
const GAP_TWIPS = 160;

/** A Latin name or word at the start of an Arabic speech does not turn it round. */
const isAnyRightToLeft = (...texts: (string | null | undefined)[]): boolean =>
  texts.some((text) => textDirection(text ?? '') === 'rtl');

const runsOf = (text: string, isRightToLeft: boolean, format: IRunOptions = {}): TextRun[] =>
  text
    .split('\n')
    .flatMap((row, index) => [
      ...(index > 0 ? [new TextRun({ break: 1 })] : []),
      ...directionRuns(row, isRightToLeft).map(
        (run) => new TextRun({ ...format, text: run.text, rightToLeft: run.isRightToLeft || undefined }),
      ),
    ]);

const lineParagraph = ({ label, text }: PrintedLine): Paragraph => {
  const isRightToLeft = isAnyRightToLeft(label, text);
  const children =
    label === null
      ? runsOf(text, isRightToLeft, { italics: true })
      : [
          ...runsOf(label, isRightToLeft, { bold: true }),
          ...textParts(` ${text}`).flatMap((part) =>
            runsOf(part.text, isRightToLeft, { italics: part.isDirection || undefined }),
          ),
        ];
  return new Paragraph({ children, bidirectional: isRightToLeft || undefined });
};

const sceneParagraphs = ({ title, lines }: PrintedScene): Paragraph[] => {
  const isRightToLeft = isAnyRightToLeft(title, lines[0]?.text);
  const heading = new Paragraph({
    heading: HeadingLevel.HEADING_1,
    children: runsOf(title, isRightToLeft),
    bidirectional: isRightToLeft || undefined,
  });
  return [...(title ? [heading] : []), ...lines.map(lineParagraph)];
};

/** Loaded on demand, as the docx library is large. */
export const writeWordDocument = async (
  scenes: PrintedScene[],
  title: string,
  language: string,
): Promise<Uint8Array<ArrayBuffer>> => {
  const document = new Document({
    title,
    creator: '',
    lastModifiedBy: '',
    styles: {
      default: {
        document: {
          run: { size: BODY_HALF_POINTS, language: { value: language, bidirectional: language, eastAsia: language } },
          paragraph: { spacing: { after: GAP_TWIPS } },
        },
        heading1: {
          run: { size: HEADING_HALF_POINTS, bold: true },
          paragraph: { keepNext: true, outlineLevel: 0, spacing: { before: 3 * GAP_TWIPS, after: GAP_TWIPS } },
        },
      },
    },
    sections: [{ children: scenes.flatMap(sceneParagraphs) }],
  });
  // The one form of output that works in browsers and on Hermes alike.
  return new Uint8Array(await Packer.toArrayBuffer(document));
};

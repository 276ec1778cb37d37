import { pdfjs } from './pdfjs';
import type { Matrix } from './pdfjsTypes';
import { IDENTITY, type Pen, type PenState } from './pen';

type Operator = (pen: Pen, operands: unknown[]) => void;

const FILL_AND_STROKE = 2;
const PALE_LIGHTNESS = 0.55;

export const toMatrix = (operands: unknown[] | undefined): Matrix =>
  operands?.length === 6 && operands.every(Number.isFinite) ? ([...operands] as Matrix) : IDENTITY;

const setting =
  (key: keyof PenState & ('charSpacing' | 'wordSpacing' | 'leading' | 'rise')): Operator =>
  (pen, [value]) => {
    pen.state[key] = Number(value);
  };

/** Takes grey, RGB or CMYK by the number of components. */
const setFill: Operator = (pen, operands) => {
  const mean = operands.reduce((sum: number, part) => sum + Number(part), 0) / operands.length;
  pen.state.isPale = (operands.length === 4 ? 1 - 4 * mean : mean) > PALE_LIGHTNESS;
};

const nextLineShowText: Operator = (pen, operands) => {
  pen.nextLine();
  pen.show(operands.slice(-1));
};

const BY_NAME: Record<string, Operator> = {
  transform: (pen, operands) => {
    pen.state.transform = pdfjs.Util.transform(pen.state.transform, toMatrix(operands));
  },
  beginText: (pen) => pen.startLine(IDENTITY),
  setTextMatrix: (pen, operands) => pen.startLine(toMatrix(operands)),
  moveText: (pen, [x, y]) => pen.moveLine(Number(x), Number(y)),
  setLeadingMoveText: (pen, [x, y]) => {
    pen.state.leading = -Number(y);
    pen.moveLine(Number(x), Number(y));
  },
  nextLine: (pen) => pen.nextLine(),
  setLeading: setting('leading'),
  setCharSpacing: setting('charSpacing'),
  setWordSpacing: setting('wordSpacing'),
  setTextRise: setting('rise'),
  setHScale: (pen, [percent]) => {
    pen.state.stretch = Number(percent) / 100;
  },
  setTextRenderingMode: (pen, [mode]) => {
    pen.state.isOutlined = mode === FILL_AND_STROKE;
  },
  showText: (pen, operands) => pen.show(operands),
  showSpacedText: (pen, [parts]) => pen.show(Array.isArray(parts) ? parts : []),
  nextLineShowText,
  nextLineSetSpacingShowText: (pen, operands) => {
    pen.state.wordSpacing = Number(operands[0]);
    pen.state.charSpacing = Number(operands[1]);
    nextLineShowText(pen, operands);
  },
  setFillGray: setFill,
  setFillRGBColor: setFill,
  setFillCMYKColor: setFill,
  setFillColor: setFill,
  setFillColorN: setFill,
};

/** The operators that need nothing but the pen, by pdf.js's number for each. */
export const PEN_OPERATORS = new Map(Object.entries(BY_NAME).map(([name, operator]) => [pdfjs.OPS[name], operator]));

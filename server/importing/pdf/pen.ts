import { EMPTY_BOX, growBox, isNearBox, overlapOf, type Box, type Matrix } from './box';
import { SQUARE_MIDDLE_EMS, type Glyph, type Turn } from './glyph';
import { pdfjs } from './pdfjs';
import { UNREADABLE_TYPEFACE, type Typeface } from './typeface';

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** The share of PDF's graphics state that bears on text. */
export interface PenState {
  transform: Matrix;
  /** Bounds what can be seen. */
  clip: Box;
  typeface: Typeface;
  fontSize: number;
  charSpacing: number;
  wordSpacing: number;
  stretch: number;
  leading: number;
  rise: number;
  isOutlined: boolean;
  isPale: boolean;
  isSeeThrough: boolean;
}

const FIRST_STATE: Omit<PenState, 'clip'> = {
  transform: IDENTITY,
  typeface: UNREADABLE_TYPEFACE,
  fontSize: 0,
  charSpacing: 0,
  wordSpacing: 0,
  stretch: 1,
  leading: 0,
  rise: 0,
  isOutlined: false,
  isPale: false,
  isSeeThrough: false,
};

const TURN_DIRECTIONS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];
/** In quarter turns: a crooked scan is still read, a diagonal stamp is not. */
const MAX_TILT = 0.06;
const MIN_ITALIC_SHEAR = 0.12;
/** Wider letter spacing than this is a producer's way to print a gap. */
const MAX_TRACKING_EMS = 0.4;

/** Follows PDF's text operators and notes where each glyph lands. */
export class Pen {
  readonly glyphs: Glyph[] = [];
  state: PenState;
  private path = EMPTY_BOX;
  private lineMatrix = IDENTITY;
  /** How far the pen has come since the line's start, in text space. */
  private travelled = 0;

  constructor(view: Box) {
    this.state = { ...FIRST_STATE, clip: view };
  }

  extendPath(points: number[]): void {
    this.path = growBox(this.path, points, this.state.transform);
  }

  clipToPath(): void {
    if (this.path !== EMPTY_BOX) {
      this.state.clip = overlapOf(this.state.clip, this.path);
    }
  }

  endPath(): void {
    this.path = EMPTY_BOX;
  }

  startLine(matrix: Matrix): void {
    this.lineMatrix = matrix;
    this.travelled = 0;
  }

  moveLine(x: number, y: number): void {
    this.startLine(pdfjs.Util.transform(this.lineMatrix, [1, 0, 0, 1, x, y]));
  }

  nextLine(): void {
    this.moveLine(0, -this.state.leading);
  }

  /** Prints strings of glyph codes, with the numbers between them as kerning. */
  show(parts: unknown[]): void {
    const { state } = this;
    const { typeface, fontSize } = state;
    const [a, b, c, d, e, f] = pdfjs.Util.transform(state.transform, this.lineMatrix);
    const [runX, runY] = typeface.isVertical ? [-c, -d] : [a * state.stretch, b * state.stretch];
    const angle = Math.atan2(runY * fontSize, runX * fontSize) / (Math.PI / 2);
    const turn = (Math.round(angle) & 3) as Turn;
    const [alongX, alongY] = TURN_DIRECTIONS[turn];
    const scale = Math.hypot(runX, runY) * Math.sign(fontSize);
    const size = Math.abs(((a * d - b * c) / Math.hypot(a, b)) * fontSize) * typeface.em;
    const isLevel = Math.abs(angle - Math.round(angle)) < MAX_TILT && size > 0;
    const isSheared = Math.abs(a * c + b * d) > MIN_ITALIC_SHEAR * Math.hypot(a, b) * Math.hypot(c, d);
    const tracking = Math.abs(state.charSpacing * scale) < MAX_TRACKING_EMS * size ? state.charSpacing : 0;
    const spacingSign = typeface.isVertical ? -1 : 1;

    for (const part of parts) {
      if (typeof part === 'number') {
        this.travelled -= (spacingSign * part * fontSize) / 1000;
      }
      for (const shape of typeof part === 'string' ? typeface.shapesOf(part) : []) {
        const x = e + c * state.rise + runX * this.travelled;
        const y = f + d * state.rise + runY * this.travelled;
        const advance = shape.advance * fontSize;
        if (isLevel && isNearBox(state.clip, x, y, size / 2)) {
          this.glyphs.push({
            text: shape.text,
            kind: shape.kind,
            x: x * alongX + y * alongY,
            y: x * alongY - y * alongX + (typeface.isVertical ? SQUARE_MIDDLE_EMS * size : 0),
            width: advance && (advance + spacingSign * tracking) * scale,
            size,
            turn,
            isBold: typeface.isBold || state.isOutlined,
            isItalic: typeface.isItalic || isSheared,
            isFaint: state.isPale || state.isSeeThrough,
          });
        }
        this.travelled +=
          advance + spacingSign * (state.charSpacing + (shape.takesWordSpacing ? state.wordSpacing : 0));
      }
    }
  }
}

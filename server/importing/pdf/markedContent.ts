import { rightOf, type Glyph } from './glyph';
import { SOFT_HYPHEN, toLetter } from './letters';
import { pdfjs } from './pdfjs';
import type { PdfDict, PdfName } from './pdfjsTypes';

/** A stretch of a page that its producer has annotated. */
export interface MarkedContent {
  firstGlyph: number;
  properties?: PdfDict;
}

const replaceWithActualText = (glyphs: Glyph[], firstGlyph: number, actualText: string): void => {
  const drawn = glyphs.slice(firstGlyph);
  const spacing = drawn.filter((glyph) => glyph.width > 0);
  const body = spacing.length > 0 ? spacing : drawn;
  const [first] = body;
  if (!first || body.some((glyph) => Math.abs(glyph.y - first.y) > first.size)) {
    return;
  }
  const x = body.reduce((left, glyph) => Math.min(left, glyph.x), Infinity);
  const right = body.reduce((edge, glyph) => Math.max(edge, rightOf(glyph)), x);
  glyphs.length = firstGlyph;
  // Browsers draw an unused hyphenation point as a blank.
  if (first.kind !== 'space' || actualText !== SOFT_HYPHEN) {
    glyphs.push({ ...first, ...toLetter(actualText), x, width: right - x });
  }
};

/** Drops a declared watermark, and takes the producer's word for what a cluster of glyphs says. */
export const closeMarkedContent = (glyphs: Glyph[], { firstGlyph, properties }: MarkedContent): void => {
  const stated = properties?.get('ActualText');
  const actualText = typeof stated === 'string' ? pdfjs.stringToPDFString(stated) : '';
  if (properties?.get<PdfName>('Subtype')?.name === 'Watermark') {
    glyphs.length = firstGlyph;
  } else if (actualText !== '') {
    replaceWithActualText(glyphs, firstGlyph, actualText);
  }
};

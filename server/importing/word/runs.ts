import type { StyledPiece } from '../styledText';
import { readRunFormat, type RunFormat } from './formats';
import type { Styles } from './styles';
import { childOf, valueOf, type XmlElement } from './xml';

export interface WordPiece extends StyledPiece {
  size: number;
}

/** What a paragraph shows. A soft line break is a piece of its own, with the text '\n'. */
export interface Inline {
  pieces: WordPiece[];
  textBoxes: XmlElement[];
}

export const DEFAULT_SIZE_POINTS = 10;

const SIGNS = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
]);
/** Tracked deletions, ruby hints, a drawing's second copy for old readers, and formatting. */
const UNSEEN = new Set(['del', 'moveFrom', 'rt', 'Fallback', 'pPr', 'rPr', 'sdtPr']);
const UNPRINTABLE = /[\0-\x08\x0b-\x1f\u00ad\ufeff\uf000-\uf0ff]/g;
const COMPLEX_SCRIPT = /[\u0590-\u0eff]/;
const DOTTED_CAPITAL_LANGUAGE = /^(tr|az)\b/;

export const toPiece = (typed: string, format: RunFormat): WordPiece => {
  const isComplex = COMPLEX_SCRIPT.test(typed);
  const locale = DOTTED_CAPITAL_LANGUAGE.test(format.language ?? '') ? 'tr' : 'en';
  return {
    text: format.isCaps || format.isSmallCaps ? typed.toLocaleUpperCase(locale) : typed,
    isBold: Boolean(format.isBold || (isComplex && format.isComplexBold)),
    isItalic: Boolean(format.isItalic || (isComplex && format.isComplexItalic)),
    size: format.size || DEFAULT_SIZE_POINTS,
  };
};

const formatOfRun = (run: XmlElement, paragraph: RunFormat, styles: Styles): RunFormat => {
  const properties = childOf(run, 'rPr');
  const style = styles.characterStyle(valueOf(properties, 'rStyle'));
  return {
    ...paragraph,
    ...style,
    // Between styles these toggle: emphasis inside an italic direction stands upright.
    isBold: Boolean(paragraph.isBold) !== Boolean(style.isBold),
    isItalic: Boolean(paragraph.isItalic) !== Boolean(style.isItalic),
    ...readRunFormat(properties),
  };
};

export const readInline = (paragraph: XmlElement, paragraphFormat: RunFormat, styles: Styles): Inline => {
  const inline: Inline = { pieces: [], textBoxes: [] };
  const visit = (element: XmlElement, format: RunFormat): void => {
    for (const child of element.children) {
      const text =
        child.name === 't' ? child.text.replace(UNPRINTABLE, '').replace(/[\n\u2028]/g, ' ') : SIGNS.get(child.name);
      if (text && !format.isHidden) {
        inline.pieces.push(toPiece(text, format));
      } else if (child.name === 'txbxContent') {
        inline.textBoxes.push(child);
      } else if (!UNSEEN.has(child.name)) {
        visit(child, child.name === 'r' ? formatOfRun(child, paragraphFormat, styles) : format);
      }
    }
  };
  visit(paragraph, paragraphFormat);
  return inline;
};

/** Stands for a glyph whose font doesn't say which letter it is. */
export const UNREADABLE = '\ufffd';

/** The stroke that stretches an Arabic word. */
export const TATWEEL = '\u0640';

export type LetterKind = 'space' | 'mark' | 'accent' | 'rtl' | 'cjk' | 'ltr' | 'digit' | 'other';

export interface Letter {
  text: string;
  kind: LetterKind;
}

/** Radicals that fonts draw with the glyph of a common character, and that Unicode doesn't fold to it. */
const RADICALS = '⺟⺠⻁⻄⻅⻆⻉⻋⻑⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻫⻬⻭⻮⻯⻰⻱⻲⻳';
const RADICAL_TWINS = '母民虎西见角贝车長长门青韦页风飞食马骨鬼鱼鸟卤麦黄斉齐歯齿竜龙龜亀龟';

/** Kangxi radicals, Latin ligatures, and the joined or upright forms of Hebrew, Arabic and CJK. */
const PRESENTATION_FORMS = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe10-\ufe19\ufe30-\ufe48\ufe70-\ufefc]/g;
/** Ghostscript 10.0 maps "fi" and its like with their bytes swapped, which lands on Chinese characters. */
const SWAPPED_LIGATURE = /^[\u6600\u7400][\u6600\u6900\u6c00\u7400]{1,2}$/;
/** A glyph of its own is a printed hyphen; inside a cluster it only marks where the word may break. */
export const SOFT_HYPHEN = '\u00ad';
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Small capitals and old-style figures, which Adobe's fonts keep at private places parallel to Latin-1. */
const ADOBE_SMALL_CAPITALS = /[\uf721-\uf77a\uf7e0-\uf7ff]/g;
const MEANINGLESS = /[\p{Cc}\p{Co}\p{Cs}\ufffe\uffff]/gu;

/** Accents that older typesetters print as glyphs of their own, over or under a letter. */
export const COMBINING_ACCENTS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
  '˛': '\u0328',
};

const KINDS: [LetterKind, RegExp][] = [
  ['space', /^ +$/],
  ['mark', /^[\p{M}\u200c\u200d]*$/u],
  ['accent', new RegExp(`^[${Object.keys(COMBINING_ACCENTS).join('')}]$`)],
  ['digit', /^\p{Nd}/u],
  ['rtl', /(?=\p{L})[\u0590-\u08ff]/u],
  ['cjk', /[\p{sc=Han}\u3001-\u30ff\uff01-\uff60]/u],
  ['ltr', /\p{L}/u],
];

/** The text that a font or a producer gives for a glyph, as a person would have typed it. */
export const toLetter = (given: string): Letter => {
  const text = (given === SOFT_HYPHEN ? '-' : given)
    .replace(SWAPPED_LIGATURE, (swapped) => String.fromCharCode(...[...swapped].map((sign) => sign.charCodeAt(0) >> 8)))
    .replace(INVISIBLE, '')
    .replace(/\s/g, ' ')
    .replace(ADOBE_SMALL_CAPITALS, (sign) => String.fromCharCode(sign.charCodeAt(0) & 0xff).toUpperCase())
    .replace(MEANINGLESS, UNREADABLE)
    .replace(PRESENTATION_FORMS, (form) => form.normalize('NFKC').replace(/^[ \u0640](?=\p{M})/u, ''))
    .replace(/[\u2e80-\u2ef3]/g, (radical) => RADICAL_TWINS[RADICALS.indexOf(radical)] ?? radical);
  return { text, kind: KINDS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other' };
};

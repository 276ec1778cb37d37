const ROMAN_ONES = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const HAN_DIGITS = '〇一二三四五六七八九';
const MAX_SPELLED = 3999;

const roman = (count: number): string =>
  'M'.repeat(Math.floor(count / 1000)) +
  ['CDM', 'XLC', 'IVX']
    .map((signs, place) =>
      ROMAN_ONES[Math.floor(count / 10 ** (2 - place)) % 10].replace(/./g, (sign) => signs['IVX'.indexOf(sign)]),
    )
    .join('');

/** After Z, Word goes on with AA, BB and so on. */
const letters = (count: number): string => String.fromCharCode(65 + ((count - 1) % 26)).repeat(Math.ceil(count / 26));

const han = (count: number): string => {
  const [tens, ones] = [Math.floor(count / 10), count % 10];
  const tensPart = tens === 0 ? '' : `${tens > 1 ? HAN_DIGITS[tens] : ''}十`;
  return count > 99 ? String(count) : tensPart + (ones > 0 ? HAN_DIGITS[ones] : '');
};

const NUMERALS = new Map<string, (count: number) => string>([
  ['upperRoman', roman],
  ['lowerRoman', (count) => roman(count).toLowerCase()],
  ['upperLetter', letters],
  ['lowerLetter', (count) => letters(count).toLowerCase()],
  ['decimalZero', (count) => String(count).padStart(2, '0')],
  ['chineseCounting', han],
  ['chineseCountingThousand', han],
  ['japaneseCounting', han],
  ['taiwaneseCountingThousand', han],
  ['none', () => ''],
]);

/** Formats that depend on a language, such as "One, Two", come out as digits. */
export const toNumeral = (count: number, format = ''): string =>
  (count >= 1 && count <= MAX_SPELLED ? NUMERALS.get(format)?.(count) : undefined) ?? String(count);

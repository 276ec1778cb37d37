const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\u200c\u200d]*(?:['’][\p{L}\p{M}]+)*/gu;
const LETTER_WITH_MARKS = /[\p{L}\p{N}]\p{M}*/gu;
const UNSPACED =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;
const UNSPACED_STRIDE = 3;
const GAP = '·';

const shorten = (word: string): string => {
  const letters = word.match(LETTER_WITH_MARKS) ?? [];
  // Without spaces a "word" is a whole phrase, for which one character would be no help.
  const stride = UNSPACED.test(word) ? UNSPACED_STRIDE : letters.length;
  return letters.map((letter, index) => (index % stride === 0 ? letter : GAP)).join('');
};

/** The first letter of each word, with a dot for every other letter and the punctuation kept. */
export const firstLetters = (text: string): string => text.replace(WORD, shorten);

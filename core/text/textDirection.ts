export type Direction = 'ltr' | 'rtl';

export const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The direction of the text's first letter; null when it has no letters. */
export const textDirection = (text: string): Direction | null => {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (!letter) {
    return null;
  }
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
};

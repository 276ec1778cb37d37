import { memoize } from '../../../core/extraction/counting';
import { type Play, rewritePlay } from '../play';
import type { Random } from '../random';

/** A disguise makes a play's language one that no word list knows, so that the model learns to do without them. */
export type Disguise = 'none' | 'shifted' | 'caseless' | 'wide';

const WIDE_SIGNS: Record<string, string> = { '.': '。', ',': '，', '?': '？', '!': '！', ':': '：', ';': '；' };
const HEBREW_ALEF = 0x5d0;
const FIRST_RARE_IDEOGRAPH = 0x3400;

const shiftLetters = (text: string, shift: number, isCaseless: boolean): string =>
  text.replace(/\b[IVX]+\b|\p{L}/gu, (letter) => {
    const code = letter.toLowerCase().charCodeAt(0) + shift;
    if (letter.length > 1) {
      return letter;
    }
    const shifted = String.fromCharCode(isCaseless ? HEBREW_ALEF + (code % 27) : 97 + (code % 26));
    return letter === letter.toLowerCase() ? shifted : shifted.toUpperCase();
  });

const inIdeographs = (play: Play, random: Random): Play => {
  const spell = memoize((word: string) =>
    String.fromCharCode(
      ...random.times(1, word.length > 4 ? 3 : 1, () => FIRST_RARE_IDEOGRAPH + random.between(0, 2500)),
    ),
  );
  const wide = rewritePlay(play, (text) =>
    text
      .replace(/[\p{L}\p{M}]+/gu, (word) => spell(word.toLowerCase()))
      .replace(/[.,?!:;]/g, (sign) => WIDE_SIGNS[sign])
      .replace(/\s/g, ''),
  );
  const hasKnownHeadings = random.chance(0.75);
  const numeral = (index: number): string => '一二三四五六七八九'[index % 9];
  return {
    ...wide,
    blocks: wide.blocks.map((block, index) =>
      block.type === 'heading' && hasKnownHeadings
        ? { ...block, text: `第${numeral(index)}${block.isAct ? '幕' : '場'}` }
        : block,
    ),
  };
};

export const disguised = (play: Play, disguise: Disguise, random: Random): Play => {
  if (disguise === 'none') {
    return play;
  }
  if (disguise === 'wide') {
    return inIdeographs(play, random);
  }
  const shift = random.between(1, 25);
  const shifted = rewritePlay(play, (text) => shiftLetters(text, shift, disguise === 'caseless'));
  // The heading words cover more languages than the lexicon does.
  return random.chance(0.55)
    ? {
        ...shifted,
        blocks: shifted.blocks.map((block, index) => (block.type === 'heading' ? play.blocks[index] : block)),
      }
    : shifted;
};

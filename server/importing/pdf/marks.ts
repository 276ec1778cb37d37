import { rightOf, type Glyph } from './glyph';
import { COMBINING_ACCENTS } from './letters';

/** A mark, with the letters that were printed just before and just after it. */
interface LooseMark {
  mark: Glyph;
  before?: Glyph;
  after?: Glyph;
}

const isMark = (glyph: Glyph): boolean => glyph.kind === 'mark' || glyph.kind === 'accent';

/** How far a mark's middle lies outside a letter's width. */
const distance = (mark: Glyph, base: Glyph | undefined): number => {
  if (!base || base.kind === 'space' || Math.abs(base.y - mark.y) > base.size) {
    return Infinity;
  }
  // A right-to-left mark has no width, and its ink starts at its origin.
  const middle = mark.x + (mark.width / 2 || (base.kind === 'rtl' ? 0.1 * base.size : 0));
  return Math.max(base.x - middle, middle - rightOf(base));
};

const nearestTo = ({ mark, before, after }: LooseMark): Glyph | undefined =>
  distance(mark, before) <= distance(mark, after) ? before : after;

const isRightToLeft = ({ before, after }: LooseMark): boolean => before?.kind === 'rtl' || after?.kind === 'rtl';

const findMarks = (glyphs: Glyph[]): LooseMark[] => {
  const marks: LooseMark[] = [];
  let before: Glyph | undefined;
  let firstWaiting = 0;
  for (const glyph of glyphs) {
    if (isMark(glyph)) {
      marks.push({ mark: glyph, before });
    } else {
      for (; firstWaiting < marks.length; firstWaiting += 1) {
        marks[firstWaiting].after = glyph;
      }
      before = glyph;
    }
  }
  return marks;
};

/** A producer prints right-to-left marks all before their letters or all after, which is surer than their places. */
const baseOf = (loose: LooseMark, areMarksFirst: boolean): Glyph | undefined => {
  if (loose.mark.kind === 'accent') {
    return distance(loose.mark, nearestTo(loose)) < 0 ? nearestTo(loose) : undefined;
  }
  const usual = areMarksFirst && isRightToLeft(loose) ? loose.after : loose.before;
  return [usual, isRightToLeft(loose) ? nearestTo(loose) : undefined].find(
    (base) => distance(loose.mark, base) < loose.mark.size / 2,
  );
};

const attach = (base: Glyph, mark: Glyph): void => {
  if (mark.kind === 'accent') {
    base.text = (base.text.replace('ı', 'i') + COMBINING_ACCENTS[mark.text]).normalize();
    return;
  }
  base.text += mark.text;
  if (base.kind !== 'rtl' && mark.width > 0) {
    base.width = Math.max(base.width, rightOf(mark) - base.x);
  }
};

/** Joins accents and vowel marks to their letters, so that no later sorting can part them. */
export const attachMarks = (glyphs: Glyph[]): Glyph[] => {
  const marks = findMarks(glyphs);
  const rightToLeft = marks.filter(isRightToLeft);
  const areMarksFirst = rightToLeft.filter((loose) => nearestTo(loose) === loose.after).length > rightToLeft.length / 2;
  const attached = new Set<Glyph>();
  for (const loose of marks) {
    const base = baseOf(loose, areMarksFirst);
    if (base) {
      attach(base, loose.mark);
      attached.add(loose.mark);
    }
  }
  return marks.length === 0 ? glyphs : glyphs.filter((glyph) => glyph.text !== '' && !attached.has(glyph));
};

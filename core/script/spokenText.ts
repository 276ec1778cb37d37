interface TextPart {
  text: string;
  isDirection: boolean;
}

const OPENING = '([（［【〔';
const BRACKETS = /[([（［【〔)\]）］】〕]/g;

/** `[start, end)` of each outermost pair of brackets. A bracket without a partner is ordinary text. */
const bracketedSpans = (text: string): [number, number][] => {
  const open: number[] = [];
  const spans: [number, number][] = [];
  for (const { 0: bracket, index } of text.matchAll(BRACKETS)) {
    if (OPENING.includes(bracket)) {
      open.push(index);
      continue;
    }
    const start = open.pop();
    if (start !== undefined) {
      while (spans.length > 0 && spans[spans.length - 1][0] > start) {
        spans.pop();
      }
      spans.push([start, index + 1]);
    }
  }
  return spans;
};

/** A speech cut into what is said and its bracketed directions. Joined, the parts give the text again. */
export const textParts = (text: string): TextPart[] => {
  const parts: TextPart[] = [];
  let reached = 0;
  for (const [start, end] of bracketedSpans(text)) {
    parts.push({ text: text.slice(reached, start), isDirection: false });
    parts.push({ text: text.slice(start, end), isDirection: true });
    reached = end;
  }
  parts.push({ text: text.slice(reached), isDirection: false });
  return parts.filter((part) => part.text !== '');
};

/** Empty for a speech that is all direction, even where a full stop follows the bracket. */
export const spokenText = (text: string): string => {
  const parts = textParts(text);
  const said = parts.map((part) => (part.isDirection ? ' ' : part.text)).join('');
  if (parts.some((part) => part.isDirection) && !/[\p{L}\p{N}]/u.test(said)) {
    return '';
  }
  return said
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .replace(/ ([,.،。，])(?!\.)/g, '$1')
    .replace(/^\s*[,.:،。，](?=\s)/, '')
    .trim();
};

import { characterNamed } from './characterEdits';
import { addLine, editLine, placeAfter } from './lineEdits';
import { distinct } from './lists';
import type { Line, Script, Wording } from './script';
import { lineById } from './selectors';

/** After a sentence or a verse, and on both sides of a bracketed direction. */
const BREAKS = /[.!?…؟۔।]+["'”’»«“]*\s+|[。！？]+[」』]?|\n+|\s+(?=[([（])|[)\]）]\s+/g;
const SPACES = /\s+/g;
const OPENING_LABEL = /^([^:：.\n]{1,40})([:：.])\s*(?=\S)/;

const isInside = (text: string, offset: number): boolean =>
  text.slice(0, offset).trim() !== '' && text.slice(offset).trim() !== '';

const offsetsAfter = (text: string, pattern: RegExp): number[] =>
  [...text.matchAll(pattern)].map((match) => match.index + match[0].length).filter((offset) => isInside(text, offset));

/** The offsets worth offering: between sentences, or in a single sentence between words, and at the cursor. */
export const splitPoints = (text: string, cursor = 0): number[] => {
  const breaks = offsetsAfter(text, BREAKS);
  const offsets = [...(breaks.length > 0 ? breaks : offsetsAfter(text, SPACES)), cursor];
  return distinct(offsets)
    .sort((one, other) => one - other)
    .filter((offset, index, all) => isInside(text, offset) && text.slice(all[index - 1] ?? 0, offset).trim() !== '');
};

/** Two speeches that were read as one are split at the second's label, which names its speaker. */
const secondPart = (script: Script, line: Line, text: string): Wording => {
  const [opening = '', label = '', mark] = OPENING_LABEL.exec(text) ?? [];
  // "Anna. Come here." is said to Anna; "ANNA. Come here." is said by her.
  const isLabel = mark !== '.' || (/\p{Lu}/u.test(label) && !/\p{Ll}/u.test(label));
  const character = opening && isLabel ? characterNamed(script, label) : undefined;
  return character
    ? { characterIds: [character.id], isDirection: false, text: text.slice(opening.length) }
    : { ...line, text };
};

/** The first part keeps the id, and with it the takes. */
export const splitLine = (script: Script, id: string, offset: number, secondId: string): Script => {
  const line = lineById(script, id);
  if (!line || !isInside(line.text, offset)) {
    return script;
  }
  const shortened = editLine(script, id, { ...line, text: line.text.slice(0, offset).trim() });
  return addLine(shortened, secondId, secondPart(script, line, line.text.slice(offset).trim()), placeAfter(line));
};

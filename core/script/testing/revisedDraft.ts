import type { ExtractedLine, ExtractionResult } from '../../extraction/result';
import { scriptFromExtraction } from '../fromExtraction';
import { matchDraft } from '../newDraft';
import type { Script } from '../script';
import { rowOf } from './plays';
import type { Dice } from './seeded';

/** `origin` is the line's position in the old draft; a new line has none. */
type Traced = ExtractedLine & { origin?: number };

export interface DraftTrial {
  current: Script;
  draft: Script;
  origins: (number | undefined)[];
}

/** Swaps, drops or adds about one word in five, and at least one. */
const reworded = (text: string, dice: Dice, vocabulary: string[]): string => {
  const words = text.split(/\s+/);
  for (let left = Math.ceil(words.length / 5); left > 0; left -= 1) {
    const way = words.length < 3 ? 'add' : dice.pick(['swap', 'drop', 'add']);
    words.splice(dice.below(words.length), way === 'add' ? 0 : 1, ...(way === 'drop' ? [] : [dice.pick(vocabulary)]));
  }
  return words.join(' ');
};

/** A play and its next draft, in which this share of the lines is reworded, moved, added or cut. */
export const reviseDraft = (play: ExtractionResult, share: number, dice: Dice): DraftTrial => {
  let count = 0;
  const scenes = play.scenes.map(({ title, lines }) => ({
    title,
    lines: lines.map((line): Traced => ({ ...line, origin: count++ })),
  }));
  const all = scenes.flatMap(({ lines }) => lines);
  const sceneOfEachLine = scenes.flatMap(({ lines }) => lines.map(() => lines));
  const vocabulary = all.flatMap(({ text }) => text.split(/\s+/));
  const insert = (line: Traced): unknown => {
    const lines = dice.pick(sceneOfEachLine);
    return lines.splice(dice.below(lines.length + 1), 0, line);
  };

  for (let left = Math.round(count * share); left > 0; left -= 1) {
    const lines = dice.pick(sceneOfEachLine);
    const position = dice.below(lines.length);
    const words = Array.from({ length: 2 + dice.below(20) }, () => dice.pick(vocabulary));
    const ways = [
      () => lines.splice(position, 1, { ...lines[position], text: reworded(lines[position].text, dice, vocabulary) }),
      () => insert(lines.splice(position, 1)[0]),
      () => insert({ ...dice.pick(all), text: words.join(' '), origin: undefined }),
      () => lines.splice(position, 1),
    ];
    dice.pick(lines.length > 0 ? ways : [ways[2]])();
  }
  return {
    current: scriptFromExtraction(play, dice.newId),
    draft: scriptFromExtraction({ ...play, scenes }, dice.newId),
    origins: scenes.flatMap(({ lines }) => lines.map(({ origin }) => origin)),
  };
};

/** An id is on a wrong line unless that is its own, or a twin: the same speaker saying the very same words. */
export const scoreMatch = ({
  current,
  draft,
  origins,
}: DraftTrial): { surviving: number; kept: number; wrong: number } => {
  const matched = matchDraft(current, draft);
  const positions = new Map(current.lines.map((line, position) => [line.id, position]));
  const oldRow = (position?: number): string => (position === undefined ? '' : rowOf(current, current.lines[position]));
  const wrong = matched.lines.filter((line, index) => {
    const position = positions.get(line.id);
    return position !== undefined && ![oldRow(origins[index]), rowOf(matched, line)].includes(oldRow(position));
  });
  return {
    surviving: origins.filter((origin) => origin !== undefined).length,
    kept: matched.lines.filter(
      (line, index) => origins[index] !== undefined && positions.get(line.id) === origins[index],
    ).length,
    wrong: wrong.length,
  };
};

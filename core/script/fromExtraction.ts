import type { ExtractedLine, ExtractionResult } from '../extraction/result';
import { MAX_NAME_CHARS, MAX_TITLE_CHARS } from '../plans/limits';
import { newCharacter } from './characterEdits';
import { distinct, groupBy } from './lists';
import { ORDER_STEP, UNPLACED, withOrders } from './order';
import { EMPTY_SCRIPT } from './patch';
import type { Line, Passage, Script } from './script';
import { hashText } from './textHash';

/** The share of its lines that a review offers first. */
const DOUBTFUL_SHARE = 0.1;

/** Unassigned lines have a list of their own, and would crowd out the rest. */
const mostDoubtful = (lines: ExtractedLine[]): Set<ExtractedLine> =>
  new Set(
    lines
      .filter((line) => line.doubt > 0 && (line.isDirection || line.speakers.length > 0))
      .sort((one, other) => other.doubt - one.doubt)
      .slice(0, Math.ceil(lines.length * DOUBTFUL_SHARE)),
  );

const clippedName = (name: string): string => name.slice(0, MAX_NAME_CHARS);

export const blankScript = (sceneTitle: string, newId: () => string): Script => ({
  ...EMPTY_SCRIPT,
  scenes: [{ id: newId(), title: sceneTitle, order: ORDER_STEP }],
});

/** Set-aside text is numbered along with the lines, so that restoring it finds its place free. */
export const scriptFromExtraction = (result: ExtractionResult, newId: () => string): Script => {
  const characters = withOrders(
    result.characters.map(({ name, aliases }, position) => ({
      ...newCharacter(newId(), clippedName(name), position),
      aliases: aliases.filter(Boolean).map(clippedName),
    })),
  );
  const scenes = withOrders(
    result.scenes.map(({ title }) => ({ id: newId(), title: title.slice(0, MAX_TITLE_CHARS), order: UNPLACED })),
  );
  const idsByName = new Map(result.characters.map(({ name }, position) => [name, characters[position].id]));
  const doubtful = mostDoubtful(result.scenes.flatMap((scene) => scene.lines));
  const setAside = groupBy(result.setAside, (entry) => entry.linesBefore);
  const lines: Line[] = [];
  const passages: Passage[] = [];

  scenes.forEach((scene, position) => {
    let order = 0;
    const nextLine = (text: string): Line => {
      order += ORDER_STEP;
      const textHash = hashText(text);
      return { id: newId(), sceneId: scene.id, characterIds: [], text, textHash, isDirection: true, order };
    };
    const addSetAside = (afterLineId: string | null): void => {
      for (const { text, reason } of setAside.get(lines.length) ?? []) {
        passages.push({ id: newId(), reason, order: UNPLACED, afterLineId, scenes: [scene], lines: [nextLine(text)] });
      }
    };

    if (position === 0) {
      addSetAside(null);
    }
    for (const extracted of result.scenes[position].lines) {
      const { text, speakers, isDirection, label, doubt } = extracted;
      const line: Line = {
        ...nextLine(text),
        isDirection,
        characterIds: distinct(speakers.flatMap((name) => idsByName.get(name) ?? [])),
        ...(label && { label: clippedName(label) }),
        ...(doubtful.has(extracted) && { doubt }),
      };
      lines.push(line);
      addSetAside(line.id);
    }
  });
  return { characters, scenes, lines, passages: withOrders(passages) };
};

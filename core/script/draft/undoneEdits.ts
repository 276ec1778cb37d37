import { editLine, moveLine } from '../lineEdits';
import { UNPLACED } from '../order';
import { cutLines, isOwnersCut, putBack } from '../passages';
import type { Line, Passage, Script } from '../script';
import { isSameSpeaker, lineById, neighbourOf } from '../selectors';

/** An edit made in the app that a new draft takes back. `mine` is the line as the owner left it. */
export type UndoneEdit =
  | { kind: 'added' | 'moved'; mine: Line }
  | { kind: 'reworded'; mine: Line; drafted: Line }
  | { kind: 'cut'; passage: Passage; drafted: Line[] };

/** The nearest line before this one, in its scene, that the other script has too. */
const sharedLineBefore = (script: Script, line: Line, other: Script): string | null => {
  let previous = neighbourOf(script, line, -1);
  while (previous && !lineById(other, previous.id)) {
    previous = neighbourOf(script, previous, -1);
  }
  return previous?.id ?? null;
};

const undoneInLine = (current: Script, draft: Script, mine: Line): UndoneEdit[] => {
  const drafted = lineById(draft, mine.id);
  if (!drafted) {
    return mine.isAdded || mine.printedWords ? [{ kind: 'added', mine }] : [];
  }
  const isReworded =
    ((mine.isAdded || mine.printedWords) && mine.text !== drafted.text) ||
    ((mine.isAdded || mine.printedSpeakers) && !isSameSpeaker(draft, mine, drafted));
  const isMoved =
    mine.isMoved &&
    (mine.sceneId !== drafted.sceneId ||
      sharedLineBefore(current, mine, draft) !== sharedLineBefore(draft, drafted, current));
  return [
    ...(isReworded ? [{ kind: 'reworded', mine, drafted } as const] : []),
    ...(isMoved ? [{ kind: 'moved', mine } as const] : []),
  ];
};

/** `draft` is what `matchDraft` gave, with whatever has been done to it since. */
export const undoneEdits = (current: Script, draft: Script): UndoneEdit[] => [
  ...current.lines.flatMap((line) => undoneInLine(current, draft, line)),
  ...current.passages.filter(isOwnersCut).flatMap((passage): UndoneEdit[] => {
    const drafted = passage.lines.flatMap(({ id }) => (lineById(current, id) ? [] : (lineById(draft, id) ?? [])));
    return drafted.length > 0 ? [{ kind: 'cut', passage, drafted }] : [];
  }),
];

/** Makes the edit again, in the draft. */
export const keepEdit = (current: Script, draft: Script, edit: UndoneEdit, newId: () => string): Script => {
  if (edit.kind === 'cut') {
    return cutLines(draft, edit.drafted, newId(), edit.passage.reason);
  }
  const { mine } = edit;
  if (edit.kind === 'reworded') {
    const isSpeakerMine = mine.isAdded || mine.printedSpeakers;
    const text = mine.isAdded || mine.printedWords ? mine.text : edit.drafted.text;
    return editLine(draft, mine.id, { ...(isSpeakerMine ? mine : edit.drafted), text });
  }
  const afterLineId = sharedLineBefore(current, mine, draft);
  if (edit.kind === 'moved') {
    return moveLine(draft, mine.id, {
      afterLineId,
      sceneId: lineById(draft, afterLineId ?? '')?.sceneId ?? mine.sceneId,
    });
  }
  const scenes = current.scenes.filter((scene) => scene.id === mine.sceneId);
  return putBack(draft, { afterLineId, scenes, lines: [{ ...mine, isAdded: true, order: UNPLACED }] });
};

export const keepAllEdits = (current: Script, draft: Script, newId: () => string): Script =>
  undoneEdits(current, draft).reduce((script, edit) => keepEdit(current, script, edit, newId), draft);

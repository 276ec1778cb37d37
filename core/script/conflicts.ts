import { renameCharacter } from './characterEdits';
import { editLine } from './lineEdits';
import { putBack } from './passages';
import { renameScene } from './sceneEdits';
import type { Line, Scene, Script } from './script';
import { lineById } from './selectors';

export type Side = 'mine' | 'theirs';

/** Null on the side that deleted the line. Its scene is kept in case both are gone by the time the owner picks. */
export interface LineConflict extends Record<Side, Line | null> {
  kind: 'line';
  id: string;
  scene: Scene;
}

/** Two titles for one scene, or two names for one character. */
interface NameConflict extends Record<Side, string> {
  kind: 'scene' | 'character';
  id: string;
}

export type Conflict = LineConflict | NameConflict;

const resolveLine = (script: Script, conflict: LineConflict, line: Line | null): Script => {
  if (!line) {
    return { ...script, lines: script.lines.filter(({ id }) => id !== conflict.id) };
  }
  if (lineById(script, line.id)) {
    return editLine(script, line.id, line);
  }
  const { scene } = conflict;
  return putBack(script, { afterLineId: null, scenes: [scene], lines: [{ ...line, sceneId: scene.id }] });
};

export const resolveConflict = (script: Script, conflict: Conflict, side: Side): Script => {
  if (conflict.kind === 'line') {
    return resolveLine(script, conflict, conflict[side]);
  }
  const rename = conflict.kind === 'scene' ? renameScene : renameCharacter;
  return rename(script, conflict.id, conflict[side]);
};

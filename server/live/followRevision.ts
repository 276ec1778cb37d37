import type { Place } from '../../core/rooms/liveScene';
import type { Script } from '../../core/script/script';
import { lineById, linesOfScene, sceneById } from '../../core/script/selectors';
import type { Tx } from '../database/database';
import { loadKinds, scriptOf } from '../projects/scriptItems';
import { changeScene, loadScene } from './scenes';

/**
 * Keeps a scene that is being rehearsed on a line that exists, once a revision is stored. `before` and `after` hold
 * every scene, but perhaps only the lines that the revision touched.
 */
export const followRevision = async (tx: Tx, projectId: string, before: Script, after: Script): Promise<void> => {
  const live = await loadScene(tx.db, projectId);
  if (!live) {
    return;
  }
  const relocate = async (place: Place | null): Promise<void> => {
    await changeScene(tx, projectId, { type: 'relocate', place });
  };
  const { sceneId, lineId } = live;
  const [old, line] = [before, after].map((script) => (lineId === null ? undefined : lineById(script, lineId)));
  if (line) {
    return line.sceneId === sceneId ? undefined : relocate({ sceneId: line.sceneId, lineId });
  }
  if (!sceneById(after, sceneId)) {
    return relocate(null);
  }
  if (old) {
    const script = scriptOf(await loadKinds(tx.db, projectId, ['scenes', 'lines']));
    const next = linesOfScene(script, sceneId).find(({ order }) => order >= old.order);
    return relocate({ sceneId, lineId: next?.id ?? null });
  }
};

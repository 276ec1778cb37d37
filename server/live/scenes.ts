import { type LiveEvent, type LiveState, nextLiveState, type Seat } from '../../core/rooms/liveScene';
import type { Database, Tx } from '../database/database';
import { fromJson, toJson } from '../database/json';
import type { Db } from '../database/tables';
import { lockProject } from '../projects/access';

/** How long a scene waits after everyone's connection has gone, as when the Wi-Fi or the server restarts. */
const EMPTY_SCENE_MS = 2 * 60 * 1000;

export const loadScene = async (db: Db, projectId: string): Promise<LiveState | null> => {
  const row = await db.selectFrom('liveScenes').select('state').where('projectId', '=', projectId).executeTakeFirst();
  return row ? fromJson(row.state) : null;
};

/** The project must be locked. Resolves with whether anything changed. */
export const changeScene = async ({ db, now, announce }: Tx, projectId: string, event: LiveEvent): Promise<boolean> => {
  const before = await loadScene(db, projectId);
  const after = nextLiveState(before, event);
  if (after === before) {
    return false;
  }
  if (after) {
    const content = { state: toJson(after), emptySince: after.seats.length === 0 ? now : null };
    await db
      .insertInto('liveScenes')
      .values({ projectId, ...content })
      .onConflict((conflict) => conflict.column('projectId').doUpdateSet(content))
      .execute();
  } else {
    await db.deleteFrom('liveScenes').where('projectId', '=', projectId).execute();
  }
  announce({ type: 'scene', projectId });
  return true;
};

export const dropSeats = ({ write }: Database, projectId: string, isGone: (seat: Seat) => boolean): Promise<boolean> =>
  write(async (tx) => {
    await lockProject(tx, projectId, 0);
    return changeScene(tx, projectId, { type: 'drop', isGone });
  });

const endIfAbandoned = async (tx: Tx, projectId: string): Promise<void> => {
  await lockProject(tx, projectId, 0);
  if ((await loadScene(tx.db, projectId))?.seats.length === 0) {
    await changeScene(tx, projectId, { type: 'relocate', place: null });
  }
};

/** Frees the seats of dead instances and those that `isDisconnected` picks, and ends the scenes that nobody came back to. */
export const sweepScenes = async (database: Database, isDisconnected: (seat: Seat) => boolean): Promise<void> => {
  // In this order, a seat's instance is in the list unless it has died.
  const scenes = await database.db.selectFrom('liveScenes').selectAll().execute();
  const instances = new Set((await database.db.selectFrom('instances').select('id').execute()).map(({ id }) => id));
  for (const { projectId, state, emptySince } of scenes) {
    const gone = fromJson(state).seats.filter((seat) => !instances.has(seat.instanceId) || isDisconnected(seat));
    if (gone.length > 0) {
      await dropSeats(database, projectId, (seat) =>
        gone.some(({ connectionId }) => connectionId === seat.connectionId),
      );
    } else if (emptySince !== null && database.now() - emptySince >= EMPTY_SCENE_MS) {
      await database.write((tx) => endIfAbandoned(tx, projectId));
    }
  }
};

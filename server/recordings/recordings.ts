import type { ProjectChanges } from '../../core/contract/projects';
import type { Script } from '../../core/script/script';
import { lineById } from '../../core/script/selectors';
import { releaseAudio } from '../audio/looseAudio';
import { inBatches } from '../database/batches';
import type { Tx } from '../database/database';
import { fromJson } from '../database/json';
import type { Db, RecordingRow } from '../database/tables';
import type { Locked } from '../projects/access';

export type StoredRecording = RecordingRow & { audioKey: string };

export const storedRecordings = (db: Db) =>
  db.selectFrom('recordings').selectAll().where('audioKey', 'is not', null).$narrowType<{ audioKey: string }>();

export const findRecording = (db: Db, id: string): Promise<StoredRecording | undefined> =>
  storedRecordings(db).where('id', '=', id).executeTakeFirst();

/** False when the id has been used before. */
export const spendTakeId = async ({ db }: Tx, id: string, userId: string): Promise<boolean> => {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('takeIds')
    .values({ id, userId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
};

/** The rows stay, to tell devices of the deletion. */
export const deleteRecordings = async (
  tx: Tx,
  project: Locked,
  { userId, ids }: { userId?: string; ids?: string[] },
): Promise<void> => {
  let query = storedRecordings(tx.db).where('projectId', '=', project.id);
  query = userId ? query.where('userId', '=', userId) : query;
  query = ids ? query.where('id', 'in', ids) : query;
  const keys = (await query.execute()).map(({ audioKey }) => audioKey);
  if (keys.length === 0) {
    return;
  }
  await tx.db
    .updateTable('recordings')
    .set({ audioKey: null, byteCount: 0, cursor: project.cursor })
    .where('projectId', '=', project.id)
    .where('id', 'in', query.clearSelect().select('id'))
    .execute();
  await releaseAudio(tx, keys);
  tx.announce({ type: 'project', projectId: project.id });
};

export const loadRecordingChanges = async (
  db: Db,
  projectId: string,
  after: number,
): Promise<Pick<ProjectChanges, 'recordings' | 'removedRecordingIds'>> => {
  const rows = await db
    .selectFrom('recordings')
    .select(['id', 'details', 'audioKey'])
    .where('projectId', '=', projectId)
    .where('cursor', '>', after)
    .orderBy('cursor')
    .execute();
  return {
    recordings: rows.filter(({ audioKey }) => audioKey !== null).map(({ details }) => fromJson(details)),
    removedRecordingIds: rows.filter(({ audioKey }) => audioKey === null).map(({ id }) => id),
  };
};

/** The takes that matched their line's text before an edit and no longer do. */
export const takesMadeStale = async (db: Db, projectId: string, before: Script, after: Script): Promise<string[]> => {
  const reworded = before.lines.filter(({ id, textHash }) => (lineById(after, id)?.textHash ?? textHash) !== textHash);
  const stale: string[] = [];
  for (const lineIds of inBatches(reworded.map(({ id }) => id))) {
    for (const row of await storedRecordings(db)
      .where('projectId', '=', projectId)
      .where('lineId', 'in', lineIds)
      .execute()) {
      if (fromJson(row.details).lineTextHash === lineById(before, row.lineId)?.textHash) {
        stale.push(row.id);
      }
    }
  }
  return stale;
};

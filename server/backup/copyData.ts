import { type Kysely, sql } from 'kysely';
import type { AudioStore } from '../audio/audioStore';
import { inBatches } from '../database/batches';
import type { Database } from '../database/database';
import type { Db, Tables } from '../database/tables';
import { lockProject } from '../projects/access';
import { deleteRecordings, storedRecordings } from '../recordings/recordings';

export interface Storage {
  database: Database;
  audio: AudioStore;
}

interface Paging<Column = string> {
  key: Column[];
  /** Fewer where one row can hold a whole script. */
  rowsPerPage: number;
}

/** Every table, after those that it refers to. Null marks what means nothing once the server has stopped. */
const TABLES: { [Name in keyof Tables]: Paging<keyof Tables[Name] & string> | null } = {
  users: { key: ['id'], rowsPerPage: 500 },
  sessions: { key: ['tokenHash'], rowsPerPage: 500 },
  replies: { key: ['userId', 'key'], rowsPerPage: 500 },
  projects: { key: ['id'], rowsPerPage: 500 },
  deletedProjects: { key: ['id'], rowsPerPage: 500 },
  memberships: { key: ['projectId', 'userId'], rowsPerPage: 500 },
  sources: { key: ['projectId'], rowsPerPage: 5 },
  scriptItems: { key: ['projectId', 'kind', 'id'], rowsPerPage: 500 },
  revisions: { key: ['projectId', 'id'], rowsPerPage: 500 },
  personalItems: { key: ['projectId', 'userId', 'kind', 'id'], rowsPerPage: 500 },
  takeIds: { key: ['id'], rowsPerPage: 500 },
  recordings: { key: ['id'], rowsPerPage: 500 },
  jobs: { key: ['id'], rowsPerPage: 5 },
  throttles: null,
  looseAudio: null,
  instances: null,
  liveScenes: null,
};

const PARALLEL_COPIES = 16;

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

const copyTable = async (from: AnyDb, to: AnyDb, table: string, { key, rowsPerPage }: Paging): Promise<void> => {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const firstPage = from.selectFrom(table).selectAll().orderBy(columns).limit(rowsPerPage);
  for (let rows = await firstPage.execute(); rows.length > 0;) {
    await to.insertInto(table).values(rows).execute();
    const last = rows[rows.length - 1];
    rows = await firstPage
      .where(sql<boolean>`(${columns}) > (${sql.join(key.map((column) => last[column]))})`)
      .execute();
  }
};

const copyTables = async (from: Db, to: Db): Promise<void> => {
  for (const [table, paging] of Object.entries(TABLES)) {
    if (paging) {
      await copyTable(from as unknown as AnyDb, to as unknown as AnyDb, table, paging);
    }
  }
};

/**
 * Copies one moment of the database and then its audio, between any two set-ups, and commits only when all is there.
 * A take whose audio has gone since that moment was deleted, and is so in the copy.
 */
export const copyData = (from: Storage, to: Storage): Promise<{ takes: number; missing: number }> =>
  to.database.write(async (tx) => {
    if (await tx.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
      throw new Error('The database has accounts in it already; only an empty one is filled.');
    }
    await from.database.read((db) => copyTables(db, tx.db));
    await tx.db.updateTable('projects').set({ epoch: tx.now }).execute();
    const takes = await storedRecordings(tx.db)
      .clearSelect()
      .select(['id', 'projectId', 'audioKey'])
      .$narrowType<{ audioKey: string }>()
      .execute();
    const missing: typeof takes = [];
    for (const batch of inBatches(takes, PARALLEL_COPIES)) {
      await Promise.all(
        batch.map(async (take) => {
          const bytes = await from.audio.get(take.audioKey);
          return bytes ? to.audio.put(take.audioKey, bytes) : missing.push(take);
        }),
      );
    }
    for (const { id, projectId } of missing) {
      const project = await lockProject(tx, projectId);
      if (project) {
        await deleteRecordings(tx, project, { ids: [id] });
      }
    }
    return { takes: takes.length - missing.length, missing: missing.length };
  });

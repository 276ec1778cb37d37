import { Problem } from '../../../core/contract/problems';
import type { Database, SqlValue } from './parts';

export type Statement = [sql: string, ...params: SqlValue[]];

/** How SQLite, SQLite in a browser, IndexedDB and Android each say it; none gives a code that reaches JavaScript. */
const FULL_DISK = /disk is full|disk I\/O error|quota|no space/i;

/** Rethrows a full disk as a problem that the user can be told about. */
export const explainFullDisk = (error: unknown): never => {
  throw FULL_DISK.test(String(error)) ? new Problem('storage_full') : error;
};

export const atomically = async (database: Database, task: () => Promise<void>): Promise<void> => {
  await database.exec('BEGIN');
  try {
    await task();
    await database.exec('COMMIT');
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and refuses to do so again.
    await database.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
};

export const runStatements = async (database: Database, statements: Statement[]): Promise<void> => {
  const runAll = async (): Promise<void> => {
    for (const [sql, ...params] of statements) {
      await database.run(sql, params);
    }
  };
  await (statements.length > 1 ? atomically(database, runAll) : runAll()).catch(explainFullDisk);
};

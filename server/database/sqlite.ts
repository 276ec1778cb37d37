import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  Kysely,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';
import { errorCode } from '../errors';
import { makePrivateFolder } from '../files';
import type { Engine } from './engine';

export const DATABASE_FILE = 'rehearsal.sqlite';

/** Lists of different lengths make different statements, so there is no end to them. */
const MAX_KEPT_STATEMENTS = 200;

/** A write takes its lock at once, and so waits for an operator's command instead of failing halfway. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** SQLite can roll a half-done migration back; Kysely asks it to only when told so. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely prepares each statement anew, which costs more than running most of them. */
const withKeptStatements = (database: Sqlite.Database): SqliteDatabase => {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
    prepare: (text) => {
      if (statements.size >= MAX_KEPT_STATEMENTS) {
        statements.clear();
      }
      const statement = statements.get(text) ?? database.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
};

export const openSqlite = async (dataDir: string): Promise<Engine> => {
  await makePrivateFolder(dataDir);
  const path = join(dataDir, DATABASE_FILE);
  // SQLite would make the file readable by all, and gives its log the same rights.
  await writeFile(path, '', { flag: 'wx', mode: 0o600 }).catch((error: unknown) =>
    errorCode(error) === 'EEXIST' ? undefined : Promise.reject(error),
  );
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  const dialect: Dialect = {
    createDriver: () => new LockingDriver({ database: withKeptStatements(database) }),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
  const db: Engine['db'] = new Kysely({ dialect });
  return { db, isShared: false, tellOthers: async () => {}, hearOthers: async () => {}, close: () => db.destroy() };
};

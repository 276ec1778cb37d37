import type { Database } from './parts';
import { atomically } from './statements';

/** Numbered by position. One that has been released never changes: append another. */
const MIGRATIONS = [
  `CREATE TABLE settings (id TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE projects (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE items (
     project_key TEXT NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, value TEXT NOT NULL,
     PRIMARY KEY (project_key, kind, id)
   ) WITHOUT ROWID;
   CREATE TABLE working_edits (position INTEGER PRIMARY KEY, project_key TEXT NOT NULL, value TEXT NOT NULL);
   CREATE TABLE sources (project_key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE outbox (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, value TEXT NOT NULL);`,
];

export const migrate = async (database: Database): Promise<void> => {
  const [{ user_version: version }] = await database.all<{ user_version: number }>('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) {
    throw new Error('The database was written by a newer version of the app.');
  }
  for (let number = version + 1; number <= MIGRATIONS.length; number += 1) {
    await atomically(database, () => database.exec(`${MIGRATIONS[number - 1]} PRAGMA user_version = ${number};`));
  }
};

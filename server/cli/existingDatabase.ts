import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type Database, openDatabase } from '../database/database';
import { DATABASE_FILE } from '../database/sqlite';
import { readSettings, type Settings } from '../settings';

/** For an operator's command, which must not make an empty database when it is run in the wrong folder. */
export const withExistingDatabase = async <Result>(
  work: (database: Database, settings: Settings) => Promise<Result>,
): Promise<Result> => {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, DATABASE_FILE))) {
    throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR as the server has it.`);
  }
  const database = await openDatabase(settings);
  return work(database, settings).finally(database.close);
};

import { type Migration, Migrator } from 'kysely';
import { createFirstTables } from './migrations/001-firstTables';
import type { Db } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '001-firstTables': { up: createFirstTables },
};

export const migrate = async (db: Db): Promise<void> => {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) {
    throw error;
  }
};

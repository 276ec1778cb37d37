import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../store/engine/parts';

const DATABASE_NAME = 'rehearsal.db';

export const openSqlite = async (): Promise<Database> => {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) => {
      await database.runAsync(sql, params);
    },
    all: (sql, params) => database.getAllAsync(sql, params),
  };
};

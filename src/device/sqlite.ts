import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../store/engine/parts';

const DATABASE_NAME = 'rehearsal.db';

export const openSqlite = async (): Promise<Database> => {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) => {
      const statement = await database.prepareAsync(sql);
      // Finalizing a failed statement fails too, and in `runAsync` that error hides the cause, such as a full disk.
      await statement.executeAsync(params).finally(() => statement.finalizeAsync().catch(() => undefined));
    },
    all: (sql, params) => database.getAllAsync(sql, params),
  };
};

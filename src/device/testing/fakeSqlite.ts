import Sqlite from 'better-sqlite3';

/** Stands in for expo-sqlite, on a real database in memory. */
export const openDatabaseAsync = async () => {
  const sqlite = new Sqlite(':memory:');
  return {
    execAsync: async (sql: string) => void sqlite.exec(sql),
    getAllAsync: async (sql: string, params: unknown[] = []) => sqlite.prepare(sql).all(...params),
    prepareAsync: async (sql: string) => ({
      executeAsync: async (params: unknown[] = []) => sqlite.prepare(sql).run(...params),
      finalizeAsync: async () => {},
    }),
  };
};

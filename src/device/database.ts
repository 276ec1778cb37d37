import type { OpenDatabase } from '../store/engine/parts';
import { openSqlite } from './sqlite';

export const openDatabase: OpenDatabase = async () => {
  const database = await openSqlite();
  await database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  return database;
};

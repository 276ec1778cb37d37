import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { openAudioStore } from '../audio/audioStore';
import { copyData, hasAccounts } from '../backup/copyData';
import { type Database, openDatabase } from '../database/database';
import { DATABASE_FILE } from '../database/sqlite';
import { readSettings, type StorageSettings } from '../settings';
import { withExistingDatabase } from './existingDatabase';
import { onlyArgument } from './usageError';

const copyInto = async (database: Database, from: StorageSettings, to: StorageSettings): Promise<string> => {
  const source = { database, audio: await openAudioStore(from) };
  const target = { audio: await openAudioStore(to), database: await openDatabase(to) };
  const { copied, missing } = await copyData(source, target).finally(target.database.close);
  return `Recordings copied: ${copied}.${missing > 0 ? ` Left out, as their audio was gone: ${missing}.` : ''}`;
};

/** Whatever the server runs on, a backup is a folder that can serve as a DATA_DIR. */
export const runBackup = async (args: string[]): Promise<number> => {
  const dataDir = resolve(onlyArgument(args, 'folder'));
  if (existsSync(dataDir) && readdirSync(dataDir).length > 0) {
    throw new Error(`${dataDir} is not empty. Name a new folder for the backup.`);
  }
  const counts = await withExistingDatabase((database, settings) => copyInto(database, settings, { dataDir }));
  console.log(`The backup is in ${dataDir}. ${counts}`);
  return 0;
};

export const runRestore = async (args: string[]): Promise<number> => {
  const dataDir = resolve(onlyArgument(args, 'folder'));
  const settings = readSettings(process.env);
  if (!existsSync(join(dataDir, DATABASE_FILE))) {
    throw new Error(`There is no backup in ${dataDir}.`);
  }
  const database = await openDatabase({ dataDir });
  try {
    if (!(await hasAccounts(database.db))) {
      throw new Error(`The backup in ${dataDir} has no accounts. It was cut short, or made of an unused server.`);
    }
    console.log(`The backup is restored. ${await copyInto(database, { dataDir }, settings)}`);
  } finally {
    await database.close();
  }
  return 0;
};

import type { Services } from '../services';

// Each instance shows that it lives by a row that it keeps fresh. This goes by the machine's own clock.

type Instance = Pick<Services, 'database' | 'instanceId'>;

const addRow = async ({ database, instanceId }: Instance): Promise<void> => {
  await database.db.insertInto('instances').values({ id: instanceId, seenAt: Date.now() }).execute();
};

/** SQLite serves one instance, so there a row that is found at the start is a dead one's, however fresh. */
export const enrol = async (instance: Instance): Promise<void> => {
  if (!instance.database.isShared) {
    await instance.database.db.deleteFrom('instances').execute();
  }
  await addRow(instance);
};

/** Also strikes off those that have been silent. Resolves with false when this instance had been struck off itself. */
export const showAlive = async (instance: Instance, timeoutMs: number): Promise<boolean> => {
  const { database, instanceId } = instance;
  // An instance on its own only looks, which lets an idle machine's disk rest.
  const row = await (
    database.isShared
      ? database.db.updateTable('instances').set({ seenAt: Date.now() }).where('id', '=', instanceId).returning('id')
      : database.db.selectFrom('instances').where('id', '=', instanceId).select('id')
  ).executeTakeFirst();
  if (!row) {
    await addRow(instance);
  }
  if (database.isShared) {
    await database.db
      .deleteFrom('instances')
      .where('seenAt', '<', Date.now() - timeoutMs)
      .execute();
  }
  return row !== undefined;
};

export const retire = async ({ database, instanceId }: Instance): Promise<void> => {
  await database.db.deleteFrom('instances').where('id', '=', instanceId).execute();
};

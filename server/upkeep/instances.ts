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
  const { numUpdatedRows } = await database.db
    .updateTable('instances')
    .set({ seenAt: Date.now() })
    .where('id', '=', instanceId)
    .executeTakeFirst();
  if (!numUpdatedRows) {
    await addRow(instance);
  }
  await database.db
    .deleteFrom('instances')
    .where('seenAt', '<', Date.now() - timeoutMs)
    .execute();
  return numUpdatedRows > 0;
};

export const retire = async ({ database, instanceId }: Instance): Promise<void> => {
  await database.db.deleteFrom('instances').where('id', '=', instanceId).execute();
};

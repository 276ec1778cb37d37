import type { Services } from '../services';

// Each instance shows that it lives by a row that it keeps fresh. This goes by the machine's own clock.

type Instance = Pick<Services, 'database' | 'instanceId'>;

const addRow = async ({ database, instanceId }: Instance): Promise<void> => {
  await database.db.insertInto('instances').values({ id: instanceId, seenAt: Date.now() }).execute();
};

/** Resolves with false when the row was missing: at the start, or after others took this instance for dead. */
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
  // SQLite serves one instance, so there any other row is an earlier run's.
  await database.db
    .deleteFrom('instances')
    .where('id', '!=', instanceId)
    .$if(database.isShared, (query) => query.where('seenAt', '<', Date.now() - timeoutMs))
    .execute();
  return numUpdatedRows > 0;
};

export const retire = async ({ database, instanceId }: Instance): Promise<void> => {
  await database.db.deleteFrom('instances').where('id', '=', instanceId).execute();
};

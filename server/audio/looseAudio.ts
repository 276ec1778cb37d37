import { randomUUID } from 'node:crypto';
import { Problem } from '../../core/contract/problems';
import { inBatches } from '../database/batches';
import type { Tx } from '../database/database';
import type { Services } from '../services';

// Audio and rows cannot share a transaction, so all audio that no recording owns is listed until it is gone.

const UPLOAD_GRACE_MS = 60 * 60 * 1000;
const REMOVALS_PER_SWEEP = 1000;
const PARALLEL_REMOVALS = 16;

type Storage = Pick<Services, 'database' | 'audio'>;

export const sweepAudio = async ({ database, audio }: Storage): Promise<void> => {
  const due = await database.db
    .selectFrom('looseAudio')
    .select('key')
    .where('removeAt', '<=', database.now())
    .limit(REMOVALS_PER_SWEEP)
    .execute();
  const keys = due.map(({ key }) => key);
  for (const batch of inBatches(keys, PARALLEL_REMOVALS)) {
    await Promise.all(batch.map(audio.remove));
  }
  if (keys.length > 0) {
    await database.db.deleteFrom('looseAudio').where('key', 'in', keys).execute();
  }
};

/** For the end of a request that deleted takes. What it leaves, upkeep removes. */
export const tidyAudio = (services: Services): Promise<void> =>
  sweepAudio(services).catch((err: unknown) => services.log.warn({ err }, 'Deleted audio could not be removed yet'));

export const releaseAudio = async ({ db }: Tx, keys: string[]): Promise<void> => {
  for (const batch of inBatches(keys)) {
    await db
      .insertInto('looseAudio')
      .values(batch.map((key) => ({ key, removeAt: 0 })))
      .execute();
  }
};

export const keepAudio = async ({ db, now }: Tx, key: string): Promise<void> => {
  const kept = await db.deleteFrom('looseAudio').where('key', '=', key).where('removeAt', '>', now).executeTakeFirst();
  if (!kept.numDeletedRows) {
    throw new Problem('busy');
  }
};

/** Stores the audio whole, then runs `attach`. Unless that commits a `keepAudio`, the audio goes again. */
export const withStoredAudio = async <Result>(
  services: Services,
  bytes: Buffer,
  attach: (key: string) => Promise<Result>,
): Promise<Result> => {
  const { database, audio, log } = services;
  const key = randomUUID();
  await database.db
    .insertInto('looseAudio')
    .values({ key, removeAt: database.now() + UPLOAD_GRACE_MS })
    .execute();
  try {
    await audio.put(key, bytes);
    return await attach(key);
  } finally {
    // Removing writes nothing, so that it works on a full disk too. The row goes when its time is up.
    await database.db
      .selectFrom('looseAudio')
      .select('key')
      .where('key', '=', key)
      .executeTakeFirst()
      .then((loose) => loose && audio.remove(key))
      .catch((err: unknown) => log.warn({ err }, 'Unused audio could not be removed yet'));
  }
};

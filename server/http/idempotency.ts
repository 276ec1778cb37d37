import type { FastifyRequest } from 'fastify';
import { DAY_MS } from '../../core/plans/subscription';
import type { Database, Tx, Write } from '../database/database';
import { fromJson, toJson } from '../database/json';
import { digest } from '../digest';

const REPLY_KEPT_MS = 90 * DAY_MS;

/** The key is stored in the write's own transaction, so a duplicate that races it waits, then finds the reply. */
export const writeOncePerKey = (database: Database, userId: string, request: FastifyRequest): Write => {
  const given = request.headers['idempotency-key']?.toString();
  if (!given) {
    return database.write;
  }
  const key = digest(request.method, request.url.split('?')[0], given);

  return <Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> =>
    database.write(async (tx) => {
      const first = await tx.db
        .insertInto('replies')
        .values({ userId, key, reply: toJson(null), createdAt: tx.now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('key')
        .executeTakeFirst();
      if (!first) {
        const { reply } = await tx.db
          .selectFrom('replies')
          .select('reply')
          .where('userId', '=', userId)
          .where('key', '=', key)
          .executeTakeFirstOrThrow();
        return fromJson(reply) as Result;
      }
      const result = await work(tx);
      await tx.db
        .updateTable('replies')
        .set({ reply: toJson(result ?? null) })
        .where('userId', '=', userId)
        .where('key', '=', key)
        .execute();
      return result;
    });
};

export const forgetOldReplies = async ({ db, now }: Database): Promise<void> => {
  await db
    .deleteFrom('replies')
    .where('createdAt', '<', now() - REPLY_KEPT_MS)
    .execute();
};

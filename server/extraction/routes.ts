import { randomUUID } from 'node:crypto';
import { Problem } from '../../core/contract/problems';
import type { CastMember } from '../../core/extraction/result';
import { MAX_CAST, MAX_NAME_CHARS } from '../../core/plans/limits';
import type { Tx } from '../database/database';
import { toJson } from '../database/json';
import type { Call, Handlers } from '../http/handlers';
import { reserveQuota } from '../plans/quota';
import { lockAsMember } from '../projects/access';
import { describeJob, endJobs } from './jobs';

const MAX_ALIASES = 10 * MAX_CAST;

const readCast = (names: Call<'POST /extract'>['body']['names']): CastMember[] => {
  const cast = names
    .map((entry) => (typeof entry === 'string' ? { name: entry } : entry))
    .map(({ name, aliases = [] }) => ({
      name: name.trim(),
      aliases: aliases.map((alias) => alias.trim()).filter(Boolean),
    }))
    .filter(({ name }) => name !== '');
  const labels = cast.flatMap(({ name, aliases }) => [name, ...aliases]);
  if (cast.length > MAX_CAST || labels.length - cast.length > MAX_ALIASES) {
    throw new Problem('cast_too_large');
  }
  if (cast.length === 0 || labels.some((label) => label.length > MAX_NAME_CHARS)) {
    throw new Problem('invalid_request');
  }
  return cast;
};

const queueJob = async (tx: Tx, id: string, projectId: string, userId: string, cast: CastMember[]): Promise<void> => {
  const { db, now } = tx;
  if ((await lockAsMember(tx, projectId, userId, 0)).role !== 'owner') {
    throw new Problem('owner_only');
  }
  const earlier = await db.selectFrom('jobs').select('projectId').where('id', '=', id).executeTakeFirst();
  if (earlier) {
    if (earlier.projectId !== projectId) {
      throw new Problem('not_found');
    }
    return;
  }
  const sources = db.selectFrom('sources').where('projectId', '=', projectId);
  const { charCount } = await sources
    .select('charCount')
    .where('charCount', '>', 0)
    .executeTakeFirstOrThrow(() => new Problem('empty_file'));
  const charge = await reserveQuota(tx, userId, charCount);
  await db
    .insertInto('jobs')
    .values({
      id,
      projectId,
      ...charge,
      cast: toJson(cast),

      state: 'queued',
      percent: 0,
      attempts: 0,
      createdAt: now,
    })
    .execute();
  await db
    .insertInto('jobSources')
    .values({ jobId: id, source: sources.select('source') })
    .execute();
};

export const extractionHandlers = {
  'POST /extract': async ({ body, userId, write }, { jobs }) => {
    const { id = randomUUID(), projectId, names } = body;
    const cast = readCast(names);
    const queued = await write(async (tx) => {
      await queueJob(tx, id, projectId, userId, cast);
      return { id };
    });
    jobs.wake();
    return queued;
  },

  'GET /extract/:id': ({ params, userId }, { database }) => describeJob(database.db, params.id, userId),

  'DELETE /extract/:id': async ({ params: { id }, userId, write }, { database }) => {
    await write((tx) => endJobs(tx, { id, userId }, { state: 'cancelled' }));
    return describeJob(database.db, id, userId);
  },
} satisfies Partial<Handlers>;

import { Problem } from '../../core/contract/problems';
import type { ServerProject } from '../../core/contract/projects';
import type { Recording } from '../../core/contract/recordings';
import { canUploadTakes } from '../../core/plans/gates';
import { MAX_PROJECT_AUDIO_BYTES, MAX_TAKE_MS } from '../../core/plans/limits';
import { keepAudio, withStoredAudio } from '../audio/looseAudio';
import type { Tx } from '../database/database';
import { fromJson, toJson } from '../database/json';
import type { Db } from '../database/tables';
import type { Handler } from '../http/handlers';
import { idempotencyKey } from '../http/idempotency';
import { isoTime } from '../http/isoTime';
import { describeProject, findProject, lockAsMember, refuseIfReadOnly } from '../projects/access';
import { inspectAudio } from './audioFormat';

/** A recorder that is stopped at the limit writes a little more. */
const OVERRUN_MS = 1000;

interface Upload {
  projectId: string;
  recording: Recording;
  byteCount: number;
  /** It came with an `Idempotency-Key`, so that a duplicate is known as one before it gets here. */
  isDeliberate: boolean;
}

const refuseIfUploadsClosed = (project: ServerProject): void => {
  refuseIfReadOnly(project);
  if (!canUploadTakes(project)) {
    throw new Problem('premium_required');
  }
};

/** The take, if it is stored already. A deleted one comes back only when its author shares it anew. */
const findEarlierUpload = async (
  db: Db,
  { projectId, recording, isDeliberate }: Upload,
): Promise<Recording | undefined> => {
  const rows = await db.selectFrom('recordings').selectAll().where('id', '=', recording.id).execute();
  const stored = rows.find(({ audioKey }) => audioKey !== null);
  const foreign = rows.find(({ userId }) => userId !== recording.userId);
  if (foreign) {
    throw new Problem(foreign.projectId === projectId ? 'author_only' : 'not_found');
  }
  if (stored ? stored.projectId !== projectId : rows.length > 0 && !isDeliberate) {
    throw new Problem('not_found');
  }
  return stored && fromJson(stored.details);
};

const refuseIfAudioFull = async (db: Db, { projectId, byteCount }: Upload): Promise<void> => {
  const { used } = await db
    .selectFrom('recordings')
    .select((eb) => eb.fn.sum<number | null>('byteCount').as('used'))
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + byteCount > MAX_PROJECT_AUDIO_BYTES) {
    throw new Problem('project_audio_full');
  }
};

// The line is not looked up: a take from an offline device is kept even when its line has changed or gone.
const addRecording = async (tx: Tx, upload: Upload, audioKey: string): Promise<Recording> => {
  const { projectId, recording, byteCount } = upload;
  const project = await lockAsMember(tx, projectId, recording.userId);
  refuseIfUploadsClosed(project);
  const earlier = await findEarlierUpload(tx.db, upload);
  if (earlier) {
    return earlier;
  }
  await refuseIfAudioFull(tx.db, upload);
  await keepAudio(tx, audioKey);
  const content = { lineId: recording.lineId, details: toJson(recording), audioKey, byteCount, cursor: project.cursor };
  await tx.db
    .insertInto('recordings')
    .values({ id: recording.id, projectId, userId: recording.userId, ...content })
    .onConflict((conflict) => conflict.columns(['id', 'projectId']).doUpdateSet(content))
    .execute();
  tx.announce({ type: 'project', projectId });
  return recording;
};

export const uploadRecording: Handler<'PUT /recordings/:id'> = async (call, services) => {
  const { params, query, body: bytes = Buffer.alloc(0), userId, request, write } = call;
  const { db, now } = services.database;
  const { projectId, createdAt = isoTime(now()), ...take } = query;
  refuseIfUploadsClosed(describeProject(await findProject(db, projectId, userId), userId, now()));
  const { format, durationMs } = inspectAudio(bytes);
  if ([take.durationMs, durationMs ?? 0].some((ms) => ms > MAX_TAKE_MS + OVERRUN_MS)) {
    throw new Problem('take_too_large');
  }
  const recording = { id: params.id, userId, ...take, format, createdAt };
  const upload = { projectId, recording, byteCount: bytes.length, isDeliberate: idempotencyKey(request) !== undefined };
  return withStoredAudio(services, bytes, (audioKey) => write((tx) => addRecording(tx, upload, audioKey)));
};

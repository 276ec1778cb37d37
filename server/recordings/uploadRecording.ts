import { Problem } from '../../core/contract/problems';
import type { Recording } from '../../core/contract/recordings';
import { canUploadTakes } from '../../core/plans/gates';
import { MAX_PROJECT_AUDIO_BYTES, MAX_TAKE_MS } from '../../core/plans/limits';
import { keepAudio, withStoredAudio } from '../audio/looseAudio';
import type { Tx } from '../database/database';
import { fromJson, toJson } from '../database/json';
import type { Db } from '../database/tables';
import type { Handler } from '../http/handlers';
import { isoTime } from '../http/isoTime';
import { describeProject, findProject, lockAsMember, type ProjectView, refuseIfReadOnly } from '../projects/access';
import { inspectAudio } from './audioFormat';
import { findRecording, spendTakeId } from './recordings';

/** A recorder that is stopped at the limit writes a little more. */
const OVERRUN_MS = 1000;

interface Upload {
  projectId: string;
  recording: Recording;
  byteCount: number;
}

const refuseIfUploadsClosed = (project: ProjectView): void => {
  refuseIfReadOnly(project);
  if (!canUploadTakes(project)) {
    throw new Problem('premium_required');
  }
};

/** For an id that has been used: the take that is stored under it, if this is that upload again. */
const findEarlierUpload = async (db: Db, { projectId, recording }: Upload): Promise<Recording> => {
  const stored = await findRecording(db, recording.id);
  if (stored?.projectId !== projectId) {
    throw new Problem('not_found');
  }
  if (stored.userId !== recording.userId) {
    throw new Problem('author_only');
  }
  return fromJson(stored.details);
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
  if (!(await spendTakeId(tx, recording.id, recording.userId))) {
    return findEarlierUpload(tx.db, upload);
  }
  await refuseIfAudioFull(tx.db, upload);
  await keepAudio(tx, audioKey);
  const { id, userId, lineId } = recording;
  await tx.db
    .insertInto('recordings')
    .values({ id, projectId, userId, lineId, details: toJson(recording), audioKey, byteCount, cursor: project.cursor })
    .execute();
  tx.announce({ type: 'project', projectId });
  return recording;
};

export const uploadRecording: Handler<'PUT /recordings/:id'> = async (call, services) => {
  const { params, query, body: bytes = Buffer.alloc(0), userId, write } = call;
  const { db, now } = services.database;
  const { projectId, createdAt = isoTime(now()), ...take } = query;
  refuseIfUploadsClosed(describeProject(await findProject(db, projectId, userId), userId, now()));
  const { format, durationMs } = inspectAudio(bytes);
  if ([take.durationMs, durationMs ?? 0].some((ms) => ms > MAX_TAKE_MS + OVERRUN_MS)) {
    throw new Problem('take_too_large');
  }
  const recording = { id: params.id, userId, ...take, format, createdAt };
  const upload = { projectId, recording, byteCount: bytes.length };
  return withStoredAudio(services, bytes, (audioKey) => write((tx) => addRecording(tx, upload, audioKey)));
};

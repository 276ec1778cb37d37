import type { ExtractionJob } from '../../../core/contract/extraction';
import { Problem, type ProblemCode } from '../../../core/contract/problems';
import type { CastMember, ExtractionResult } from '../../../core/extraction/result';
import type { Source } from '../../../core/extraction/source';
import { newId } from '../../device/ids';
import { request } from '../request';
import type { Project } from '../types';
import { updateImport } from './beginImport';

const FIRST_POLL_MS = 40;
const LONGEST_POLL_MS = 600;

interface Options {
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

const fetchJob = (id: string): Promise<ExtractionJob> => request('GET /extract/:id', { params: { id } });

/** A job from before the app was closed or a reply was lost has been paid for, so it is used. */
const findPaidJob = async (id: string | null | undefined): Promise<ExtractionJob | null> => {
  try {
    const job = id ? await fetchJob(id) : null;
    return job?.state === 'failed' || job?.state === 'cancelled' ? null : job;
  } catch (error) {
    if (error instanceof Problem && error.code === 'not_found') {
      return null;
    }
    throw error;
  }
};

const startJob = async (
  project: Project,
  source: Source,
  names: CastMember[],
  signal: AbortSignal,
): Promise<ExtractionJob> => {
  const { id: projectId, title, scriptLanguage, sourceType } = project;
  await request('PUT /projects/:id', {
    params: { id: projectId },
    body: { title, scriptLanguage, sourceType, ...source },
    signal,
  });
  const id = newId();
  await updateImport(projectId, { jobId: id, jobNames: names });
  // Not aborted by a cancel, which could otherwise reach the server before the job that it cancels.
  await request('POST /extract', { body: { id, projectId, names } });
  return { id, state: 'queued', progress: 0 };
};

/** Null when it was cancelled. */
export const extractOnServer = async (
  project: Project,
  source: Source,
  names: CastMember[],
  { signal, onProgress }: Options,
): Promise<ExtractionResult | null> => {
  let job = (await findPaidJob(project.importing?.jobId)) ?? (await startJob(project, source, names, signal));
  for (
    let waitMs = FIRST_POLL_MS;
    job.state === 'queued' || job.state === 'running';
    waitMs = Math.min(1.5 * waitMs, LONGEST_POLL_MS)
  ) {
    onProgress(job.progress);
    await new Promise((resolve) => setTimeout(resolve, waitMs));
    job = signal.aborted ? await request('DELETE /extract/:id', { params: { id: job.id } }) : await fetchJob(job.id);
  }
  if (job.state !== 'done') {
    await updateImport(project.id, { jobId: null });
  }
  if (job.state === 'failed') {
    throw new Problem(job.error as ProblemCode);
  }
  return job.result ?? null;
};

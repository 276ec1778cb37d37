import type { ExtractionJob } from '../../core/contract/extraction';
import type { Client } from './client';
import { createProject } from './rooms';

const POLL_MS = 25;
const SPEECHES = [
  'ADA: The lamp is out again, and the ferry is due at nine.',
  'BEN: Then fetch the ladder. I will hold it.',
];

/** A play for ADA and BEN of exactly this many characters. */
export const playText = (length: number): string => {
  const round = `${SPEECHES.join('\n\n')}\n\n`;
  return round.repeat(Math.ceil(length / round.length)).slice(0, length);
};

/** Makes a project of the text, and resolves with what starts a job on it. */
export const jobRequest = async (
  owner: Client,
  text: string,
): Promise<{ body: { projectId: string; names: string[] } }> => ({
  body: { projectId: await createProject(owner, { text }), names: ['ADA', 'BEN'] },
});

export const startJob = async (owner: Client, text: string): Promise<{ params: { id: string } }> => ({
  params: await owner.call('POST /extract', await jobRequest(owner, text)),
});

export const endOfJob = async (owner: Client, job: { params: { id: string } }): Promise<ExtractionJob> => {
  for (;;) {
    const state = await owner.call('GET /extract/:id', job);
    if (state.state !== 'queued' && state.state !== 'running') {
      return state;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
};

export const usedQuota = async (user: Client): Promise<number> => (await user.call('GET /me')).quota.used;

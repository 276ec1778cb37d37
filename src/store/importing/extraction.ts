import { create } from 'zustand';
import { Problem } from '../../../core/contract/problems';
import type { CastMember, ExtractionResult } from '../../../core/extraction/result';
import { scriptFromExtraction } from '../../../core/script/fromExtraction';
import { isSame } from '../../../core/script/lists';
import { matchDraft } from '../../../core/script/newDraft';
import { newId } from '../../device/ids';
import { getAccount, refreshAccount } from '../account';
import { adoptProject, getProject, loadProjectContent, loadSource } from '../projects';
import { finishExtraction } from '../scripts';
import { updateImport } from './beginImport';
import { breathe } from './breathe';
import { extractOnServer } from './serverJob';

interface Extraction {
  progress: number;
  error?: unknown;
}

const NOT_STARTED: Extraction = { progress: 0 };

const useExtractions = create<Record<string, Extraction>>(() => ({}));

/** A run outlives its screen. A cancelled one stays until it has given its quota back. */
const runs = new Map<string, { controller: AbortController; ended: Promise<void> }>();

export const useExtraction = (projectId: string): Extraction => useExtractions((all) => all[projectId] ?? NOT_STARTED);

const extract = async (projectId: string, signal: AbortSignal): Promise<void> => {
  await updateImport(projectId, { stage: 'extracting' });
  const project = getProject(projectId);
  const source = await loadSource(projectId);
  if (!project?.importing || !source) {
    throw new Problem('not_found');
  }
  const names: CastMember[] = project.importing.cast.map(({ name, aliases }) => ({ name, aliases }));
  const onProgress = (progress: number): void => useExtractions.setState({ [projectId]: { progress } });
  const isOnServer = getAccount() !== null;

  const extractHere = async (): Promise<ExtractionResult> =>
    (await import('./model')).extractScript(source, names, { signal, onProgress, pause: breathe });

  let result: ExtractionResult | null;
  if (isOnServer) {
    if (!project.isOnAccount) {
      await adoptProject(projectId);
    }
    // The meter is not worth failing for: it is read again at the next sync.
    result = await extractOnServer(project, source, names, { signal, onProgress }).finally(
      () => void refreshAccount().catch(() => {}),
    );
    // A job that ended before its cancel arrived is paid for, but knows nothing of names changed since.
    if (result && !signal.aborted && !isSame(getProject(projectId)?.importing?.jobNames, names)) {
      result = await extractHere();
    }
  } else {
    result = await extractHere();
  }

  if (result && !signal.aborted) {
    const { script } = await loadProjectContent(projectId);
    const draft = scriptFromExtraction(result, newId);
    await finishExtraction(
      projectId,
      script.scenes.length > 0 ? matchDraft(script, draft) : draft,
      isOnServer ? 0 : project.importing.charCount,
    );
  }
};

/** Starts the extraction, or takes up the one that was under way when the app was closed. */
export const startExtraction = (projectId: string): void => {
  const earlier = runs.get(projectId);
  if (earlier && !earlier.controller.signal.aborted) {
    return;
  }
  const controller = new AbortController();
  const run = async (): Promise<void> => {
    try {
      await earlier?.ended;
      if (!controller.signal.aborted) {
        await extract(projectId, controller.signal);
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        useExtractions.setState({ [projectId]: { progress: 0, error } });
      }
    } finally {
      controller.abort();
    }
  };
  useExtractions.setState({ [projectId]: NOT_STARTED });
  runs.set(projectId, { controller, ended: run() });
};

export const cancelExtraction = async (projectId: string): Promise<void> => {
  runs.get(projectId)?.controller.abort();
  await updateImport(projectId, { stage: 'cast' });
};

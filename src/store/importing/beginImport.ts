import { MAX_TITLE_CHARS } from '../../../core/plans/limits';
import { countChars } from '../../../core/plans/quota';
import { createProject, getProject, saveSource, updateProject } from '../projects';
import type { ImportState } from '../types';
import { breathe } from './breathe';
import type { ReadScript } from './readScript';

interface Options {
  /** The project that this is a new draft of. */
  projectId?: string;
  typedTitle: string;
  untitled: string;
  signal: AbortSignal;
}

/** Suggests the cast and stores the script, so that from here on the import outlives the app. Nothing is charged. */
export const beginImport = async (
  read: ReadScript,
  { projectId, typedTitle, untitled, signal }: Options,
): Promise<string> => {
  const { source, sourceType, imagePages, fileTitle } = read;
  const { surveyScript } = await import('./model');
  const { cast, language, title } = await surveyScript(source, { pause: breathe, signal });
  const importing: ImportState = { stage: 'cast', charCount: countChars(source.text), imagePages, cast, jobId: null };
  if (projectId) {
    await saveSource(projectId, source);
    // A draft keeps the language that its owner has confirmed; a first text given again does not.
    const isFirstText = getProject(projectId)?.sceneCount === 0;
    await updateProject(projectId, { importing, ...(isFirstText && { scriptLanguage: language, sourceType }) });
    return projectId;
  }
  const chosenTitle = [typedTitle, title, fileTitle].find((candidate) => candidate?.trim()) ?? untitled;
  return createProject({
    title: chosenTitle.trim().slice(0, MAX_TITLE_CHARS),
    scriptLanguage: language,
    sourceType,
    source,
    importing,
  });
};

export const updateImport = async (projectId: string, changes: Partial<ImportState>): Promise<void> => {
  const importing = getProject(projectId)?.importing;
  if (importing) {
    await updateProject(projectId, { importing: { ...importing, ...changes } });
  }
};

import { deleteProject, getProject, saveSource, updateProject } from '../projects';
import { discardWorkingCopy } from '../scripts';

/** A first import goes with its project; a new draft leaves the script as it was. */
export const giveUpImport = async (projectId: string): Promise<void> => {
  const project = getProject(projectId);
  if (project?.sceneCount === 0 && !project.shared) {
    await deleteProject(projectId);
    return;
  }
  if (project?.importing?.stage === 'review') {
    await discardWorkingCopy(projectId);
  }
  await updateProject(projectId, { importing: null });
  await saveSource(projectId, null);
};

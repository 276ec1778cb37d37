import { Problem } from '../../../core/contract/problems';
import type { EndReason, ProjectChanges, ServerProject } from '../../../core/contract/projects';
import { isFor, itemsOf } from '../../store/engine/outbox';
import { addProject, forgetProject, keepPrivateCopy } from '../../store/engine/projectActions';
import { findSyncedRecord } from '../../store/engine/selectors';
import type { ProjectRecord } from '../../store/engine/state';
import { ownTakes } from '../../store/engine/takeActions';
import { editRecord, openProject, transact, type Draft, type ProjectDraft } from '../../store/engine/transaction';
import { applyChanges, applyProjectFields } from './applyChanges';
import { changeIfPresent, recordOf, type Link } from './link';

const fetchChanges = ({ client }: Link, id: string, record?: ProjectRecord): Promise<ProjectChanges> =>
  client.request('GET /projects/:id', {
    params: { id },
    query: { since: record?.revision ?? 0, after: record?.cursor ?? 0 },
  });

const addFromServer = (
  draft: Draft,
  { scope, userId }: Link,
  { project, recordings }: ProjectChanges,
): ProjectDraft => {
  const added = addProject(draft, project.id, project);
  // Uploads from another device show that the question has been answered.
  const sharesTakes = recordings.some((recording) => recording.userId === userId) || null;
  Object.assign(added.record, { scope, userId, sharesTakes, isOnAccount: true, updatedAt: project.updatedAt });
  return added;
};

/** `isStale` says that the server has just refused the first unsent revision, so that it is safe to merge. */
export const pullProject = async (link: Link, id: string, isStale = false): Promise<void> => {
  const known = recordOf(link, id);
  const latest = await fetchChanges(link, id, known);
  // A server that was restored from a backup is behind this device, and is read again from the start.
  const isRewound =
    known !== undefined && (latest.project.cursor < (known.cursor ?? 0) || latest.project.revision < known.revision);
  const changes = isRewound ? await fetchChanges(link, id) : latest;
  await transact(link.store, async (draft) => {
    const record = findSyncedRecord(draft, link.scope, id);
    if (record) {
      applyChanges(await openProject(draft, record), changes, { isStale, isRewound });
    } else if (!known && itemsOf(draft, { scope: link.scope, id }, 'delete', 'leave').length === 0) {
      applyChanges(addFromServer(draft, link, changes), changes, { isStale, isRewound });
    }
  });
};

const holdsOnlyCopy = (project: ProjectDraft): boolean =>
  project.content.workingCopy !== null ||
  project.content.conflicts.length > 0 ||
  ownTakes(project).some((take) => !take.isUploaded) ||
  project.draft.outbox.some((item) => isFor(item, project.record));

/** The owner's deletion reaches their other devices, unless one holds work that the server never had. */
const endProject = (project: ProjectDraft, reason: EndReason): void => {
  if (project.record.role === 'owner' && !holdsOnlyCopy(project)) {
    forgetProject(project);
  } else {
    keepPrivateCopy(project, reason);
  }
};

const isWorthPulling = (link: Link, project: ServerProject): boolean => {
  const record = recordOf(link, project.id);
  if (record) {
    return record.cursor !== project.cursor || record.revision !== project.revision;
  }
  // Without a revision or a room, it is an import that another device has yet to finish.
  return project.revision > 0 || project.shared;
};

/** Settles which projects the account has, and gives the ids of those that have changed. */
export const pullList = async (link: Link): Promise<string[]> => {
  const { projects, ended } = await link.client.request('GET /projects');
  for (const { id, reason } of ended.filter(({ id }) => recordOf(link, id))) {
    await changeIfPresent(link, id, (project) => endProject(project, reason));
  }
  await transact(link.store, (draft) => {
    for (const project of projects) {
      const record = findSyncedRecord(draft, link.scope, project.id);
      if (record) {
        applyProjectFields(draft, editRecord(draft, record), project);
      }
    }
  });
  return projects.filter((project) => isWorthPulling(link, project)).map(({ id }) => id);
};

export const isNotFound = (error: unknown): boolean => error instanceof Problem && error.code === 'not_found';

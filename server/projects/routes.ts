import { randomUUID } from 'node:crypto';
import { tidyAudio } from '../audio/looseAudio';
import { fromJson } from '../database/json';
import type { Handlers } from '../http/handlers';
import { loadRecordingChanges } from '../recordings/recordings';
import { loadEndedMemberships, loadMembers } from '../rooms/memberships';
import { describeProject, findProject, lockAsOwner, projectsOfUser } from './access';
import { deleteProject } from './deleteProject';
import { loadPersonalItems, savePersonalItem } from './personalItems';
import { addRevision } from './revisions';
import { saveProject } from './saveProject';
import { loadPatchSince } from './scriptItems';

export const projectHandlers = {
  'GET /projects': ({ userId }, { database }) =>
    database.read(async (db) => ({
      projects: (await projectsOfUser(db, userId).execute()).map((row) => describeProject(row, userId, database.now())),
      ended: await loadEndedMemberships(db, userId),
    })),

  'PUT /projects/:id': ({ params, body, userId, write }) => write((tx) => saveProject(tx, params.id, userId, body)),

  'GET /projects/:id': ({ params: { id }, query: { since, after }, userId }, { database }) =>
    database.read(async (db) => {
      const row = await findProject(db, id, userId);
      const project = describeProject(row, userId, database.now());
      return {
        project,
        script: await loadPatchSince(db, id, Math.min(since, row.revision), project.role === 'owner'),
        ...(row.membersCursor > after && (await loadMembers(db, project))),
        ...(await loadRecordingChanges(db, id, after)),
        ...(await loadPersonalItems(db, id, userId, after)),
      };
    }),

  'DELETE /projects/:id': async ({ params, userId, write }, services) => {
    await write(async (tx) => deleteProject(tx, await lockAsOwner(tx, params.id, userId)));
    await tidyAudio(services);
    return {};
  },

  'POST /projects/:id/revisions': ({ params, body, userId, write }) =>
    write(async (tx) => ({
      revision: await addRevision(tx, await lockAsOwner(tx, params.id, userId), {
        ...body,
        id: body.id ?? randomUUID(),
      }),
    })),

  'GET /projects/:id/revisions': ({ params: { id }, query: { since }, userId }, { database }) =>
    database.read(async (db) => {
      const { revision } = await findProject(db, id, userId);
      const rows = await db
        .selectFrom('revisions')
        .select('summary')
        .where('projectId', '=', id)
        .where('revision', '>', Math.min(since, revision))
        .orderBy('revision')
        .execute();
      return { summaries: rows.map(({ summary }) => fromJson(summary)) };
    }),

  'PUT /projects/:id/voices/:characterId': async ({ params: { id, characterId }, body, userId, write }) => {
    await write((tx) =>
      savePersonalItem(tx, id, userId, { kind: 'voice', id: characterId, item: { characterId, ...body } }),
    );
    return {};
  },

  'PUT /projects/:id/notes/:noteId': async ({ params: { id, noteId }, body, userId, write }) => {
    await write((tx) => savePersonalItem(tx, id, userId, { kind: 'note', id: noteId, item: { id: noteId, ...body } }));
    return {};
  },
} satisfies Partial<Handlers>;

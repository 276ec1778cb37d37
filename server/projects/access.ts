import type { SelectQueryBuilder } from 'kysely';
import { Problem } from '../../core/contract/problems';
import type { ServerProject } from '../../core/contract/projects';
import { isRoomReadOnly } from '../../core/plans/gates';
import { downloadsEnd, isPremium } from '../../core/plans/subscription';
import type { Tx } from '../database/database';
import { fromJson } from '../database/json';
import type { Db, ProjectRow, Tables, UserRow } from '../database/tables';
import { isoTime } from '../http/isoTime';

export type ProjectWithPlan = ProjectRow & Pick<UserRow, 'premiumSince' | 'premiumUntil'>;

/** A project as one user may see it. Its link is added for a reply, as that depends on the address in use. */
export type ProjectView = Omit<ServerProject, 'invitationLink'>;

export type OpenProject = ProjectView & Pick<ProjectRow, 'lineCount' | 'scriptSize'>;

/** A project whose row this transaction has locked. */
export interface Locked {
  id: string;
  cursor: number;
}

type ProjectQuery = SelectQueryBuilder<Tables, 'projects', ProjectWithPlan>;

export const projectsWithPlan = (db: Db): ProjectQuery =>
  db
    .selectFrom('projects')
    .innerJoin('users', 'users.id', 'projects.ownerId')
    .selectAll('projects')
    .select(['premiumSince', 'premiumUntil']);

export const projectsOfUser = (db: Db, userId: string): ProjectQuery =>
  projectsWithPlan(db)
    .innerJoin('memberships', 'memberships.projectId', 'projects.id')
    .where('memberships.userId', '=', userId)
    .where('memberships.endReason', 'is', null)
    .orderBy('projects.id');

export const describeProject = (row: ProjectWithPlan, userId: string, now: number): ProjectView => {
  const isOwner = row.ownerId === userId;
  const downloadsEndAt = downloadsEnd(row, now);
  return {
    id: row.id,
    ...fromJson(row.details),
    ownerId: row.ownerId,
    role: isOwner ? 'owner' : 'member',
    revision: row.revision,
    cursor: row.cursor,
    epoch: row.epoch,
    shared: row.roomCode !== null,
    roomCode: isOwner ? row.roomCode : null,
    isOwnerPremium: isPremium(row, now),
    downloadsEndAt: downloadsEndAt === null ? null : isoTime(downloadsEndAt),
    createdAt: isoTime(row.createdAt),
    updatedAt: isoTime(row.updatedAt),
  };
};

/** To whoever is not in it, a project does not exist. */
export const findProject = (db: Db, projectId: string, userId: string): Promise<ProjectWithPlan> =>
  projectsOfUser(db, userId)
    .where('projects.id', '=', projectId)
    .executeTakeFirstOrThrow(() => new Problem('not_found'));

/**
 * Every change within a project starts here. Writing its row makes the changes to one project take turns, on any
 * number of instances, so that caps hold and cursors grow in the order of the commits.
 */
export const lockProject = ({ db }: Tx, projectId: string, cursorStep = 1): Promise<ProjectRow | undefined> =>
  db
    .updateTable('projects')
    .set((eb) => ({ cursor: eb('cursor', '+', cursorStep) }))
    .where('id', '=', projectId)
    .returningAll()
    .executeTakeFirst();

export const lockAsMember = async (tx: Tx, projectId: string, userId: string, cursorStep = 1): Promise<OpenProject> => {
  await lockProject(tx, projectId, cursorStep);
  const row = await findProject(tx.db, projectId, userId);
  return { ...describeProject(row, userId, tx.now), lineCount: row.lineCount, scriptSize: row.scriptSize };
};

export const lockAsOwner = async (tx: Tx, projectId: string, userId: string): Promise<OpenProject> => {
  const project = await lockAsMember(tx, projectId, userId);
  if (project.role !== 'owner') {
    throw new Problem('owner_only');
  }
  return project;
};

export const refuseIfReadOnly = (project: ProjectView): void => {
  if (isRoomReadOnly(project)) {
    throw new Problem('room_read_only');
  }
};

export const updateProject = async (tx: Tx, projectId: string, changes: Partial<ProjectRow>): Promise<void> => {
  await tx.db.updateTable('projects').set(changes).where('id', '=', projectId).execute();
  tx.announce({ type: 'project', projectId });
};

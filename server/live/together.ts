import { randomUUID } from 'node:crypto';
import type { ClientMessage } from '../../core/contract/live';
import { Problem } from '../../core/contract/problems';
import type { LiveEvent, Place, Seat } from '../../core/rooms/liveScene';
import type { Tx } from '../database/database';
import { lockAsMember, refuseIfReadOnly } from '../projects/access';
import { loadLines } from '../projects/scriptItems';
import { changeScene, loadScene } from './scenes';

export type SceneMessage = Extract<ClientMessage, { projectId: string }>;

/** A null line is the end of the present scene. */
const findPlace = async ({ db }: Tx, projectId: string, lineId: string | null): Promise<Place> => {
  const holder = lineId === null ? await loadScene(db, projectId) : (await loadLines(db, projectId, [lineId]))[0];
  if (!holder) {
    throw new Problem('not_found');
  }
  return { sceneId: holder.sceneId, lineId };
};

const eventFor = async (tx: Tx, message: SceneMessage, seat: Seat): Promise<LiveEvent> => {
  switch (message.type) {
    case 'start':
      return { type: 'start', id: randomUUID(), seat, place: await findPlace(tx, message.projectId, message.lineId) };
    case 'cue':
      return { type: 'cue', seat, step: message.step, place: await findPlace(tx, message.projectId, message.lineId) };
    default:
      return { type: message.type, seat };
  }
};

/** Resolves with whether the scene changed. One that is under way when Premium lapses may be played to its end. */
export const applySceneMessage = async (tx: Tx, message: SceneMessage, seat: Seat): Promise<boolean> => {
  const project = await lockAsMember(tx, message.projectId, seat.userId, 0);
  if (!project.shared) {
    throw new Problem('not_found');
  }
  if (message.type === 'start') {
    refuseIfReadOnly(project);
  }
  return changeScene(tx, project.id, await eventFor(tx, message, seat));
};

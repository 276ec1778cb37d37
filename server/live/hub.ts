import { CLOSE_UNAUTHORIZED, type ServerMessage } from '../../core/contract/live';
import { describeLiveScene, type Seat } from '../../core/rooms/liveScene';
import type { Notice } from '../database/engine';
import { memberIds } from '../rooms/memberships';
import type { Services } from '../services';
import { loadScene } from './scenes';
import { createTurns } from './turns';

/** WebSocket's own codes. */
export const CLOSE_POLICY = 1008;
export const CLOSE_RESTART = 1012;

const MAX_LISTENERS_PER_USER = 20;

/** A signed-in socket. */
export interface Listener {
  seat: Seat;
  tokenHash: string;
  /** The projects in which it has been told of a scene that has not ended for it. */
  scenesShown: Set<string>;
  send: (json: string) => void;
  close: (code: number) => void;
}

export interface Hub {
  add: (listener: Listener) => void;
  remove: (listener: Listener) => void;
  hear: (notice: Notice) => void;
  /** Tells one listener how a project's scene stands. */
  showScene: (listener: Listener, projectId: string) => void;
  /** A seat of this instance whose socket is gone. */
  isDisconnected: (seat: Seat) => boolean;
  settled: () => Promise<unknown>;
}

const encode = (message: ServerMessage): string => JSON.stringify(message);

/** Passes notices on to this instance's sockets. Who is in a room is read for each, so no removal is ever late. */
export const createHub = ({ database: { db }, instanceId, log }: Services): Hub => {
  const byUser = new Map<string, Listener[]>();
  const turns = createTurns((err) => log.error({ err }, 'A notice could not be passed on'));
  const listenersOf = (userId: string): Listener[] => byUser.get(userId) ?? [];

  const nudge = async (projectId: string, userId?: string): Promise<void> => {
    const json = encode({ type: 'changed', projectId });
    (userId ? [userId] : await memberIds(db, projectId)).flatMap(listenersOf).forEach(({ send }) => send(json));
  };

  const sendScene = async (projectId: string, only?: Listener): Promise<void> => {
    // In this order, nobody is shown a state from after their removal.
    const stored = await loadScene(db, projectId);
    const members = await memberIds(db, projectId);
    const state = only && !members.includes(only.seat.userId) ? null : stored;
    const json = encode({ type: 'scene', projectId, scene: state && describeLiveScene(state) });
    for (const { scenesShown, send } of only ? [only] : members.flatMap(listenersOf)) {
      scenesShown[state ? 'add' : 'delete'](projectId);
      send(json);
    }
  };

  const showScene: Hub['showScene'] = (listener, projectId) =>
    turns.take(`project ${projectId}`, listener.seat.connectionId, () => sendScene(projectId, listener));

  /** Closes the sockets of ended sessions, and shows the others the scenes that they have gained or lost. */
  const review = async (userId: string): Promise<void> => {
    const listeners = listenersOf(userId);
    const sessions = await db.selectFrom('sessions').select('tokenHash').where('userId', '=', userId).execute();
    const scenes = await db
      .selectFrom('memberships')
      .innerJoin('liveScenes', 'liveScenes.projectId', 'memberships.projectId')
      .select('liveScenes.projectId')
      .where('userId', '=', userId)
      .where('endReason', 'is', null)
      .execute();
    const running = new Set(scenes.map(({ projectId }) => projectId));
    for (const listener of listeners) {
      if (sessions.some(({ tokenHash }) => tokenHash === listener.tokenHash)) {
        [...running, ...listener.scenesShown]
          .filter((projectId) => running.has(projectId) !== listener.scenesShown.has(projectId))
          .forEach((projectId) => showScene(listener, projectId));
      } else {
        listener.close(CLOSE_UNAUTHORIZED);
      }
    }
  };

  const announceAccount = async (userId: string): Promise<void> => {
    await review(userId);
    listenersOf(userId).forEach(({ send }) => send(encode({ type: 'accountChanged' })));
  };

  const hear: Hub['hear'] = (notice) => {
    if (notice.type === 'gap') {
      // A device that connects again pulls everything that it may have missed.
      [...byUser.values()].flat().forEach(({ close }) => close(CLOSE_RESTART));
    } else if (notice.type === 'account' && byUser.has(notice.userId)) {
      turns.take(`user ${notice.userId}`, 'announce', () => announceAccount(notice.userId));
    } else if (notice.type === 'scene' && byUser.size > 0) {
      turns.take(`project ${notice.projectId}`, 'scene', () => sendScene(notice.projectId));
    } else if (notice.type === 'project' && byUser.size > 0) {
      turns.take(`project ${notice.projectId}`, `nudge ${notice.userId}`, () => nudge(notice.projectId, notice.userId));
    }
  };

  return {
    add: (listener) => {
      const { userId } = listener.seat;
      const listeners = [...listenersOf(userId), listener];
      byUser.set(userId, listeners);
      listeners.slice(0, -MAX_LISTENERS_PER_USER).forEach(({ close }) => close(CLOSE_POLICY));
      listener.send(encode({ type: 'ready' }));
      turns.take(`user ${userId}`, 'review', () => review(userId));
    },
    remove: (listener) => {
      const { userId } = listener.seat;
      const others = listenersOf(userId).filter((other) => other !== listener);
      if (others.length > 0) {
        byUser.set(userId, others);
      } else {
        byUser.delete(userId);
      }
    },
    hear,
    showScene,
    isDisconnected: (seat) =>
      seat.instanceId === instanceId &&
      listenersOf(seat.userId).every((listener) => listener.seat.connectionId !== seat.connectionId),
    settled: turns.settled,
  };
};

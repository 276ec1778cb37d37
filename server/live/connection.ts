import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import { CLOSE_UNAUTHORIZED, type ClientMessage, clientMessageSchema } from '../../core/contract/live';
import { Problem } from '../../core/contract/problems';
import { findSession } from '../accounts/sessions';
import { parseJsonBody } from '../http/jsonBody';
import type { Services } from '../services';
import { CLOSE_POLICY, CLOSE_RESTART, type Hub, type Listener } from './hub';
import { watchPulse } from './pulse';
import { dropSeats } from './scenes';
import { applySceneMessage, type SceneMessage } from './together';

const MAX_UNSENT_BYTES = 1024 * 1024;

/** Resolves once the socket has closed and its seats are free. */
export const serveConnection = async (
  socket: WebSocket,
  hub: Hub,
  services: Services,
  pingMs: number,
): Promise<void> => {
  const { database, instanceId, log } = services;
  const seatedIn = new Set<string>();
  let listener: Listener | undefined;
  let isRefused = false;
  let handled = Promise.resolve();

  const close = (code: number): void => {
    isRefused = true;
    socket.close(code);
  };
  const send = (json: string): void =>
    socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(json);

  const greet = async (message: ClientMessage): Promise<void> => {
    const session = message.type === 'hello' && (await findSession(database.db, message.token));
    if (!session) {
      return close(CLOSE_UNAUTHORIZED);
    }
    const seat = { userId: session.userId, deviceId: message.deviceId, connectionId: randomUUID(), instanceId };
    listener = { seat, tokenHash: session.tokenHash, scenesShown: new Set(), send, close };
    hub.add(listener);
  };

  // A message that changes nothing is answered with how the scene stands, which puts a lagging phone right.
  const takePart = async (sender: Listener, message: SceneMessage): Promise<void> => {
    const hasChanged = await database
      .write((tx) => applySceneMessage(tx, message, sender.seat))
      .catch((error: unknown) => (error instanceof Problem ? false : Promise.reject(error)));
    if (hasChanged) {
      seatedIn[message.type === 'leave' ? 'delete' : 'add'](message.projectId);
    } else {
      hub.showScene(sender, message.projectId);
    }
  };

  const receive = async (data: Buffer): Promise<void> => {
    const { data: message } = clientMessageSchema.safeParse(parseJsonBody(data));
    if (isRefused || !message) {
      return close(CLOSE_POLICY);
    }
    if (message.type === 'ping') {
      return send(JSON.stringify({ type: 'pong' }));
    }
    if (!listener) {
      return greet(message);
    }
    return message.type === 'hello' ? close(CLOSE_POLICY) : takePart(listener, message);
  };

  const fail = (err: unknown): void => {
    if (!(err instanceof Problem)) {
      log.error({ err }, 'A live message failed');
    }
    close(err instanceof Problem ? CLOSE_POLICY : CLOSE_RESTART);
  };

  watchPulse(socket, pingMs, { isGreeted: () => listener !== undefined, onFlood: () => close(CLOSE_POLICY) });
  socket.on('message', (data: Buffer) => {
    // In order, and with a turn for everyone else between two.
    handled = handled
      .then(() => setImmediate(data))
      .then(receive)
      .catch(fail);
  });
  await new Promise((resolve) => socket.once('close', resolve));
  await handled;
  if (listener) {
    hub.remove(listener);
    for (const projectId of seatedIn) {
      await dropSeats(database, projectId, hub.isDisconnected);
    }
  }
};

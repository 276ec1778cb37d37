import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { serveConnection } from './connection';
import { CLOSE_RESTART, type Hub } from './hub';

const MAX_MESSAGE_BYTES = 2048;
/** How long a socket that is being closed has to answer. */
const GOODBYE_MS = 1000;

export const addLiveSocket = async (
  app: FastifyInstance,
  hub: Hub,
  services: Services,
  pingMs: number,
): Promise<void> => {
  const open = new Set<Promise<void>>();
  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: GOODBYE_MS };
  await app.register(websocket, {
    options,
    // A broken frame is the sender's fault, and nothing for the log.
    errorHandler: (_, socket) => socket.terminate(),
    preClose: async () => {
      app.websocketServer.clients.forEach((socket) => socket.close(CLOSE_RESTART));
      await Promise.all(open);
    },
  });
  app.get('/live', { websocket: true }, (socket) => {
    const served = serveConnection(socket, hub, services, pingMs)
      .catch((err: unknown) => services.log.error({ err }, 'A seat could not be freed yet'))
      .finally(() => open.delete(served));
    open.add(served);
  });
};

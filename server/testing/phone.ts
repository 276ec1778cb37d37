import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type ClientOptions, WebSocket } from 'ws';
import type { ClientMessage, LiveScene, ServerMessage } from '../../core/contract/live';
import type { Client } from './client';

type Of<Type> = Extract<ServerMessage, { type: Type }>;

/** A device on the live socket. */
export interface Phone {
  deviceId: string;
  socket: WebSocket;
  /** What has arrived and `next` has not yet gone past. */
  inbox: ServerMessage[];
  /** Resolves with the close code. */
  closed: Promise<number>;
  send: (message: ClientMessage) => void;
  next: <Type extends ServerMessage['type']>(type: Type, matches?: (message: Of<Type>) => boolean) => Promise<Of<Type>>;
  scene: (matches?: (scene: LiveScene) => boolean) => Promise<LiveScene>;
}

/** Connected, with `hello` not yet said. */
export const dial = async (url: string, deviceId: string = randomUUID(), options?: ClientOptions): Promise<Phone> => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`, options);
  const inbox: ServerMessage[] = [];
  let wake = (): void => {};
  const closed = new Promise<number>((resolve) => socket.once('close', resolve)).finally(() => wake());
  socket.on('message', (data: Buffer) => {
    inbox.push(JSON.parse(data.toString()) as ServerMessage);
    wake();
  });
  await once(socket, 'open');
  // A killed server resets the connection, which `closed` reports.
  socket.on('error', () => {});

  const next = async <Type extends ServerMessage['type']>(
    type: Type,
    matches = (_: Of<Type>) => true,
  ): Promise<Of<Type>> => {
    for (;;) {
      const index = inbox.findIndex((message) => message.type === type && matches(message as Of<Type>));
      if (index >= 0) {
        return inbox.splice(0, index + 1)[index] as Of<Type>;
      }
      if (socket.readyState === WebSocket.CLOSED) {
        throw new Error(`The socket closed before a "${type}" message came.`);
      }
      await new Promise<void>((resolve) => (wake = resolve));
    }
  };

  return {
    deviceId,
    socket,
    inbox,
    closed,
    send: (message) => socket.send(JSON.stringify(message)),
    next,
    scene: async (matches = () => true) =>
      (await next('scene', ({ scene }) => scene !== null && matches(scene))).scene as LiveScene,
  };
};

export const connect = async (
  { url, token = '' }: Client,
  deviceId?: string,
  options?: ClientOptions,
): Promise<Phone> => {
  const phone = await dial(url, deviceId, options);
  phone.send({ type: 'hello', token, deviceId: phone.deviceId });
  await phone.next('ready');
  return phone;
};

import WebSocket from 'ws';
import type { Parts, Socket } from '../engine/parts';

/** `hang` neither delivers nor fails; a `Response` is given in the server's place. */
export type Fate = 'deliver' | 'loseRequest' | 'loseReply' | 'duplicate' | 'hang' | Response;

interface TestNetwork extends Pick<Parts, 'fetch' | 'openSocket' | 'watchNetwork'> {
  /** Decides what becomes of a request such as `PUT /recordings/1`. A promise holds it up. */
  fateOf: (request: string) => Fate | Promise<Fate>;
  /** Without one, a device hears no nudge and syncs only when it is asked to. */
  hasSocket: boolean;
  requests: string[];
  sockets: WebSocket[];
  setOnline: (isOnline: boolean) => void;
}

const DEAD_SOCKET = { send: () => undefined, close: () => undefined };

const untilAborted = (signal?: AbortSignal | null): Promise<never> =>
  new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))));

/** Real requests and sockets, with faults put in their way. */
export const createTestNetwork = (): TestNetwork => {
  let isOnline = true;
  let listener: (isConnected: boolean) => void = () => undefined;

  const network: TestNetwork = {
    fateOf: () => 'deliver',
    hasSocket: false,
    requests: [],
    sockets: [],
    fetch: async (url, init) => {
      init.signal?.throwIfAborted();
      const request = `${init.method} ${new URL(url).pathname}`;
      network.requests.push(request);
      const aborted = untilAborted(init.signal);
      const fate = await Promise.race([isOnline ? network.fateOf(request) : ('loseRequest' as const), aborted]);
      if (fate instanceof Response) {
        return fate;
      }
      if (fate === 'hang' || fate === 'loseRequest') {
        throw fate === 'hang' ? await aborted : new TypeError('The request was lost.');
      }
      const [response, duplicate] = await Promise.all([fetch(url, init), fate === 'duplicate' && fetch(url, init)]);
      await (duplicate && duplicate.arrayBuffer());
      if (fate === 'loseReply') {
        await response.arrayBuffer();
        throw new TypeError('The reply was lost.');
      }
      return response;
    },
    openSocket: (url) => {
      if (!network.hasSocket || !isOnline) {
        return { ...DEAD_SOCKET } as unknown as Socket;
      }
      network.sockets.push(new WebSocket(url));
      return network.sockets.at(-1) as unknown as Socket;
    },
    watchNetwork: (watcher) => {
      listener = watcher;
    },
    setOnline: (value) => {
      isOnline = value;
      if (!isOnline) {
        network.sockets.splice(0).forEach((socket) => socket.terminate());
      }
      listener(isOnline);
    },
  };
  return network;
};

import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { type RouteName, ROUTES, type Routes, type RouteSpec } from '../../core/contract/routes';

export const PASSWORD = 'break a leg';

export interface Request {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** Bytes and forms are sent as they are, anything else as JSON. */
  body?: unknown;
  key?: string;
  headers?: Record<string, string>;
}

type Reply<Name extends RouteName> = Routes[Name] extends { reply: infer Schema } ? z.output<Schema> : Buffer;

export interface Client {
  url: string;
  token?: string;
  fetch: (name: RouteName, request?: Request) => Promise<Response>;
  /** Checks the reply against the contract, and throws a refusal as `404 not_found`. */
  call: <Name extends RouteName>(name: Name, request?: Request) => Promise<Reply<Name>>;
  /** `ok`, or the refusal. */
  outcome: (name: RouteName, request?: Request) => Promise<string>;
}

export interface User extends Client {
  id: string;
  token: string;
  username: string;
}

const refusalOf = async (response: Response): Promise<string> =>
  `${response.status} ${((await response.json()) as { error: string }).error}`;

export const createClient = (url: string, token?: string): Client => {
  const send: Client['fetch'] = (name, { params = {}, query = {}, body, key, headers } = {}) => {
    const [method, pattern] = name.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(String(params[param])));
    const isJson = body !== undefined && !(body instanceof Uint8Array || body instanceof FormData);
    return fetch(`${url}${path}?${new URLSearchParams(query as Record<string, string>)}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { 'idempotency-key': key }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as BodyInit | undefined),
    });
  };

  return {
    url,
    token,
    fetch: send,
    call: async (name, request) => {
      const response = await send(name, request);
      if (!response.ok) {
        throw new Error(await refusalOf(response));
      }
      const { reply }: RouteSpec = ROUTES[name];
      if (!reply) {
        return Buffer.from(await response.arrayBuffer()) as Reply<typeof name>;
      }
      // What was sent is handed on, and not what parsing would keep of it, so that a test can see a leak.
      const json: unknown = await response.json();
      reply.parse(json);
      return json as Reply<typeof name>;
    },
    outcome: async (name, request) => {
      const response = await send(name, request);
      return response.ok ? response.arrayBuffer().then(() => 'ok') : refusalOf(response);
    },
  };
};

export const signUp = async (
  { url }: { url: string },
  displayName = 'Actor',
  username: string = randomUUID(),
): Promise<User> => {
  const { token, user } = await createClient(url).call('POST /auth/signup', {
    body: { username, password: PASSWORD, displayName },
  });
  return { ...createClient(url, token), id: user.id, token, username };
};

export const signIn = async ({ url }: { url: string }, username: string, password = PASSWORD): Promise<User> => {
  const { token, user } = await createClient(url).call('POST /auth/signin', { body: { username, password } });
  return { ...createClient(url, token), id: user.id, token, username };
};

/** The same session, at another instance or after a restart. */
export const via = ({ url }: { url: string }, user: User): User => ({
  ...user,
  ...createClient(url, user.token),
  token: user.token,
});

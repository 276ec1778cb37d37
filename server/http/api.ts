import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { Problem, type ProblemCode } from '../../core/contract/problems';
import { type RouteName, ROUTES, type RouteSpec } from '../../core/contract/routes';
import { MAX_FILE_BYTES, MAX_TAKE_BYTES } from '../../core/plans/limits';
import { findSession, type Session } from '../accounts/sessions';
import type { Services } from '../services';
import { writeOncePerKey } from './idempotency';
import { parseJsonBody } from './jsonBody';
import { HANDLERS } from './routeTable';

declare module 'fastify' {
  interface FastifyContextConfig {
    tooLarge?: ProblemCode;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

const MB = 1024 * 1024;
const USUAL_BODY_BYTES = 64 * 1024;

const LARGE_BODIES: Partial<Record<RouteName, { bytes: number; tooLarge?: ProblemCode }>> = {
  'PUT /projects/:id': { bytes: 32 * MB, tooLarge: 'text_too_long' },
  'POST /projects/:id/revisions': { bytes: 32 * MB },
  'POST /projects/:id/purge': { bytes: 4 * MB },
  'POST /extract': { bytes: MB },
  'PUT /recordings/:id': { bytes: MAX_TAKE_BYTES, tooLarge: 'take_too_large' },
};

/** `validate` stops at the first fault, where `parse` would describe each of a million. */
const checkWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) =>
    z.validate(schema, data ?? {}) ? { value: schema.parse(data ?? {}) } : { error: new Problem('invalid_request') };

/** Runs before the body is read, so that a stranger's body costs nothing. */
const authenticate = async (request: FastifyRequest, { database }: Services): Promise<void> => {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.session = (token && (await findSession(database.db, token))) || null;
  if (!request.session) {
    throw new Problem('unauthorized');
  }
};

const addRoute = (scope: FastifyInstance, name: RouteName, services: Services): void => {
  const spec: RouteSpec = ROUTES[name];
  const [method, url] = name.split(' ');
  const handle = HANDLERS[name] as (call: unknown, services: Services) => Promise<unknown>;
  const parts = Object.entries({ params: spec.params, querystring: spec.query, body: spec.body });
  scope.route({
    method,
    url,
    bodyLimit: LARGE_BODIES[name]?.bytes ?? USUAL_BODY_BYTES,
    config: { tooLarge: LARGE_BODIES[name]?.tooLarge },
    schema: Object.fromEntries(parts.filter(([, schema]) => schema)),
    onRequest: async (request, reply) => {
      reply.header('cache-control', 'no-store');
      if (!spec.isPublic) {
        await authenticate(request, services);
      }
    },
    handler: (request, reply) => {
      const { params, query, body, session } = request;
      const write = session && writeOncePerKey(services.database, session.userId, request);
      return handle({ params, query, body, request, reply, ...session, write }, services);
    },
  });
};

/** A body is read as what its route takes, whatever its Content-Type says. */
const acceptBodies = async (scope: FastifyInstance, upload: RouteSpec['upload']): Promise<void> => {
  scope.removeAllContentTypeParsers();
  if (upload === 'document') {
    await scope.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 } });
  } else {
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async (_: FastifyRequest, body: Buffer) =>
      upload === 'audio' ? body : parseJsonBody(body),
    );
  }
};

/** Serves every route of the contract. */
export const api = async (app: FastifyInstance, { services }: { services: Services }): Promise<void> => {
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  app.decorateRequest('session', null);
  app.setValidatorCompiler(checkWithZod);
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    app.register(async (scope) => {
      await acceptBodies(scope, (ROUTES[name] as RouteSpec).upload);
      addRoute(scope, name, services);
    });
  }
};

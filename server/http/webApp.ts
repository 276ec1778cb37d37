import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Problem } from '../../core/contract/problems';

const PAGE = 'index.html';
const CONTENT_HASH = /[\da-f]{16}/;

export const hasWebApp = (webDir: string): boolean => existsSync(join(webDir, PAGE));

const setCaching = (reply: FastifyReply, path: string): void => {
  reply.header('cache-control', CONTENT_HASH.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** The web build, with its one page for any address that a browser opens and no route has. */
export const serveWebApp = async (app: FastifyInstance, webDir: string): Promise<void> => {
  const isBuilt = hasWebApp(webDir);
  if (isBuilt) {
    await app.register(staticFiles, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      dotfiles: 'ignore',
      setHeaders: setCaching,
    });
    app.get('/join/:code', (_, reply) => reply.sendFile(PAGE));
  }
  app.setNotFoundHandler((request, reply) => {
    if (isBuilt && request.method === 'GET' && request.headers.accept?.includes('text/html') && hasWebApp(webDir)) {
      return reply.code(200).sendFile(PAGE);
    }
    throw new Problem('not_found');
  });
};

import type { FastifyRequest } from 'fastify';
import { Problem } from '../../core/contract/problems';
import type { Handler } from '../http/handlers';

/** Null for a form that is broken or has no file. */
const receiveFile = async (
  request: FastifyRequest,
): Promise<{ bytes: Buffer; name: string; isCut: boolean } | null> => {
  try {
    const part = await request.file();
    return part ? { bytes: await part.toBuffer(), name: part.filename ?? '', isCut: part.file.truncated } : null;
  } catch {
    return null;
  }
};

export const importDocument: Handler<'POST /import'> = async ({ request, reply }, { readers }) => {
  // Nobody is left to read this refusal, but it keeps a closed tab out of the error log.
  const hangUp = new AbortController();
  reply.raw.once('close', () => hangUp.abort(new Problem('invalid_request')));
  const file = await receiveFile(request);
  if (!file || file.isCut) {
    throw new Problem(file ? 'file_too_large' : 'invalid_request');
  }
  return readers.read(file.bytes, file.name, hangUp.signal);
};

import type { FastifyRequest } from 'fastify';
import { Problem, PROBLEM_STATUS } from '../../core/contract/problems';
import type { Handler } from '../http/handlers';

const receiveFile = async (request: FastifyRequest): Promise<{ bytes: Buffer; name: string }> => {
  try {
    const file = await request.file();
    if (file) {
      return { bytes: await file.toBuffer(), name: file.filename ?? '' };
    }
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === PROBLEM_STATUS.file_too_large) {
      throw new Problem('file_too_large');
    }
  }
  throw new Problem('invalid_request');
};

export const importDocument: Handler<'POST /import'> = async ({ request, reply }, { readers }) => {
  // Nobody is left to read this refusal, but it keeps a closed tab out of the error log.
  const hangUp = new AbortController();
  reply.raw.once('close', () => hangUp.abort(new Problem('invalid_request')));
  const { bytes, name } = await receiveFile(request);
  return readers.read(bytes, name, hangUp.signal);
};

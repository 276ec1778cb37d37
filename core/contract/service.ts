import { z } from 'zod';

export const serviceRoutes = {
  'GET /health': {
    summary: 'Whether the server is up and reaches its database',
    isPublic: true,
    reply: z.object({ status: z.literal('ok') }),
  },
} as const;

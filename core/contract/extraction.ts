import { z } from 'zod';
import { castMemberSchema, extractionResultSchema } from '../extraction/result';
import { layoutSchema } from '../extraction/source';
import { idSchema } from '../script/script';
import { byId } from './shared';

const jobSchema = z.object({
  id: idSchema,
  state: z.enum(['queued', 'running', 'done', 'failed', 'cancelled']),
  /** From 0 to 1. */
  progress: z.number(),
  /** A problem code, when it has failed. */
  error: z.string().optional(),
  result: extractionResultSchema.optional(),
});

export type ExtractionJob = z.infer<typeof jobSchema>;

export const extractionRoutes = {
  'POST /import': {
    summary: 'Read a PDF or Word document, sent as the multipart field `file`',
    upload: 'document',
    reply: z.object({
      text: z.string(),
      pageCount: z.number(),
      layout: layoutSchema.optional(),
      imagePages: z.array(z.number()),
    }),
  },
  'POST /extract': {
    summary: "Reserve quota and extract the project's text. A repeated `id` starts and charges nothing more",
    body: z.object({
      id: idSchema.optional(),
      projectId: idSchema,
      names: z.array(z.union([z.string(), castMemberSchema.partial({ aliases: true })])).min(1),
    }),
    reply: byId,
  },
  'GET /extract/:id': {
    summary: "A job's state, progress and result",
    params: byId,
    reply: jobSchema,
  },
  'DELETE /extract/:id': {
    summary: 'Cancel and refund a job that has not ended',
    params: byId,
    reply: jobSchema,
  },
} as const;

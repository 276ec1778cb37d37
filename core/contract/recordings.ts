import { z } from 'zod';
import { idSchema } from '../script/script';
import { byId, counter, dateTime, nothing } from './shared';

export const recordingSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  userId: idSchema,
  /** The take plays only while its line has this character. */
  characterId: idSchema,
  lineTextHash: z.string().max(64),
  durationMs: z.number().int(),
  format: z.enum(['m4a', 'wav']),
  createdAt: dateTime,
});

export type Recording = z.infer<typeof recordingSchema>;

export const recordingRoutes = {
  'PUT /recordings/:id': {
    summary: 'Upload a take; the body is its audio. A stored take never changes',
    upload: 'audio',
    params: byId,
    query: recordingSchema
      .pick({ lineId: true, characterId: true, lineTextHash: true })
      .extend({ projectId: idSchema, durationMs: counter, createdAt: dateTime.optional() }),
    reply: recordingSchema,
  },
  'GET /recordings/:id': {
    summary: "Download a take's audio",
    params: byId,
  },
  'DELETE /recordings/:id': {
    summary: "Delete one of the caller's own takes",
    params: byId,
    reply: nothing,
  },
  'POST /projects/:id/purge': {
    summary: 'Delete takes whose lines are gone; one whose line is back is left alone',
    params: byId,
    body: z.object({ recordingIds: z.array(idSchema) }),
    reply: nothing,
  },
} as const;

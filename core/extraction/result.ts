import { z } from 'zod';

export const castMemberSchema = z.object({ name: z.string(), aliases: z.array(z.string()) });

export const extractedLineSchema = z.object({
  /** Names from `characters`. Empty for a direction, and for a speech whose label matches nobody. */
  speakers: z.array(z.string()),
  text: z.string(),
  isDirection: z.boolean(),
  /** The printed label of an unassigned speech. */
  label: z.string().optional(),
  /** From 0, sure, to 1. Review offers the highest first. */
  doubt: z.number(),
});

export const setAsideReasonSchema = z.enum(['frontMatter', 'backMatter', 'pageFurniture', 'other']);

export const extractionResultSchema = z.object({
  /** BCP-47. */
  language: z.string(),
  characters: z.array(castMemberSchema),
  scenes: z.array(z.object({ title: z.string(), lines: z.array(extractedLineSchema) })),
  /** Text that is no part of the play, with the number of lines, over all scenes, that came before it. */
  setAside: z.array(z.object({ text: z.string(), reason: setAsideReasonSchema, linesBefore: z.number().int() })),
});

export type CastMember = z.infer<typeof castMemberSchema>;
export type SuggestedCastMember = CastMember & { lineCount: number };
export type ExtractedLine = z.infer<typeof extractedLineSchema>;
export type ExtractionResult = z.infer<typeof extractionResultSchema>;

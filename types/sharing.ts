import * as z from 'zod';
import { idSchema, instantSchema } from '@/types/fields';

// Only the server writes these, and only their owner reads them.

/** A revoked code stays stored, so that it is never handed out again. */
export const shareCodeSchema = z.object({
  code: idSchema,
  planId: idSchema,
  createdBy: idSchema,
  active: z.boolean(),
  createdAt: instantSchema,
});
export type ShareCode = z.infer<typeof shareCodeSchema>;

export const teamLinkSchema = z.object({
  token: idSchema,
  /** Calendar services get to see this one, so it opens the feed and nothing else. */
  calendarToken: idSchema,
  ownerId: idSchema,
  seasonId: idSchema,
  createdAt: instantSchema,
});
export type TeamLink = z.infer<typeof teamLinkSchema>;

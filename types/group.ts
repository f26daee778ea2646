import * as z from 'zod';
import { idSchema, nameSchema, titleSchema } from '@/types/fields';

/** Written only by the server. `memberIds` includes the owner. */
export const coachGroupSchema = z.object({
  id: idSchema,
  name: nameSchema,
  ownerId: idSchema,
  memberIds: z.array(idSchema),
  memberNames: z.record(idSchema, titleSchema),
});
export type CoachGroup = z.infer<typeof coachGroupSchema>;

/** Kept apart from the group, because members read the group and only its owner may invite. */
export const inviteSchema = z.object({
  inviteCode: z.string().length(8),
  groupId: idSchema,
  ownerId: idSchema,
});

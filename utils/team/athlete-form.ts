import type * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { idSchema, list } from '@/types/fields';
import { athleteFieldsSchema } from '@/types/team';

const { name, jersey, position } = athleteFieldsSchema.shape;

/** An athlete with their roster groups, which change in the same edit. */
export const athleteFormSchema = athleteFieldsSchema.extend({
  name: name.trim(),
  jersey: jersey.trim().overwrite((typed) => typed.replace(/^#\s*/, '')),
  position: position.trim(),
  groupIds: list(idSchema, LIMITS.recordsPerEdit - 1),
});
export type AthleteForm = z.infer<typeof athleteFormSchema>;

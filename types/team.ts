import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { idSchema, labelSchema, list, nameSchema, noteSchema, titleSchema } from '@/types/fields';

export const athleteFieldsSchema = z.object({ name: nameSchema, jersey: labelSchema, position: titleSchema });

export const rosterGroupFieldsSchema = z.object({
  name: nameSchema,
  athleteIds: list(idSchema, LIMITS.athletesPerGroup),
});

export const locationFieldsSchema = z.object({
  name: nameSchema,
  addressText: noteSchema,
  notes: noteSchema,
});

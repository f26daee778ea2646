import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { idSchema } from '@/types/fields';
import { recordKindSchema } from '@/types/records';

/** A field, an item of a map such as `blocks`, or one field of that item. */
const pathSchema = z.array(idSchema).min(1).max(3);

const fieldChangeSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('set'), path: pathSchema, value: z.unknown() }),
  z.object({ op: z.literal('unset'), path: pathSchema }),
  z.object({
    op: z.enum(['add', 'remove']),
    path: pathSchema,
    ids: z.array(idSchema).max(LIMITS.athletesPerGroup),
  }),
]);
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const target = { kind: recordKindSchema, id: idSchema };

const recordChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('create'), ...target, fields: z.record(idSchema, z.unknown()) }),
  z.object({
    action: z.literal('update'),
    ...target,
    changes: z.array(fieldChangeSchema).max(1000),
    /** A follow-up to the edit's main change: skipped, not refused, if its record is gone. */
    ifPresent: z.boolean(),
  }),
  z.object({ action: z.literal('delete'), ...target }),
]);
export type RecordChange = z.infer<typeof recordChangeSchema>;

/** Changes to one coach's records that are applied together or not at all. */
export const editSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  changes: z.array(recordChangeSchema).min(1).max(LIMITS.recordsPerEdit),
});
export type Edit = z.infer<typeof editSchema>;

export const refusalSchema = z.object({ reason: z.enum(['denied', 'gone', 'invalid']), message: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;

/** The rev that each record reached, keyed by `recordKey`. */
export type Revs = Record<string, number>;

export type EditOutcome = { editId: string; revs: Revs } | { editId: string; refusal: Refusal };

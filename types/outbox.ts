import * as z from 'zod';
import { FORMAT_VERSION } from '@/constants/limits';
import { editSchema, refusalSchema } from '@/types/edit';
import { instantSchema } from '@/types/fields';
import { envelopeSchema, recordKindSchema } from '@/types/records';

/** An edit as the device stores it until the mirror shows its result. Only `delivery` ever changes. */
export const queuedEditSchema = z.object({
  format: z.literal(FORMAT_VERSION),
  edit: editSchema,
  queuedAt: instantSchema,
  /** The records as the coach last saw them, for when the mirror no longer has them. */
  results: z.array(z.object({ kind: recordKindSchema, record: envelopeSchema.loose() })),
  delivery: z.discriminatedUnion('state', [
    z.object({ state: z.enum(['waiting', 'sent']) }),
    z.object({ state: z.literal('acknowledged'), revs: z.record(z.string(), z.number()), at: instantSchema }),
    z.object({ state: z.literal('refused'), refusal: refusalSchema }),
  ]),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

import * as z from 'zod';
import { FORMAT_VERSION } from '@/constants/limits';
import { attendanceSchema } from '@/types/attendance';
import { idSchema } from '@/types/fields';
import { coachGroupSchema } from '@/types/group';
import { queuedEditSchema } from '@/types/outbox';
import { envelopeSchema, FIELD_SCHEMAS, RECORD_KINDS, type RecordKind, type RecordOf } from '@/types/records';

export type RecordsByKind = { [Kind in RecordKind]: RecordOf<Kind>[] };

const recordLists = Object.fromEntries<z.ZodType>(
  RECORD_KINDS.map((kind) => [kind, z.array(envelopeSchema.extend(FIELD_SCHEMAS[kind].shape))]),
) as { [Kind in RecordKind]: z.ZodType<RecordsByKind[Kind]> };

/** The file that "Export my data" writes. */
export const accountExportSchema = z.object({
  app: z.literal('Drillwright'),
  format: z.literal(FORMAT_VERSION),
  exportedAt: z.iso.datetime(),
  coachId: idSchema,
  records: z.object(recordLists),
  /** Other coaches' records that this coach was the last to edit. */
  editedInGroups: z.object({ plans: recordLists.plans, drills: recordLists.drills }),
  /** Null when the coach chose to export without a connection. */
  attendance: z.array(attendanceSchema).nullable(),
  coachGroups: z.array(coachGroupSchema).readonly(),
  refusedEdits: z.array(queuedEditSchema).readonly(),
});
export type AccountExport = z.infer<typeof accountExportSchema>;

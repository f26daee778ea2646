import * as z from 'zod';
import { attendanceStateSchema } from '@/types/attendance';
import type { Contracts } from '@/types/callables/contract';
import { idSchema, instantSchema } from '@/types/fields';

export const attendanceCallables = {
  /** A coach's own entry on the board. A null state makes the athlete unknown again. */
  correctAttendance: {
    access: 'coach',
    input: z.object({
      ownerId: idSchema,
      planId: idSchema,
      athleteId: idSchema,
      state: attendanceStateSchema.nullable(),
    }),
    output: z.object({ changedAt: instantSchema }),
  },
} satisfies Contracts;

import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import type { Contracts } from '@/types/callables/contract';
import { type EditOutcome, editSchema } from '@/types/edit';
import { idSchema, list } from '@/types/fields';

const editsSchema = list(editSchema, LIMITS.editsPerCommit)
  .min(1)
  .refine(
    (edits) => edits.length + edits.flatMap(({ changes }) => changes).length <= LIMITS.writesPerCommit,
    `can make at most ${LIMITS.writesPerCommit} writes`,
  );

export const editCallables = {
  commitEdits: {
    access: 'coach',
    /** `coachId` is who made the edits, which stops them going out under someone else's sign-in. */
    input: z.object({ coachId: idSchema, edits: editsSchema }),
    output: z.custom<EditOutcome[]>(),
  },
} satisfies Contracts;

import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import type { Contracts } from '@/types/callables/contract';
import { type EditOutcome, editSchema } from '@/types/edit';
import { idSchema, list } from '@/types/fields';

export const editCallables = {
  commitEdits: {
    access: 'coach',
    /** `coachId` is who made the edits, which stops them going out under someone else's sign-in. */
    input: z.object({ coachId: idSchema, edits: list(editSchema, LIMITS.editsPerCommit).min(1) }),
    output: z.custom<EditOutcome[]>(),
  },
} satisfies Contracts;

import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import type { Contracts } from '@/types/callables/contract';
import { type EditOutcome, editSchema } from '@/types/edit';
import { list } from '@/types/fields';

export const editCallables = {
  commitEdits: {
    access: 'coach',
    input: z.object({ edits: list(editSchema, LIMITS.editsPerCommit) }),
    output: z.custom<EditOutcome[]>(),
  },
} satisfies Contracts;

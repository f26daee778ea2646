import * as z from 'zod';
import { briefSchema, type Draft } from '@/types/ai';
import type { Contracts } from '@/types/callables/contract';
import { dateSchema, idSchema } from '@/types/fields';
import type { Analysis } from '@/types/plan';

/** None of them stores its result: the app does, unless the coach has stopped waiting. */
export const aiCallables = {
  generateContent: {
    access: 'coach',
    /** The rest says where and when the practice is. Left out, it is the caller's own, today, in no season. */
    input: briefSchema.extend({
      ownerId: idSchema.nullish(),
      groupId: idSchema.nullish(),
      seasonId: idSchema.nullish(),
      date: dateSchema.nullish(),
    }),
    output: z.custom<Draft>(),
  },
  analyzePlan: {
    access: 'coach',
    input: z.object({ ownerId: idSchema, planId: idSchema }),
    output: z.custom<Analysis>(),
  },
  drillFeedback: {
    access: 'coach',
    input: z.object({ ownerId: idSchema, drillId: idSchema }),
    output: z.array(z.string()),
  },
} satisfies Contracts;

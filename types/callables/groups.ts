import * as z from 'zod';
import type { Contracts } from '@/types/callables/contract';
import { idSchema, nameSchema, text } from '@/types/fields';
import type { KindedRecord } from '@/types/records';

const group = z.object({ groupId: idSchema });

export const groupCallables = {
  createGroup: { access: 'coach', input: z.object({ name: nameSchema }), output: group },
  joinGroup: { access: 'coach', input: z.object({ inviteCode: text(100) }), output: group },
  /** Also how a member leaves: they name themselves. */
  removeMember: { access: 'coach', input: group.extend({ memberId: idSchema }), output: z.null() },
  deleteGroup: { access: 'coach', input: group, output: z.null() },
  getGroupLinks: { access: 'coach', input: group, output: z.custom<KindedRecord[]>() },
} satisfies Contracts;

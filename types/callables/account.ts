import * as z from 'zod';
import { emailSchema, linkPurposeSchema, type RedeemedLink } from '@/types/account';
import type { Contracts } from '@/types/callables/contract';
import { idSchema, text } from '@/types/fields';

export const accountCallables = {
  requestMagicLink: {
    access: 'public',
    input: z.object({ email: emailSchema, purpose: linkPurposeSchema }),
    output: z.null(),
  },
  redeemMagicLink: {
    access: 'public',
    input: z.object({ token: text(500) }),
    output: z.custom<RedeemedLink>(),
  },
  getAccountStatus: {
    access: 'coach',
    input: z.object({}),
    output: z.object({ isBeingDeleted: z.boolean() }),
  },
  /** Names the account that was on screen, since another tab may have switched the sign-in. */
  deleteAccount: { access: 'coach', input: z.object({ coachId: idSchema }), output: z.null() },
} satisfies Contracts;

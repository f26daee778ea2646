import { deleteAccount } from '@/backend/account/delete-account';
import { redeemMagicLink, requestMagicLink } from '@/backend/account/magic-links';
import { readCutoff } from '@/backend/account/sign-in-cutoff';
import type { Handlers } from '@/backend/context';
import type { accountCallables } from '@/types/callables/account';

export const accountHandlers: Handlers<typeof accountCallables> = {
  requestMagicLink,
  redeemMagicLink,
  deleteAccount,
  async getAccountStatus(_input, { db, uid }) {
    return { isBeingDeleted: (await readCutoff(db, uid)).deletionAuthTime !== undefined };
  },
};

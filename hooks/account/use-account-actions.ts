import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showNotice } from '@/hooks/notices';
import { changePassword, deleteAccount } from '@/lib/account/sensitive-changes';
import { signIn, signInAgain, signInWithLink, signOut, signUp } from '@/lib/account/sign-in';
import type { Credentials, RedeemedLink } from '@/types/account';
import { explainAuthError } from '@/utils/account/auth-error';
import type { CallError } from '@/utils/call-error';

type AccountAction<Input, Result = void> = UseMutationResult<Result, CallError, Input>;

function useAction<Input, Result>(
  action: (input: Input) => Promise<Result>,
  notice?: string,
): AccountAction<Input, Result> {
  return useMutation({
    mutationFn: (input: Input) =>
      action(input).catch((error: unknown) => Promise.reject(explainAuthError(error))),
    onSuccess: () => notice && showNotice(notice),
    // The input may be a password, which must not linger in the cache.
    gcTime: 0,
  });
}

export const usePasswordSignIn = (isNewAccount: boolean): AccountAction<Credentials> =>
  useAction(isNewAccount ? signUp : signIn);
export const useLinkSignIn = (): AccountAction<string, RedeemedLink> => useAction(signInWithLink);
export const useSignInAgain = (): AccountAction<string> => useAction(signInAgain);
export const useSignOut = (): AccountAction<void> => useAction(signOut);
export const useChangePassword = (): AccountAction<string> => useAction(changePassword, 'Password saved');
export const useDeleteAccount = (): AccountAction<string> =>
  useAction(deleteAccount, 'Your account has been deleted');

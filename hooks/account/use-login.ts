import { useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/use-account';
import { hasPassword, subscribeToUser } from '@/lib/account/sign-in';

/** How the coach signs in. It is known before they have a profile. */
export function useLogin(): { email: string; hasPassword: boolean } {
  const account = useAccount();
  return {
    email: account.status === 'signedIn' ? account.email : '',
    hasPassword: useSyncExternalStore(subscribeToUser, hasPassword),
  };
}

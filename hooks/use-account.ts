import createContextHook from '@nkzw/create-context-hook';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { currentAccount, followAccount } from '@/lib/account/current-account';

/** A phone suspends timers in the background, so the outbox can't wait for its debounce or its backoff. */
function sendEditsOnAppStateChange(): () => void {
  const subscription = AppState.addEventListener('change', () => {
    const account = currentAccount.getState();
    if (account.status === 'signedIn') void account.workspace.sendNow();
  });
  return () => subscription.remove();
}

export const [AccountProvider, useAccount] = createContextHook(() => {
  useEffect(followAccount, []);
  useEffect(sendEditsOnAppStateChange, []);
  return useStore(currentAccount);
});

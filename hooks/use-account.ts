import createContextHook from '@nkzw/create-context-hook';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { type AccountState, currentAccount, followAccount } from '@/lib/account/current-account';
import { deleteExportedFiles } from '@/lib/files/device-files';

/** A phone suspends timers in the background, so the outbox can't wait for its debounce or its backoff. */
function sendEditsOnAppStateChange(): () => void {
  const subscription = AppState.addEventListener('change', () => {
    const account = currentAccount.getState();
    if (account.status === 'signedIn') void account.workspace.sendNow();
  });
  return () => subscription.remove();
}

const getUid = (account: AccountState): string | null =>
  account.status === 'signedIn' ? account.workspace.uid : null;

/** Exports hold athletes' names, so they leave the device with the account. */
function deleteExportsOnSignOut(): () => void {
  return currentAccount.subscribe((account, previousAccount) => {
    const previousUid = getUid(previousAccount);
    if (previousUid !== null && previousUid !== getUid(account)) deleteExportedFiles();
  });
}

export const [AccountProvider, useAccount] = createContextHook(() => {
  useEffect(followAccount, []);
  useEffect(sendEditsOnAppStateChange, []);
  useEffect(deleteExportsOnSignOut, []);
  return useStore(currentAccount);
});

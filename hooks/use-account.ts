import createContextHook from '@nkzw/create-context-hook';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { currentAccount, followAccount } from '@/lib/account/current-account';

export const [AccountProvider, useAccount] = createContextHook(() => {
  useEffect(followAccount, []);
  return useStore(currentAccount);
});

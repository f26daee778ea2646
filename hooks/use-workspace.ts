import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/use-account';
import type { Workspace } from '@/lib/sync/workspace';
import type { WorkspaceState } from '@/lib/sync/workspace-state';

export function useWorkspace(): Workspace {
  const account = useAccount();
  if (account.status !== 'signedIn') throw new Error('This screen needs a signed-in coach.');
  return account.workspace;
}

/**
 * `select` must return a part of the state, not a new object. A screen that lies under another sleeps
 * until it is back on top, so typing in an editor doesn't recompute the tabs behind it.
 */
export function useWorkspaceState<Part>(select: (state: WorkspaceState) => Part): Part {
  const { state } = useWorkspace();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopChanges = state.subscribe(() => navigation.isFocused() && onChange());
      const stopFocus = navigation.addListener('focus', onChange);
      return () => {
        stopChanges();
        stopFocus();
      };
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

/** A hint for wording. Try the call anyway: the server may answer when the device thinks it can't. */
export function useIsOnline(): boolean {
  return useWorkspaceState((state) => state.isOnline);
}

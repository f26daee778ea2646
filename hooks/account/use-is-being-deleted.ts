import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks/use-workspace';
import { call } from '@/lib/firebase/call';

const ASK_AGAIN_MS = 15_000;

/** To the app, a half-deleted account looks like a lost connection. Only a function can tell them apart. */
export function useIsBeingDeleted(): boolean {
  const { data } = useQuery({
    queryKey: ['accountStatus', useWorkspace().uid],
    queryFn: () => call('getAccountStatus', {}),
    refetchInterval: ({ state }) => (state.data ? false : ASK_AGAIN_MS),
  });
  return data?.isBeingDeleted ?? false;
}

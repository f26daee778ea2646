import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useWorkspace } from '@/hooks/use-workspace';
import { call } from '@/lib/firebase/call';
import type { Workspace } from '@/lib/sync/workspace';
import type { InputOf } from '@/types/callables';
import { type CallError, callErrorFrom } from '@/utils/call-error';

const ARRIVAL_MS = 10_000;

/** The server's answer can overtake the listener that brings the group. False if that takes too long. */
async function hasArrived({ state }: Workspace, groupId: string): Promise<boolean> {
  let stop = (): void => {};
  const arrival = new Promise<boolean>((resolve) => {
    const check = (): unknown => state.getState().groups.some(({ id }) => id === groupId) && resolve(true);
    stop = state.subscribe(check);
    check();
  });
  return pTimeout(arrival, { milliseconds: ARRIVAL_MS, fallback: () => false }).finally(stop);
}

/** Gives the group's id once this device has the group, or null if it is still on its way. */
export function useEnterGroup<Name extends 'createGroup' | 'joinGroup'>(
  name: Name,
): UseMutationResult<string | null, CallError, InputOf<Name>> {
  const workspace = useWorkspace();
  return useMutation({
    async mutationFn(input) {
      const { groupId } = await call<'createGroup' | 'joinGroup'>(name, input);
      return (await hasArrived(workspace, groupId)) ? groupId : null;
    },
  });
}

/** Sends unsent edits first: once the group is gone, those that name it would be refused. */
export function useEndMembership<Name extends 'removeMember' | 'deleteGroup'>(
  name: Name,
): UseMutationResult<void, CallError, InputOf<Name>> {
  const { sendNow } = useWorkspace();
  return useMutation({
    async mutationFn(input) {
      if (!(await sendNow())) throw callErrorFrom(null);
      await call(name, input);
    },
  });
}

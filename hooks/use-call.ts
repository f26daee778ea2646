import { QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/lib/firebase/call';
import type { CallableName, InputOf, OutputOf } from '@/types/callables';
import type { CallError } from '@/utils/call-error';

// A retry would double the wait and spend an allowance twice; pausing offline would hide the notice.
const ONE_TRY = { retry: false, networkMode: 'always' } as const;

export const callClient = new QueryClient({ defaultOptions: { queries: ONE_TRY, mutations: ONE_TRY } });

export function useCall<Name extends CallableName>(
  name: Name,
): UseMutationResult<OutputOf<Name>, CallError, InputOf<Name>> {
  return useMutation({ mutationFn: (input) => call(name, input) });
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { call } from '@/lib/firebase/call';
import { familyStore, restoreFamily } from '@/lib/share/family-store';
import type { SharedPlan } from '@/types/share-public';
import type { CallError } from '@/utils/call-error';
import type { Answer, Family } from '@/utils/share/family';
import { isFinal } from '@/utils/share/trouble';
import { localDate } from '@/utils/wall-clock';

interface SharedPlanState {
  readonly plan: SharedPlan | undefined;
  readonly error: CallError | null;
  readonly family: Family;
  reload(): void;
  answer(answer: Answer): void;
}

/** Loads again when the family comes back to the app, so that a screen left open doesn't miss a cancellation. */
export function useSharedPlan(code: string): SharedPlanState {
  const family = useStore(familyStore);
  const { data, error, refetch } = useQuery<SharedPlan, CallError>({
    queryKey: ['sharedPlan', code],
    async queryFn() {
      const [plan] = await Promise.all([call('getSharedPlan', { code }), restoreFamily()]);
      familyStore.getState().see([plan], localDate());
      return plan;
    },
    // A revoked code must not show its plan from the cache, even for a moment.
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => !isFinal(state.error),
  });

  const hasEnded = isFinal(error);
  useEffect(() => {
    const wakeUps = AppState.addEventListener(
      'change',
      (state) => state === 'active' && !hasEnded && refetch(),
    );
    return () => wakeUps.remove();
  }, [hasEnded, refetch]);

  const reload = (): void => void refetch();
  return {
    plan: hasEnded ? undefined : data,
    error,
    family,
    reload,
    answer: (answer) =>
      void family.answer(
        answer,
        ({ athleteId, state }) => call('setAttendance', { code, athleteId, state }),
        reload,
      ),
  };
}

import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { SharedPlan, TeamSchedule } from '@/types/share-public';
import type { Answer } from '@/utils/share/family';
import { isFinal } from '@/utils/share/trouble';
import { localDate } from '@/utils/wall-clock';
import type { Outcome, Source } from '@/viewer/route';
import { familyStore } from '@/viewer/use-family';

export interface Loaded<Data> extends Outcome<Data> {
  reload(): void;
  answer(answer: Answer): void;
}

/** Loads again when the family comes back to the page, so that a tab left open doesn't miss a cancellation. */
export function useSource<Data extends SharedPlan | TeamSchedule>(source: Source<Data>): Loaded<Data> {
  const [outcome, setOutcome] = useState<Outcome<Data>>({});
  const latestRef = useRef(source.first);

  const follow = useCallback(async (loading: Promise<Outcome<Data>>) => {
    latestRef.current = loading;
    const { data, error } = await loading;
    if (latestRef.current !== loading) return;
    if (data) familyStore.getState().see('dates' in data ? data.dates : [data], localDate());
    setOutcome((shown) => ({ data: isFinal(error) ? undefined : (data ?? shown.data), error }));
  }, []);
  const reload = useCallback(() => {
    setOutcome((shown) => (shown.data ? shown : {}));
    void follow(source.load());
  }, [follow, source]);

  useLayoutEffect(() => void follow(source.first), [follow, source]);

  const hasEnded = isFinal(outcome.error);
  useEffect(() => {
    const refresh = (): void => void (!document.hidden && !hasEnded && reload());
    const listening = new AbortController();
    for (const event of ['visibilitychange', 'online'])
      addEventListener(event, refresh, { signal: listening.signal });
    return () => listening.abort();
  }, [hasEnded, reload]);

  return {
    ...outcome,
    reload,
    answer: (given) => void familyStore.getState().answer(given, source.send, reload),
  };
}

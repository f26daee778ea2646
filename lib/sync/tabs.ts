import type { Tabs } from '@/lib/sync/ports';
import { oneAtATime } from '@/utils/async';

/** A phone runs one copy of the app, so there is nobody to tell. */
export function joinTabs(_uid: string): Tabs {
  return { exclusively: oneAtATime(), announce: () => {}, onAnnouncement: () => () => {} };
}

import { type KeyValueStore, within } from '@/lib/storage/key-value-store';
import { OWN_FEED } from '@/lib/sync/mirror';

export interface CoachStorage {
  /** Copies of what the server has. A write that fails is only a copy less, so it never rejects. */
  readonly cache: KeyValueStore;
  /** What exists nowhere else. When storage is full, the cache makes room for it. */
  readonly kept: KeyValueStore;
  /** Empties the cache, and keeps late writes out of it. */
  discardCache(): Promise<void>;
}

export function openCoachStorage(device: KeyValueStore, uid: string): CoachStorage {
  const cache = within(within(device, uid), 'cache');
  const kept = within(within(device, uid), 'kept');
  let isDiscarded = false;

  // The profile stays, or the next start without a connection would land in Onboarding.
  async function evictCache(): Promise<void> {
    const profile = await cache.entries(`records/${OWN_FEED}|coaches/`);
    await cache.clear('');
    await cache.write(profile);
  }

  return {
    cache: {
      ...cache,
      write: async (writes) => (isDiscarded ? undefined : cache.write(writes).catch(() => {})),
    },
    kept: {
      ...kept,
      write: (writes) => kept.write(writes).catch(() => evictCache().then(() => kept.write(writes))),
    },
    discardCache() {
      isDiscarded = true;
      return cache.clear('');
    },
  };
}

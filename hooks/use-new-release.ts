import { create } from 'zustand';
import { followReleases } from '@/lib/install/releases';

/** `switchOver` is set while a newer release of the web app is waiting. */
export const useNewRelease = create<{ switchOver?: () => void }>(() => ({}));

export function watchForReleases(): void {
  followReleases((switchOver) => useNewRelease.setState({ switchOver }));
}

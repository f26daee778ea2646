import { Workbox } from 'workbox-window';

// Without a worker, as in some private windows, the app still works; it only can't start offline.
const carryOn = (): void => {};

/** Installs the app for offline use, and reports when a newer release has been downloaded. */
export function followReleases(onWaiting: (switchOver: () => void) => void): void {
  if (!('serviceWorker' in navigator)) return;
  const worker = new Workbox('/service-worker.js');
  worker.addEventListener('waiting', () => {
    // Every tab reloads, since the old release's files are gone once the new one takes over.
    worker.addEventListener('controlling', () => location.reload());
    onWaiting(() => worker.messageSkipWaiting());
  });
  worker.register().catch(carryOn);
  document.addEventListener('visibilitychange', () => !document.hidden && worker.update().catch(carryOn));
  // Asks the browser not to evict unsent edits when the disk runs low. WebKitGTK has no `storage`.
  navigator.storage?.persist().catch(carryOn);
}

import type { Tabs } from '@/lib/sync/ports';

export function joinTabs(uid: string): Tabs {
  const name = `outbox/${uid}`;
  const channel = new BroadcastChannel(name);
  return {
    exclusively: (task) => navigator.locks.request(name, task),
    announce: () => channel.postMessage(null),
    onAnnouncement(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}

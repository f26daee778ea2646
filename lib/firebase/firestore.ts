import { connectFirestoreEmulator, disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { app } from '@/lib/firebase/app';
import { commitDirectly } from '@/lib/firebase/commit-directly';
import { listen } from '@/lib/firebase/listen';
import { settings } from '@/lib/settings';

const db = getFirestore(app);

if (settings.EXPO_PUBLIC_FIRESTORE_URL) {
  const { hostname, port } = new URL(settings.EXPO_PUBLIC_FIRESTORE_URL);
  connectFirestoreEmulator(db, hostname, Number(port));
}

export const firestore = {
  listen: listen.bind(null, db),
  commit: commitDirectly.bind(null, db),
  reconnect: (): Promise<void> => disableNetwork(db).then(() => enableNetwork(db)),
};

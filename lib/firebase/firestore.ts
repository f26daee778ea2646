import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { app } from '@/lib/firebase/app';
import { settings } from '@/lib/settings';

export const db = getFirestore(app);

if (settings.EXPO_PUBLIC_FIRESTORE_URL) {
  const { hostname, port } = new URL(settings.EXPO_PUBLIC_FIRESTORE_URL);
  connectFirestoreEmulator(db, hostname, Number(port));
}

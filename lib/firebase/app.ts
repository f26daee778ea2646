import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { signInPersistence } from '@/lib/firebase/sign-in-persistence';
import { settings } from '@/lib/settings';

export const app = initializeApp({
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

export const auth = initializeAuth(app, { persistence: signInPersistence });
if (settings.EXPO_PUBLIC_AUTH_URL)
  connectAuthEmulator(auth, settings.EXPO_PUBLIC_AUTH_URL, { disableWarnings: true });

/** After a refusal, a new token either cures it or shows Auth that the sign-in has ended. */
export function renewToken(): void {
  auth.currentUser?.getIdToken(true).catch(() => {});
}

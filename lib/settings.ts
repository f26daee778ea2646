import { appSettingsSchema } from '@/types/app-settings';
import { parseSettings } from '@/utils/validation';

// Expo inlines a setting only where its whole name is written out.
export const settings = parseSettings(appSettingsSchema, {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  EXPO_PUBLIC_VIEWER_URL: process.env.EXPO_PUBLIC_VIEWER_URL,
  EXPO_PUBLIC_AUTH_URL: process.env.EXPO_PUBLIC_AUTH_URL,
  EXPO_PUBLIC_FIRESTORE_URL: process.env.EXPO_PUBLIC_FIRESTORE_URL,
});

import * as z from 'zod';

const addressSchema = z.url({ protocol: /^https?$/ }).transform((address) => address.replace(/\/+$/, ''));

/** Built into the app and the viewer, so none of them is a secret. */
export const appSettingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string(),
  EXPO_PUBLIC_FUNCTIONS_URL: addressSchema,
  EXPO_PUBLIC_VIEWER_URL: addressSchema,
  EXPO_PUBLIC_AUTH_URL: addressSchema.optional(),
  EXPO_PUBLIC_FIRESTORE_URL: addressSchema.optional(),
});

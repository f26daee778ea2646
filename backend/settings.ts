import * as z from 'zod';
import { parseSettings } from '@/utils/validation';

const settingsSchema = z.object({
  MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  AI_DAILY_CAP: z.coerce.number().int().nonnegative().default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  WEB_URL: z.url({ protocol: /^https?$/ }),
  TRUSTED_PROXIES: z.coerce.number().int().nonnegative().default(0),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  return parseSettings(settingsSchema, environment);
}

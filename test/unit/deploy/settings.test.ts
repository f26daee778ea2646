import { expect, test } from 'vitest';
import { readSettings } from '@/backend/settings';

const WEB_URL = 'https://coach.example.test';

test('WEB_URL is the only required setting', () => {
  expect(readSettings({ WEB_URL })).toEqual({ WEB_URL, AI_DAILY_CAP: 3000, TRUSTED_PROXIES: 0 });
});

test('the error names each missing or invalid setting, and no value', () => {
  expect(() => readSettings({ SMTP_URL: 'coach:password@mail.example.test' })).toThrow(
    new Error('Missing or invalid settings: SMTP_URL, WEB_URL. See docs/settings.md.'),
  );
});

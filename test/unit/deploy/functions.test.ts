import { expect, test } from 'vitest';
import functions from '@/backend/index';

// As JSON, which is how the Firebase CLI receives them.
const endpoints = Object.fromEntries(
  Object.entries(functions).map(([name, { __endpoint }]) => [name, JSON.parse(JSON.stringify(__endpoint))]),
);

test('each secret is bound only to the functions that use it', () => {
  const bindings = Object.entries(endpoints).flatMap(([name, endpoint]) =>
    (endpoint.secretEnvironmentVariables ?? []).map(({ key }) => `${key}: ${name}`),
  );
  expect(bindings.sort()).toEqual([
    'MODEL_KEY: analyzePlan',
    'MODEL_KEY: drillFeedback',
    'MODEL_KEY: generateContent',
    'SMTP_URL: requestMagicLink',
  ]);
});

test('every function is limited to 10 instances', () => {
  const instanceLimits = Object.values(endpoints).map(({ maxInstances }) => maxInstances);
  expect(new Set(instanceLimits)).toEqual(new Set([10]));
});

test('deleteAccount may run for 15 minutes', () => {
  expect(endpoints.deleteAccount.timeoutSeconds).toBe(900);
});

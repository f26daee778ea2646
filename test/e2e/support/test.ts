import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { newCoach } from '@/test/support/coaches';

// What the browser and Firestore log by themselves when a request fails, which many tests bring about.
const FAILED_REQUEST = /Failed to load resource|net::ERR_|Could not reach Cloud Firestore/;

// After a connection error, Firestore's transport loads a diagnostic image from Google. The CSP blocks it.
const BLOCKED_CONNECTIVITY_PROBE = /cleardot\.gif.*Content Security Policy/;

const isNetworkError = (text) => FAILED_REQUEST.test(text) || BLOCKED_CONNECTIVITY_PROBE.test(text);

export function collectErrors(context, errors) {
  context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isNetworkError(message.text())) errors.push(message.text());
  });
}

/** Every test also fails on an uncaught error or a console error. */
export const test = base.extend({
  pageErrors: [
    async ({ context }, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** A fresh, onboarded account. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  coach: async ({}, provide) => provide(await newCoach()),

  /** Opens a page on another device, which shares no storage with the first. */
  newDevice: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

export * from '@/dev/browser-actions';

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual(
    [],
  );
}

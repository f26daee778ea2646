import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { newCoach } from '@/test/support/coaches';

// What the browser and Firestore log by themselves when a request fails, which many tests bring about.
const FAILED_REQUEST = /Failed to load resource|net::ERR_|Could not reach Cloud Firestore/;

function collectErrors(context, errors) {
  context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) errors.push(message.text());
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

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens behind the open one stay in the page, so these match only what can be seen. */
export const text = (scope, words) =>
  scope.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const sheet = (page, name) => page.getByRole('dialog', { name });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function signIn(page, coach, path) {
  await page.goto('/sign-in');
  await field(page, 'Email').fill(coach.email);
  await field(page, 'Password').fill(coach.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible({ timeout: 45_000 });
  if (path) await page.goto(path);
}

/** Needs `test.use({ serviceWorkers: 'allow' })`. After it, the app reloads with no connection. */
export const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

/** A real finger's drag through the points, which Playwright's own touchscreen can't make. */
export async function touchDrag(page, points) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [points[0]]);
  for (const [index, to] of points.slice(1).entries()) {
    const from = points[index];
    for (let step = 1; step <= 8; step += 1) {
      await touch('touchMove', [
        { x: from.x + ((to.x - from.x) * step) / 8, y: from.y + ((to.y - from.y) * step) / 8 },
      ]);
    }
  }
  await touch('touchEnd', []);
  await session.detach();
}

export async function centerOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))).toEqual(
    [],
  );
}

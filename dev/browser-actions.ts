import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/types/drill';

// How the browser tests and the benchmarks drive the app.

type Scope = Page | Locator;
type Words = string | RegExp;

const MOVES_PER_LEG = 8;

export const button = (scope: Scope, name: Words): Locator =>
  scope.getByRole('button', { name, exact: true });

/** Screens behind the open one stay in the page, so these two match only what can be seen. */
export const text = (scope: Scope, words: Words): Locator =>
  scope.getByText(words, { exact: true }).filter({ visible: true });
export const field = (scope: Scope, label: Words): Locator =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const sheet = (page: Page, name: Words): Locator => page.getByRole('dialog', { name });

export const openTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click();

export async function signIn(
  page: Page,
  coach: { email: string; password: string },
  path?: string,
): Promise<void> {
  await page.goto('/sign-in');
  await field(page, 'Email').fill(coach.email);
  await field(page, 'Password').fill(coach.password);
  await button(page, 'Sign in').click();
  await page.getByRole('tab', { name: 'Home' }).waitFor({ timeout: 60_000 });
  if (path) await page.goto(path);
}

/** Needs a context that allows service workers. After it, the app reloads with no connection. */
export async function untilInstalled(page: Page): Promise<void> {
  await page.waitForFunction('navigator.serviceWorker.controller', null, { timeout: 60_000 });
}

/** A real finger's drag through the points, which Playwright's own touchscreen can't make. */
export async function touchDrag(page: Page, points: readonly Point[]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: points.slice(0, 1) });
  for (const [index, to] of points.slice(1).entries()) {
    const from = points[index]!;
    for (let move = 1; move <= MOVES_PER_LEG; move += 1) {
      const share = move / MOVES_PER_LEG;
      const touchPoints = [{ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }];
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devTools.detach();
}

export async function centerOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

import { button, expect, signIn, test, text } from '@/test/e2e/support/test';
import { make } from '@/test/support/records';

test('a splash shows until the bundle has loaded', async ({ page }) => {
  const bundleRequest = new Promise((resolve) => page.route('**/index-*.js', resolve));
  await page.goto('/sign-in', { waitUntil: 'commit' });
  await expect(text(page, 'Opening Drillwright…')).toBeVisible();

  await (await bundleRequest).continue();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, 'Opening Drillwright…')).toBeHidden();
});

// These reproduce WebKitGTK's `navigator`.

test('the app starts without navigator.storage', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.storage);
  await page.goto('/sign-in');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the calendar opens when navigator.language is not a language tag', async ({ page, coach }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'language', { value: 'C' }));
  await coach.seed(make('seasons', 'season'));
  await signIn(page, coach, '/season');
  await expect(button(page, 'Next month')).toBeVisible();
});

import { button, expect, sheet, signIn, test } from '@/test/e2e/support/test';

test.beforeEach(async ({ page, coach }) => {
  await signIn(page, coach);
  await button(page, 'Create season').click();
  await expect(sheet(page, 'New season')).toBeVisible();
});

test('a tap outside a sheet closes it', async ({ page }) => {
  await page.touchscreen.tap(5, 5);

  await expect(sheet(page, 'New season')).toBeHidden();
});

test('a click outside a sheet closes it', async ({ page }) => {
  await page.mouse.click(5, 5);

  await expect(sheet(page, 'New season')).toBeHidden();
});

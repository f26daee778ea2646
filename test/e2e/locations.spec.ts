import { button, expect, expectAccessible, field, signIn, test, text } from '@/test/e2e/support/test';

test('a location is added, refused without a name, deleted and brought back', async ({ page, coach }) => {
  await signIn(page, coach, '/locations');
  await button(page, 'Add location').click();
  await field(page, 'Address').fill('12 School Road');
  await button(page, 'Save').click();
  await expect(text(page, 'Name is required.')).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('12 School Road');
  await expectAccessible(page);

  await field(page, 'Name').fill('Main gym');
  await button(page, 'Save').click();
  await expect
    .poll(() => coach.list('locations'))
    .toMatchObject([{ name: 'Main gym', addressText: '12 School Road' }]);

  await button(page, /Main gym/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No locations yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Main gym')).toBeVisible();
});

import { button, expect, field, openTab, signIn, test, text, untilInstalled } from '@/test/e2e/support/test';
import { newId } from '@/utils/ids';

test.use({ serviceWorkers: 'allow' });

test('a new coach generates a practice, edits it on and offline, and finds it all on a second device', async ({
  page,
  context,
  newDevice,
}) => {
  const account = { email: `${newId().toLowerCase()}@example.test`, password: newId() };
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Create account').click();
  for (const answer of ['Soccer', 'U10']) {
    await page.getByRole('radio', { name: answer }).click();
    await button(page, 'Continue').click();
  }
  await button(page, 'Start coaching').click();

  for (const tap of ['Generate practice', 'Generate', 'Accept']) await button(page, tap).click();
  await button(page, /^Details/).click();
  await field(page, 'Title').fill('First practice');
  await button(page, 'Done').click();
  await expect(text(page, 'Saved')).toBeVisible();

  await untilInstalled(page);
  await context.setOffline(true);
  await page.getByTestId('block').first().getByRole('button').first().click();
  await field(page, 'Notes').fill('Written in the gym');
  await button(page, 'Done').click();
  await page.reload();
  await expect(page.getByTestId('block').first()).toContainText('Written in the gym');
  await expect(text(page, 'Saved offline')).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, 'Saved')).toBeVisible();

  const laptop = await newDevice();
  await signIn(laptop, account);
  await openTab(laptop, 'Plans');
  await button(laptop, /First practice/).click();
  await expect(laptop.getByTestId('block')).toHaveText(await page.getByTestId('block').allTextContents());
});

import { lockForDeletion } from '@/backend/account/sign-in-cutoff';
import { button, expect, expectAccessible, field, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { admin } from '@/test/support/coaches';
import { newId } from '@/utils/ids';

test('a new coach signs up, onboards with a sport of their own and stays signed in', async ({
  page,
  coach,
}) => {
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Email').fill('dana');
  await field(page, 'Password').fill('short');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Create account').click();
  await expect(text(page, 'Email must look like name@example.com.')).toBeVisible();
  await expect(text(page, 'Password needs at least 8 characters.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Email').fill(coach.email);
  await field(page, 'Password').fill('three red cones');
  await button(page, 'Create account').click();
  await expect(text(page, /That email already has an account/)).toBeVisible();
  const email = `${newId().toLowerCase()}@example.test`;
  await field(page, 'Email').fill(email);
  await button(page, 'Create account').click();

  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('radio', { name: 'Another sport' }).click();
  await field(page, 'Sport name').fill(' Korfball ');
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'U12' }).click();
  await button(page, 'Continue').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'U12' })).toBeChecked();
  await button(page, 'Continue').click();
  await button(page, 'Start coaching').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  const profiles = (await admin()).db.collection('coaches').where('email', '==', email);
  await expect
    .poll(async () => (await profiles.get()).docs.map((profile) => profile.data()))
    .toMatchObject([{ sport: 'Korfball', defaultAgeGroup: 'U12', displayName: '' }]);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('sign-in explains a wrong password and a lost connection, and leads families to their code', async ({
  page,
  context,
  coach,
}) => {
  await page.goto('/sign-in');
  await field(page, 'Email').fill(coach.email);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type('not my password\n');
  await expect(text(page, "That email and password don't match.")).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(coach.email);
  await expectAccessible(page);

  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Enter code').click();
  await expect(page).toHaveURL(/\/s$/);
});

test('signing out warns of an unsent edit, which is sent after the next sign-in', async ({
  page,
  context,
  coach,
}) => {
  await signIn(page, coach, '/settings');
  await expect(text(page, /30 of 30 left today/)).toBeVisible();
  await context.setOffline(true);
  await button(page, /^Name/).click();
  await field(page, 'Name').fill('Dana Okafor');
  await button(page, 'Save').click();
  await button(page, /^Sign out/).click();
  await expect(text(page, "1 edit hasn't synced")).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await context.setOffline(false);
  expect(await coach.read('coaches', coach.uid)).toMatchObject({ displayName: 'Sam Rivera' });

  await signIn(page, coach);
  await expect.poll(() => coach.read('coaches', coach.uid)).toMatchObject({ displayName: 'Dana Okafor' });
});

test('a deletion that was interrupted is finished from another device', async ({ page, coach }) => {
  await lockForDeletion((await admin()).db, coach.uid);
  await page.goto('/sign-in');
  await field(page, 'Email').fill(coach.email);
  await field(page, 'Password').fill(coach.password);
  await button(page, 'Sign in').click();
  await button(page, 'Finish deleting').click();
  await sheet(page, 'Delete account').getByRole('textbox').fill('delete');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await coach.read('coaches', coach.uid)).toBeUndefined();
});

import { idTokenFor } from '@/dev/servers/call';
import { startMailCatcher } from '@/dev/servers/mail-catcher';
import { TEST_STACK } from '@/dev/servers/stacks';
import { test as base, button, expect, expectAccessible, field, sheet, text } from '@/test/e2e/support/test';
import { admin } from '@/test/support/coaches';
import { ageSignIn } from '@/test/support/sign-ins';
import { newId } from '@/utils/ids';

// Every browser test that needs the mail port is in this file, so that they take turns.
const test = base.extend({
  /** Presses a button that sends a mail, and resolves to the link in it. */
  linkFrom: async ({ page }, provide) => {
    const links = [];
    const stop = await startMailCatcher(TEST_STACK.ports.mail, (mail) =>
      links.push(mail.text.match(/http\S+/)[0]),
    );
    // A network address of its own, so that repeated runs don't share one hourly limit.
    await page.route('**/requestMagicLink', (route) =>
      route.continue({ headers: { ...route.request().headers(), 'x-forwarded-for': newId() } }),
    );
    await provide(async (sender) => {
      await sender.click();
      await expect(text(page, 'Check your email')).toBeVisible();
      return links.at(-1);
    });
    await stop();
  },
});

test('a link takes a new address to Onboarding, works once, and later confirms a deletion', async ({
  page,
  newDevice,
  linkFrom,
}) => {
  const { auth } = await admin();
  const email = `${newId().toLowerCase()}@example.test`;
  await page.goto('/sign-in');
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a link').click();
  const link = await linkFrom(button(page, 'Send link'));

  const elsewhere = await newDevice();
  await elsewhere.goto(link);
  await expect(button(elsewhere, 'Open in the phone app')).toBeVisible();
  await expectAccessible(elsewhere);

  await page.goto(link);
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Volleyball' }).click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'U14' }).click();
  await button(page, 'Continue').click();
  await field(page, 'Your name').fill('Dana');
  await button(page, 'Start coaching').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(page.url()).not.toContain('#');

  await button(elsewhere, 'Continue').click();
  await expect(text(elsewhere, /This link has already been used/)).toBeVisible();
  await expect(button(elsewhere, 'Email me a new link')).toBeVisible();

  await page.goto('/settings');
  await expect(text(page, 'You sign in by email link')).toBeVisible();
  await ageSignIn(page, (await auth.getUserByEmail(email)).uid);
  const askToDelete = async () => {
    await sheet(page, 'Delete account').getByRole('textbox').fill('DELETE');
    await button(page, 'Delete my account').click();
  };
  await button(page, /^Delete account/).click();
  await askToDelete();
  await page.goto(await linkFrom(button(page, 'Email me a link')));
  await button(page, 'Continue').click();
  await askToDelete();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('"Forgot password" says that an unconfirmed password is gone, and sets a new one', async ({
  page,
  coach,
  linkFrom,
}) => {
  await page.goto('/sign-in');
  await button(page, 'Forgot password').click();
  await field(page, 'Email').fill(coach.email);
  const link = await linkFrom(button(page, 'Send link'));
  await page.goto(link.slice(0, -5));
  await button(page, 'Continue').click();
  await expect(text(page, 'This link has expired, or part of it is missing.')).toBeVisible();

  await page.goto(link);
  await button(page, 'Continue').click();
  await expect(text(page, 'Your old password no longer works')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'New password').fill('three red cones');
  await button(page, 'Save password').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await idTokenFor(TEST_STACK, coach.email, 'three red cones')).toBeTruthy();
});

test('a mail server that is down gets an inline message, and the address stays', async ({ page, coach }) => {
  await page.goto('/sign-in');
  await button(page, 'Email me a link').click();
  await field(page, 'Email').fill(coach.email);
  await button(page, 'Send link').click();
  await expect(text(page, /We couldn't send the email/)).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(coach.email);
});

import { json } from 'node:stream/consumers';
import { idTokenFor } from '@/dev/servers/call';
import { TEST_STACK } from '@/dev/servers/stacks';
import { button, expect, expectAccessible, field, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { admin, newGroup } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { ageSignIn } from '@/test/support/sign-ins';
import { accountExportSchema } from '@/types/account-export';
import { RECORD_KINDS } from '@/types/records';
import { allowanceDay } from '@/utils/ai/allowance-day';

/** The keys of the app's storage. Those that contain `evict` are removed first. */
function storedKeys(page, evict) {
  return page.evaluate(async (part) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await resultOf(indexedDB.open('drillwright')))
      .transaction('entries', 'readwrite')
      .objectStore('entries');
    for (const key of await resultOf(store.getAllKeys())) if (part && key.includes(part)) store.delete(key);
    return resultOf(store.getAllKeys());
  }, evict);
}

async function downloadFrom(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  expect(download.suggestedFilename()).toMatch(/^drillwright-[\d-]{10}\.json$/);
  return accountExportSchema.parse(await json(await download.createReadStream()));
}

/** A profile edit travels through this function alone, so it stays unsent while the rest works. */
async function renameWithoutSending(page, name) {
  await page.route('**/commitEdits', (route) => route.abort());
  await button(page, /^Name/).click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
}

test('Settings edits the profile, shows the AI allowance and changes the password after a fresh sign-in', async ({
  page,
  coach,
}) => {
  await (await admin()).db.doc(`coaches/${coach.uid}/aiUsage/${allowanceDay(Date.now())}`).set({ count: 4 });
  await signIn(page, coach, '/settings');
  await expect(text(page, /26 of 30 left today/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Sport/).click();
  await field(page, 'Name').fill('Dana Okafor');
  await field(page, 'Sport').selectOption({ label: 'Soccer' });
  await field(page, 'Default age group').selectOption({ label: 'U10' });
  await button(page, 'Save').click();
  await expect
    .poll(() => coach.read('coaches', coach.uid))
    .toMatchObject({ displayName: 'Dana Okafor', sport: 'Soccer', defaultAgeGroup: 'U10' });

  await ageSignIn(page, coach.uid);
  await button(page, 'Change password').click();
  await field(page, 'New password').fill('three red cones');
  await button(page, 'Save password').click();
  await field(page, 'Current password').fill('not my password');
  await button(page, 'Confirm').click();
  await expect(text(page, "That email and password don't match.")).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill(coach.password);
  await button(page, 'Confirm').click();
  await expect(text(page, 'Password saved')).toBeVisible();
  expect(await idTokenFor(TEST_STACK, coach.email, 'three red cones')).toBeTruthy();
});

test('the export holds every record and unsent edit, and is never silently partial', async ({
  page,
  context,
  coach,
}) => {
  await coach.seed(RECORD_KINDS.filter((kind) => kind !== 'coaches').map((kind) => make(kind, 'one')));
  const groupId = await newGroup(coach);
  const answer = {
    ownerId: coach.uid,
    seasonId: null,
    planId: 'one',
    athleteId: 'one',
    state: 'in',
    changedAt: 1,
  };
  await (await admin()).db.doc(`coaches/${coach.uid}/attendance/one.one`).set(answer);
  await signIn(page, coach, '/settings');
  await expect(text(page, /30 of 30 left today/)).toBeVisible();

  const whole = await downloadFrom(page, button(page, /^Export my data/));
  for (const kind of RECORD_KINDS) expect(whole.records[kind], kind).toHaveLength(1);
  expect(whole).toMatchObject({ attendance: [answer], coachGroups: [{ id: groupId }] });

  await context.setOffline(true);
  await renameWithoutSending(page, 'Dana Okafor');
  await button(page, /^Export my data/).click();
  const offline = await downloadFrom(page, button(page, 'Export without them'));
  expect(offline).toMatchObject({
    attendance: null,
    records: { coaches: [{ displayName: 'Dana Okafor' }], plans: whole.records.plans },
  });

  await page.route(
    (url) => url.port === String(TEST_STACK.ports.firestore),
    (route) => route.abort(),
  );
  await context.setOffline(false);
  await storedKeys(page, '|plans/');
  await page.reload();
  await button(page, /^Export my data/).click();
  await expect(sheet(page, "Can't export yet")).toBeVisible();
});

test('deleting the account asks for the password again, and wipes this device', async ({ page, coach }) => {
  await coach.seed(make('plans', 'one'));
  await signIn(page, coach, '/settings');
  await expect(text(page, /30 of 30 left today/)).toBeVisible();
  await ageSignIn(page, coach.uid);
  await renameWithoutSending(page, 'Dana Okafor');
  await expect
    .poll(() => storedKeys(page))
    .toContainEqual(expect.stringContaining(`${coach.uid}/kept/outbox/`));

  await button(page, /^Delete account/).click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await sheet(page, 'Delete account').getByRole('textbox').fill('DELETE');
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await field(page, 'Current password').fill(coach.password);
  expect(await coach.list('plans')).toHaveLength(1);
  await button(page, 'Confirm').click();

  await expect(text(page, 'Your account has been deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await coach.list('plans')).toEqual([]);
  expect(await storedKeys(page)).toEqual([]);
});

import { holdCall, setRequestsUsed } from '@/test/e2e/support/ai';
import {
  button,
  expect,
  expectAccessible,
  field,
  openTab,
  sheet,
  signIn,
  test,
  text,
} from '@/test/e2e/support/test';
import { newCoach, newGroup } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { inOrder } from '@/utils/edits/ordered-items';
import { totalMinutes } from '@/utils/plan/blocks';
import { localDate, plusDays } from '@/utils/wall-clock';

const FAILED = "Couldn't generate — try again";

const openGenerator = (page) => button(page, 'Generate practice').first().click();
const chooseScope = (page, name) => page.getByRole('radio', { name, exact: true }).click();

const runningSeason = (fields) =>
  make('seasons', 'season', {
    startDate: plusDays(localDate(), -9),
    endDate: plusDays(localDate(), 90),
    ...fields,
  });

async function addTag(page, tag) {
  await button(page, 'Your own').click();
  await field(page, 'New tag').fill(tag);
  await button(page, 'Add tag').click();
}

async function onlyRecord(coach, kind) {
  await expect.poll(() => coach.list(kind)).toHaveLength(1);
  return (await coach.list(kind))[0];
}

test('a generated volleyball practice appears in Plans as a draft @check-1', async ({ page }) => {
  const coach = await newCoach({ sport: 'Soccer', defaultAgeGroup: 'U10' });
  await signIn(page, coach);
  await openTab(page, 'Plans');
  await openGenerator(page);
  await field(page, 'Sport').selectOption({ label: 'Volleyball' });
  await field(page, 'Age group').selectOption({ label: 'U14' });
  await field(page, 'Minutes').fill('500');
  await expect(text(page, 'Minutes must be a whole number from 10 to 180.')).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await field(page, 'Minutes').fill('60');
  await expect(text(page, /^30 of 30 AI requests left · resets at \d/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Generate').click();
  await expect(page.getByTestId('draft-block').getByRole('img').first()).toBeVisible();
  await expectAccessible(page);
  expect(await coach.list('plans')).toEqual([]);
  await button(page, 'Accept').click();
  await expect(text(page, '60 of 60 min')).toBeVisible();

  const plan = await onlyRecord(coach, 'plans');
  expect(plan).toMatchObject({ status: 'draft', sport: 'Volleyball', ageGroup: 'U14' });
  expect(totalMinutes(inOrder(plan.blocks))).toBe(60);
  expect(await coach.list('drills')).toHaveLength(inOrder(plan.blocks).length);
  await page.goBack();
  await expect(button(page, new RegExp(plan.title))).toContainText('Draft', { ignoreCase: true });
});

test("three taps from Home save a plan on the season's lowest-rated skill", async ({ page, coach }) => {
  await coach.seed(
    runningSeason(),
    make('ratings', 'r', { name: 'Rebounding', date: localDate(), rating: 1 }),
  );
  await signIn(page, coach);
  await openTab(page, 'Season');
  await text(page, /Spring/)
    .first()
    .waitFor();
  await openTab(page, 'Home');

  await openGenerator(page);
  await button(page, 'Generate').click();
  await expect(text(page, /rebounding, which you last rated 1 of 5/)).toBeVisible();
  await button(page, 'Accept').click();

  const plan = await onlyRecord(coach, 'plans');
  expect(plan).toMatchObject({ seasonId: 'season', date: localDate() });
  await expect(page).toHaveURL(`/plan/${plan.id}`);
});

test("an assistant's plan goes to the group only with its season chosen", async ({ page, coach }) => {
  const owner = await newCoach();
  const groupId = await newGroup(owner, coach);
  await owner.seed(runningSeason({ groupId, sport: 'Soccer' }));
  await signIn(page, coach);
  await openGenerator(page);
  const season = field(sheet(page, 'Generate practice'), 'Season');
  await expect(season.locator(':checked')).toHaveText('No season');
  await season.selectOption({ label: 'Spring' });
  await button(page, 'Generate').click();
  await button(page, 'Accept').click();
  expect(await onlyRecord(owner, 'plans')).toMatchObject({ groupId, sport: 'Soccer', updatedBy: coach.uid });
});

test('a stalled model ends the wait at 30 seconds and creates no drill @check-11', async ({
  page,
  coach,
}) => {
  await page.clock.install();
  await signIn(page, coach);
  await openGenerator(page);
  await chooseScope(page, 'Drill');
  await addTag(page, 'fake:stall');
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Generate').click();
  await expect.poll(() => coach.list('aiUsage')).toMatchObject([{ count: 1 }]);

  await page.clock.runFor(29_900);
  await expect(text(page, /^Drafting a drill/)).toBeVisible();
  await page.clock.runFor(200);
  await expect(text(page, FAILED)).toBeVisible();
  await page.clock.resume();
  await expect(page.getByRole('checkbox', { name: 'Fake:stall' })).toBeChecked();
  expect(await coach.list('drills')).toEqual([]);
});

test('a late, discarded or invalid answer saves nothing, and an accepted drill opens', async ({
  page,
  coach,
}) => {
  await signIn(page, coach);
  await openGenerator(page);
  await chooseScope(page, 'Warmup');
  const call = await holdCall(page, 'generateContent');
  await button(page, 'Generate').click();
  await call.asked;
  await button(page, 'Cancel').click();
  await call.release();
  await expect(text(page, /^29 of 30/)).toBeVisible();

  await button(page, 'Generate').click();
  await button(page, 'Discard').click();
  await addTag(page, 'fake:invalid');
  await button(page, 'Generate').click();
  await expect(text(page, FAILED)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Fake:invalid' }).click();
  await button(page, 'Generate').click();
  await button(page, 'Accept').click();
  const drill = await onlyRecord(coach, 'drills');
  expect(drill).toMatchObject({ kind: 'warmup', minutes: 10, sport: 'Basketball' });
  expect(inOrder(drill.steps)).toHaveLength(2);
  await expect(page).toHaveURL(`/drill/${drill.id}`);
});

test('a drill generated in the editor joins the open plan', async ({ page, coach }) => {
  await coach.seed(
    make('plans', 'p', { sport: 'Ice hockey', blocks: blocksOf({ kind: 'warmup' }, { kind: 'cooldown' }) }),
  );
  await signIn(page, coach, '/plan/p');
  await button(page, 'With AI').click();
  await button(page, 'Generate').click();
  await button(page, 'Accept').click();
  await expect(text(page, '30 of 60 min')).toBeVisible();

  const drill = await onlyRecord(coach, 'drills');
  expect(drill.court.surface).toBe('iceHockey');
  expect(inOrder((await coach.read('plans', 'p')).blocks)[1]).toMatchObject({
    drillId: drill.id,
    minutes: 15,
  });
});

test('past the limit and offline, the library still builds a plan to swap, drop and accept', async ({
  page,
  context,
  coach,
}) => {
  await setRequestsUsed(coach, 30);
  await signIn(page, coach);
  await openGenerator(page);
  await field(page, 'Minutes').fill('45');
  await button(page, 'Generate').click();
  await expect(text(page, 'Daily AI limit reached')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Generate').click();
  await expect(text(page.getByRole('dialog'), "You're offline")).toBeVisible();

  await button(page.getByRole('dialog'), 'Build from library').click();
  const blocks = page.getByTestId('draft-block');
  await expect(sheet(page, 'Build from library')).not.toContainText(/\bAI\b/);
  const first = await blocks.allTextContents();
  await button(page, 'Build again').click();
  await expect(blocks).not.toHaveText(first);

  await button(blocks.nth(1), /^Swap/).click();
  const choice = sheet(page, 'Swap drill').getByTestId('draft-block').first();
  const chosen = await choice.textContent();
  await choice.click();
  await button(blocks.first(), /^Drop/).click();
  await expect(text(page, "This practice doesn't start with a warmup.")).toBeVisible();
  await button(page, 'Undo').click();
  await button(blocks.last(), /^Drop/).click();
  await button(page, 'Accept').click();
  await expect(text(page, '45 of 45 min')).toBeVisible();

  await context.setOffline(false);
  const saved = inOrder((await onlyRecord(coach, 'plans')).blocks);
  expect(saved.map(({ kind }) => kind).join()).toMatch(/^warmup(,drill|,game)+$/);
  expect(chosen).toContain(saved[1].title);
  expect(await coach.list('aiUsage')).toMatchObject([{ count: 30 }]);
});

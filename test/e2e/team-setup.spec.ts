import { checkbox, varsity } from '@/test/e2e/support/team';
import { button, expect, field, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { admin, newCoach } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { localDate, plusDays } from '@/utils/wall-clock';

const TODAY = localDate();

const makeSeason = (id, fields = {}) =>
  make('seasons', id, { startDate: TODAY, endDate: plusDays(TODAY, 60), rosterGroupIds: [], ...fields });

test('a new season links the only roster group', async ({ page, coach }) => {
  await coach.seed(varsity());
  await signIn(page, coach, '/connect');
  await expect(checkbox(page, 'Varsity')).toBeVisible();
  await page.getByRole('tab', { name: 'Season' }).click();
  await button(page, 'Create season').click();
  await expect(checkbox(sheet(page, 'New season'), 'Varsity')).toBeChecked();
});

test("the team link's sheet links a roster group to the season and its upcoming plans", async ({
  page,
  coach,
}) => {
  await coach.seed(varsity(), makeSeason('season'), make('plans', 'plan', { seasonId: 'season' }));
  await signIn(page, coach, '/connect?view=attendance');
  await expect(page.getByTestId('practice-row')).toBeVisible();
  await button(page, 'Team link').click();
  await button(page, 'Link a roster group').click();
  await checkbox(page, 'Varsity').click();
  await expect.poll(() => coach.read('seasons', 'season')).toMatchObject({ rosterGroupIds: ['varsity'] });
  await expect.poll(() => coach.read('plans', 'plan')).toMatchObject({ rosterGroupIds: ['varsity'] });
});

test.describe('a new season, with plans that have none', () => {
  test.beforeEach(async ({ page, coach }) => {
    await coach.seed(
      varsity(),
      make('plans', 'matching', { date: TODAY }),
      make('plans', 'earlier', { date: plusDays(TODAY, -1) }),
      make('plans', 'otherAgeGroup', { date: TODAY, ageGroup: 'U8' }),
    );
    await signIn(page, coach, '/connect');
    await expect(checkbox(page, 'Varsity')).toBeVisible();
    await page.getByRole('tab', { name: 'Season' }).click();
    await button(page, 'Create season').click();
    await field(page, 'Name').fill('Otters');
    await expect(text(page, 'Add 1 plan that you already made')).toBeVisible();
  });

  test('gives the matching plan its id and roster group', async ({ page, coach }) => {
    await button(page, 'Save').click();
    await expect
      .poll(() => coach.read('plans', 'matching'))
      .toMatchObject({ seasonId: expect.any(String), rosterGroupIds: ['varsity'] });
  });

  test('leaves the plan unchanged when the toggle is off', async ({ page, coach }) => {
    await text(page, 'Add 1 plan that you already made').click();
    await button(page, 'Save').click();
    await expect.poll(() => coach.list('seasons')).toHaveLength(1);
    expect(await coach.read('plans', 'matching')).toMatchObject({ seasonId: null, rosterGroupIds: [] });
  });
});

test('a blank plan joins the current season', async ({ page, coach }) => {
  await coach.seed(makeSeason('season', { name: 'Otters' }));
  await signIn(page, coach, '/plans');
  await expect(checkbox(page, 'Otters')).toBeVisible();
  await button(page, 'New plan').click();
  await button(page, /^Blank plan/).click();
  await expect.poll(() => coach.list('plans')).toMatchObject([{ seasonId: 'season' }]);
});

test('with two seasons, a practice names its team', async ({ page, coach }) => {
  await coach.seed(
    makeSeason('otters', { name: 'Otters' }),
    makeSeason('herons', { name: 'Herons' }),
    make('plans', 'plan', { seasonId: 'herons' }),
  );
  await signIn(page, coach, '/connect?view=attendance');
  await expect(page.getByTestId('practice-row')).toContainText('Herons');
});

test("a new practice's default length is within the age guideline", async ({ page, coach }) => {
  await coach.seed(makeSeason('season', { sport: 'Soccer', ageGroup: 'U10' }));
  await signIn(page, coach, '/season');
  await button(page, 'Add event').click();
  await expect(field(page, 'End time')).toHaveValue('19:15');
});

test('an invite code typed into "Enter code" joins the coach group', async ({ page, coach }) => {
  const owner = await newCoach();
  const { groupId } = await owner.call('createGroup', { name: 'Varsity staff' });
  const { db } = await admin();
  const invites = await db.collection('invites').where('groupId', '==', groupId).get();
  await signIn(page, coach);
  await button(page, 'Enter code').click();
  await field(page, 'Share code').fill(invites.docs[0].id);
  await button(page, 'Open plan').click();
  await button(page, 'Join group').click();
  await expect(button(page, 'Leave group')).toBeVisible();
});

test('one tap adds and opens a block of three stations', { tag: '@stations' }, async ({ page, coach }) => {
  await coach.seed(make('plans', 'plan'));
  await signIn(page, coach, '/plan/plan');
  await button(page, 'Stations').click();
  await expect(text(page, /^3 rotations of 6 min/)).toBeVisible();
});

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
import { newGroup } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { localDate, plusDays } from '@/utils/wall-clock';

const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();

test("a phase that ends before it starts can't be saved", { tag: '@check-9' }, async ({ page, coach }) => {
  await coach.seed(make('seasons', 'season', { endDate: '2027-04-10' }));
  await signIn(page, coach, '/season?view=timeline');
  await button(page, 'Add phase').click();
  await field(page, 'Name').fill('Tryouts');
  await field(page, 'Start date').fill('2027-01-11');
  await field(page, 'End date').fill('2027-01-10');
  await expect(text(page, 'End date must be on or after the start date.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await field(page, 'End date').fill('2027-04-11');
  await expect(text(page, /^End date must fall within the season/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'End date').fill('2027-01-30');
  await button(page, 'Save').click();
  await expect.poll(() => coach.list('phases')).toMatchObject([{ name: 'Tryouts', endDate: '2027-01-30' }]);

  // Days 11 to 30 of 100.
  const chart = await page.getByRole('img', { name: /^Timeline/ }).boundingBox();
  const bar = await page.getByTestId('phase-bar').boundingBox();
  expect((bar.x - chart.x) / chart.width).toBeCloseTo(0.1);
  expect(bar.width / chart.width).toBeCloseTo(0.2);
  await expectAccessible(page);

  await button(page, 'Season menu').click();
  await button(page, /^Edit season/).click();
  await field(page, 'End date').fill('2027-01-20');
  await expect(text(page, 'The phase “Tryouts” ends on Jan 30, 2027. Move it first.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});

test('objectives, focus and ratings set offline show what is neglected', async ({ page, context, coach }) => {
  const today = localDate();
  await coach.seed(
    make('seasons', 'season', { startDate: plusDays(today, -30), endDate: plusDays(today, 60) }),
    make('objectives', 'press'),
    make('ratings', 'earlier', { date: plusDays(today, -7), rating: 2 }),
    make('plans', 'plan', { seasonId: 'season', focusTags: ['passing'], blocks: blocksOf({ minutes: 45 }) }),
  );
  await signIn(page, coach, '/season?view=review');
  await expect(page.getByTestId('tag-time')).toHaveText([/Passing45 minRated 2/]);
  await choose(page, 'Goals');
  await page.getByRole('checkbox', { name: 'Achieved: Break the press' }).click();
  await context.setOffline(true);
  await button(page, 'Add objective').click();
  await field(page, 'Title').fill('Own the boards');
  await field(page, 'Target').fill('30 a game');
  await button(page, 'Save').click();
  await expect(text(page, '1 of 2 achieved')).toBeVisible();

  await button(page, 'Add focus').click();
  await button(page, 'Rebounding').click();
  await field(page, 'Objective').selectOption({ label: 'Own the boards' });
  await button(page, 'Save').click();
  await expect(text(page, '1 of 1 focus day · 45 min')).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Skills');
  for (const rating of ['3', '4'])
    await choose(page.getByRole('radiogroup', { name: 'Rate Passing' }), rating);
  await expect(page.getByRole('img', { name: 'Passing trend: 2, 4' })).toBeVisible();
  await button(page, 'Agility').click();
  await choose(sheet(page, 'Track a skill'), '1');
  await button(page, 'Save').click();
  await expect(text(page, 'Athletic abilities')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'History of Agility').click();
  await button(page, 'Rename or delete').click();
  await field(page, 'Name').fill('Quick feet');
  await button(page, 'Save').click();

  await choose(page, 'Review');
  await expect(page.getByTestId('tag-time')).toHaveText([
    /Quick feet.*Neglected0 minRated 1 of 5/,
    /Rebounding.*Neglected0 minObjective: Own the boards/,
    /Passing45 minRated 4 of 5/,
  ]);
  await expect(page.getByRole('img', { name: /^Week of .* 0 easy, 45 medium, 0 hard/ })).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect
    .poll(async () => (await coach.list('ratings')).map(({ name, rating }) => `${name} ${rating}`).sort())
    .toEqual(['Passing 2', 'Passing 4', 'Quick feet 1']);
});

test('a coach adds a second team, switches back, shares the season and deletes it', async ({
  page,
  coach,
}) => {
  const groupId = await newGroup(coach);
  await coach.seed(
    make('seasons', 'season'),
    make('events', 'game'),
    make('plans', 'plan', { seasonId: 'season' }),
  );
  await signIn(page, coach, '/season');
  await button(page, 'Switch season').click();
  await button(page, 'Create season').click();
  await field(page, 'Name').fill('Juniors');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Juniors')).toBeVisible();
  await button(page, 'Switch season').click();
  await button(page, /^Spring/).click();

  await button(page, 'Season menu').click();
  await button(page, /^Edit season/).click();
  await field(page, 'Coach group').selectOption({ label: 'Varsity staff' });
  await expect(page.getByRole('switch', { name: 'Share its 1 private plan too' })).toBeChecked();
  await button(page, 'Save').click();
  await expect.poll(() => coach.read('plans', 'plan')).toMatchObject({ groupId });
  expect(await coach.read('seasons', 'season')).toMatchObject({ groupId });

  await page.reload();
  await button(page, 'Season menu').click();
  await button(sheet(page, 'Spring'), /^Team link/).click();
  await button(sheet(page, 'Team link'), 'Close').click();
  await button(page, 'Season menu').click();
  await button(page, 'Delete season').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Juniors')).toBeVisible();
  await expect.poll(() => coach.list('events')).toEqual([]);
  await openTab(page, 'Plans');
  await expect(text(page, 'Tuesday practice')).toBeVisible();
});

import { button, expect, expectAccessible, field, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { blocksOf, make } from '@/test/support/records';
import { localDate, plusDays } from '@/utils/wall-clock';

const day = (offset) => plusDays(localDate(), offset);

test('Home offers a start, and is useful with plans but no season', async ({ page, coach }) => {
  await signIn(page, coach);
  await expect(button(page, 'Create season')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Generate practice').click();
  await button(sheet(page, 'Generate practice'), 'Close').click();

  await coach.seed(make('plans', 'past', { date: day(-2) }));
  await expect(text(page, 'No practice coming up')).toBeVisible();
  await coach.seed(
    make('plans', 'next', { title: 'Fast breaks', date: day(2) }),
    make('plans', 'later', { date: day(9) }),
  );
  await expect(page.getByTestId('practice-card')).toHaveText([/^Next practice.*Fast breaks/]);
  await expect(button(page, /Next 7 days 1 practice 1 still to plan/)).toBeVisible();
  await expect(button(page, /Create season/)).toBeVisible();
  await button(page, 'Open plan').click();
  await expect(page).toHaveURL('/plan/next');
});

test("Home shows today's practices, the next competition and the focus", async ({ page, coach }) => {
  await coach.seed(
    make('seasons', 'season', { startDate: day(-10), endDate: day(60), sport: 'Volleyball' }),
    make('athletes', 'maya'),
    make('rosterGroups', 'varsity', { athleteIds: ['maya'] }),
    make('plans', 'plan', {
      seasonId: 'season',
      date: day(0),
      rosterGroupIds: ['varsity'],
      blocks: blocksOf({ minutes: 60 }),
    }),
    make('events', 'late', {
      type: 'practice',
      title: 'Setters',
      planId: 'late',
      start: `${day(0)}T20:00`,
      end: `${day(0)}T21:00`,
    }),
    make('events', 'game', { start: `${day(3)}T18:00`, end: `${day(3)}T20:00` }),
    make('focusAreas', 'focus', { date: day(0), text: 'Serving' }),
  );
  await signIn(page, coach);
  await expect(page.getByTestId('practice-card')).toHaveText([
    /^Today.*Tuesday practice/,
    /^Today.*Setters.*Plan this practice/,
  ]);
  await expect(button(page, /^Next competition In 3 days.*Home game/)).toBeVisible();
  await expect(button(page, 'Attendance: 0 in, 0 out, 1 unknown')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Generate practice').click();
  await expect(field(page, 'Sport').locator('option:checked')).toHaveText('Volleyball');
  await button(page, 'Close').click();
  await button(page, /^Current focus Serving/).click();
  await expect(text(page, 'Focus areas')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Run').click();
  await expect(page).toHaveURL('/run/plan');
});

// Each is the last minute of a day on which that zone's clocks changed.
for (const [timezoneId, date, lastMinute] of [
  ['Pacific/Auckland', '2026-09-27', '2026-09-27T10:59Z'],
  ['America/Los_Angeles', '2026-11-01', '2026-11-02T07:59Z'],
]) {
  test(`Home turns over at midnight in ${timezoneId}`, async ({ newDevice, coach }) => {
    const gameDay = plusDays(date, 2);
    await coach.seed(
      make('seasons', 'season', { startDate: '2026-09-01', timeZone: timezoneId }),
      make('plans', 'plan', { date: plusDays(date, 1) }),
      make('events', 'game', { start: `${gameDay}T00:30`, end: `${gameDay}T02:00` }),
    );
    const page = await newDevice({ timezoneId });
    await page.clock.install({ time: Date.parse(lastMinute) - 10 * 60_000 });
    await signIn(page, coach);
    await expect(page.getByTestId('practice-card')).toHaveText(/^Next practice/);
    await expect(text(page, 'In 2 days')).toBeVisible();
    await page.clock.fastForward('12:00');
    await expect(page.getByTestId('practice-card')).toHaveText(/^Today.*6:00\sPM/);
    await expect(text(page, 'Tomorrow')).toBeVisible();
  });
}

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
import { make } from '@/test/support/records';

const RED = 'rgb(255, 107, 107)';

const practice = (day, fields = {}) =>
  make('events', `day${day}`, {
    type: 'practice',
    title: 'Practice',
    planId: `day${day}`,
    seriesId: 'series',
    start: `2027-03-${day}T18:00`,
    end: `2027-03-${day}T19:30`,
    ...fields,
  });

// On any day, the calendar opens within its season's dates.
const march = (fields = {}) =>
  make('seasons', 'season', { startDate: '2027-03-01', endDate: '2027-03-31', ...fields });

test(
  'a practice that overlaps a competition shows both in red, offline too',
  { tag: '@check-8' },
  async ({ page, context, coach }) => {
    await coach.seed(march(), make('events', 'game'));
    await signIn(page, coach, '/season');
    await button(page, /March 12, 1 competition/).click();
    await expect(text(button(page, /^Home game/), 'Home game')).not.toHaveCSS('color', RED);

    await context.setOffline(true);
    await button(page, 'Add event').click();
    await field(page, 'Start time').fill('19:00');
    await expect(field(page, 'End time')).toHaveValue('20:30');
    await expect(text(sheet(page, 'New event'), 'Clashes with Home game')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Save with conflict').click();

    await expect(text(button(page, /^Home game.*Clashes with Practice/), 'Home game')).toHaveCSS(
      'color',
      RED,
    );
    await expect(text(button(page, /^Practice.*Clashes with Home game/), 'Practice')).toHaveCSS('color', RED);
    await expect(text(button(page, /March 12, 1 practice, 1 competition, conflict/), '12')).toHaveCSS(
      'color',
      RED,
    );
    await expectAccessible(page);

    await button(page, /^Practice/).click();
    await button(page, 'Edit event').click();
    await field(page, 'Start time').fill('20:00');
    await button(page, 'Save').click();
    await expect(button(page, /conflict|Clashes/)).toHaveCount(0);
    await context.setOffline(false);
    await expect
      .poll(() => coach.list('events'))
      .toContainEqual(expect.objectContaining({ start: '2027-03-12T20:00', end: '2027-03-12T21:30' }));
  },
);

test('a repeating practice is planned, moved with all that follow, and canceled', async ({ page, coach }) => {
  await coach.seed(
    march({ rosterGroupIds: ['varsity'] }),
    make('rosterGroups', 'varsity'),
    make('locations', 'gym'),
    make('focusAreas', 'focus', { date: '2027-03-16' }),
    ['09', '11', '16', '18'].map((day) => practice(day, { locationId: 'gym' })),
  );
  const stored = async (pick) => (await coach.list('events')).map(pick);
  await signIn(page, coach, '/season');
  await button(page, /March 16, 1 practice/).click();
  await button(page, /^Practice No plan/).click();
  await expectAccessible(page);
  await button(page, 'Plan this practice').click();
  await button(page, /^Blank plan/).click();
  await expect(page).toHaveURL('/plan/day16');
  await expect
    .poll(() => coach.read('plans', 'day16'))
    .toMatchObject({
      date: '2027-03-16',
      startTime: '18:00',
      targetMinutes: 90,
      locationId: 'gym',
      rosterGroupIds: ['varsity'],
      focusTags: ['passing'],
    });

  await button(page, 'Back').click();
  await button(page, /March 11, 1 practice/).click();
  await button(page, /^Practice No plan/).click();
  await button(page, 'Edit event').click();
  await field(page, 'Start time').fill('17:00');
  await field(page, 'Apply to').selectOption({ label: 'This and all that follow' });
  await button(page, 'Save').click();
  await expect
    .poll(() => stored(({ start }) => start.slice(11)))
    .toEqual(['18:00', '17:00', '17:00', '17:00']);
  expect(await coach.read('plans', 'day16')).toMatchObject({ startTime: '17:00' });

  await button(page, /^Practice No plan/).click();
  await button(page, 'Cancel practice').click();
  await button(page, /^This and all that follow/).click();
  await button(page, 'Undo').click();
  await button(page, /^Practice No plan/).click();
  await button(page, 'Cancel practice').click();
  await button(page, /^Only this one/).click();
  await expect.poll(() => stored(({ cancelled }) => cancelled)).toEqual([false, true, false, false]);

  await button(page, /^Practice Canceled/).click();
  await button(page, 'Delete practice').click();
  await button(page, /^This and each Thursday after/).click();
  await button(sheet(page, 'Delete 2 practices?'), 'Delete').click();
  await expect.poll(() => stored(({ id }) => id)).toEqual(['day09', 'day16']);

  await button(page, /March 9, 1 practice/).click();
  await button(page, /^Practice No plan/).click();
  await button(page, 'Attendance').click();
  await expect(page).toHaveURL('/attendance/day09');
});

test('a member reads a shared season, and can only plan its practices', async ({ page, coach }) => {
  const member = await newCoach();
  const groupId = await newGroup(coach, member);
  await coach.seed(
    march({ groupId }),
    make('locations', 'gym'),
    practice('09', { locationId: 'gym' }),
    make('objectives', 'press'),
    make('ratings', 'rating'),
  );
  await signIn(page, member, '/season');
  for (const [view, shown] of [
    ['Timeline', 'Phases'],
    ['Goals', 'Break the press'],
    ['Skills', 'Passing'],
    ['Calendar', 'March 2027'],
  ]) {
    await page.getByRole('radio', { name: view }).click();
    await expect(text(page, shown)).toBeVisible();
    await expect(button(page, /^(Add|Edit|Set|Your own)/)).toHaveCount(0);
    await expect(page.getByRole('checkbox').or(page.getByRole('radiogroup', { name: 'Rate' }))).toHaveCount(
      0,
    );
  }
  await button(page, 'Season menu').click();
  await expect(sheet(page, 'Spring').getByRole('button', { name: /^(?!Close)./ })).toHaveText([
    /Export calendar/,
  ]);
  await button(page, 'Close').click();

  await button(page, /March 9, 1 practice/).click();
  await button(page, /^Practice No plan.*Main gym/).click();
  await expect(button(page, /^(Edit|Cancel|Delete)/)).toHaveCount(0);
  await button(page, 'Plan this practice').click();
  await button(page, /^Blank plan/).click();
  await expect
    .poll(() => coach.read('plans', 'day09'))
    .toMatchObject({ ownerId: coach.uid, updatedBy: member.uid, groupId, seasonId: 'season' });
});

test("dates, times and the first weekday follow the device's locale", async ({ newDevice, coach }) => {
  await coach.seed(march(), make('events', 'game'));
  for (const [locale, weekdays, day, hours] of [
    ['en-US', /^Sun/, /March 12, 1/, /6:00\sPM – 8:00\sPM/],
    ['de-DE', /^Mo/, /12\. März, 1/, /18:00 – 20:00/],
  ]) {
    const page = await newDevice({ locale });
    await signIn(page, coach);
    await openTab(page, 'Season');
    await expect(page.getByTestId('weekdays')).toHaveText(weekdays);
    await button(page, day).click();
    await expect(text(page, hours)).toBeVisible();
  }
});

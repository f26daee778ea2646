import { answer, checkbox, headcount, varsity } from '@/test/e2e/support/team';
import { button, expect, expectAccessible, signIn, test, text } from '@/test/e2e/support/test';
import { make } from '@/test/support/records';
import { updateRecord } from '@/utils/edits/changes';
import { localDate, plusDays } from '@/utils/wall-clock';

const states = async (coach) =>
  Object.fromEntries((await coach.list('attendance')).map(({ athleteId, state }) => [athleteId, state]));

test('the owner links a group on the board, sees answers arrive and corrects them', async ({
  page,
  coach,
}) => {
  await coach.seed(
    varsity(),
    make('rosterGroups', 'guards', { name: 'Guards', athleteIds: ['maya'] }),
    make('plans', 'plan'),
  );
  await signIn(page, coach, '/connect?view=attendance');
  await button(page, /Tuesday practice/).click();
  await expect(page.getByRole('heading', { name: 'Attendance not enabled' })).toBeVisible();
  await button(page, 'Link a roster group').click();
  await checkbox(page, 'Varsity').click();
  await checkbox(page, 'Guards').click();
  await button(page, 'Done').click();
  await expect(headcount(page, '0 in, 0 out, 3 unknown')).toBeVisible();

  await checkbox(page, 'Maya Chen IN').click();
  await expect.poll(() => states(coach)).toEqual({ maya: 'in' });
  await answer(coach, 'plan', 'maya', 'out');
  await expect(checkbox(page, 'Maya Chen OUT')).toBeChecked();
  await expectAccessible(page);

  await button(page, 'Mark the rest IN').click();
  await expect(headcount(page, '2 in, 1 out, 0 unknown')).toBeVisible();
  await checkbox(page, 'Maya Chen OUT').click();
  await expect.poll(() => states(coach)).toEqual({ zoe: 'in', ines: 'in' });

  await coach.edit(updateRecord('rosterGroups', 'varsity', { athleteIds: ['maya', 'zoe'] }));
  await expect(headcount(page, '1 in, 0 out, 1 unknown')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('practice-row')).toContainText('1 IN0 OUT1 unknown');
});

test('a roll call with no signal, before the practice has a plan, is kept and sent later', async ({
  page,
  coach,
}) => {
  const today = localDate();
  await coach.seed(
    varsity(),
    make('seasons', 'season', {
      startDate: today,
      endDate: plusDays(today, 30),
      rosterGroupIds: ['varsity'],
    }),
    make('events', 'practice', {
      type: 'practice',
      planId: 'practice',
      start: `${today}T18:00`,
      end: `${today}T19:00`,
    }),
  );
  await signIn(page, coach, '/attendance/practice');
  await expect(text(page, 'Live')).toBeVisible();

  await page.route('**/correctAttendance', (route) => route.abort());
  await checkbox(page, 'Maya Chen IN').click();
  await checkbox(page, 'Zoe Okafor IN').click();
  await checkbox(page, 'Zoe Okafor OUT').click();
  await expect(text(page, '2 answers not saved yet')).toBeVisible();
  await expect(text(page, /You're offline/)).toBeVisible();

  await page.reload();
  await expect(headcount(page, '1 in, 1 out, 1 unknown')).toBeVisible();
  await expect(text(page, 'Not saved yet')).toHaveCount(2);
  expect(await states(coach)).toEqual({});

  await page.unroute('**/correctAttendance');
  await expect.poll(() => states(coach)).toEqual({ maya: 'in', zoe: 'out' });
  await expect(text(page, /not saved yet/i)).toHaveCount(0);
});

test('a tap that the server turns down is taken back, with the reason', async ({ page, coach }) => {
  await coach.seed(varsity(), make('plans', 'plan', { rosterGroupIds: ['varsity'] }));
  await signIn(page, coach, '/attendance/plan');
  await page.route('**/correctAttendance', async (route) => {
    await coach.edit(updateRecord('rosterGroups', 'varsity', { athleteIds: ['zoe'] }));
    await route.continue();
  });
  await checkbox(page, 'Maya Chen IN').click();
  await expect(
    text(page, /Couldn't save attendance for Maya Chen. That athlete isn't on the list/),
  ).toBeVisible();
  await expect(headcount(page, '0 in, 0 out, 1 unknown')).toBeVisible();
});

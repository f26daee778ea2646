import { expectCountdown, markIn, minute, NAMES, practiceRecords } from '@/test/e2e/support/practice';
import { button, expect, expectAccessible, field, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { blocksOf } from '@/test/support/records';

test('a block is split into stations, whose groups rotate and take in a latecomer @stations', async ({
  page,
  coach,
}) => {
  const station = (number) => page.getByRole('group', { name: `Station ${number}` });
  const board = page.getByTestId('station');
  await coach.seed(practiceRecords({ blocks: blocksOf({ title: 'Circuit', minutes: 12 }) }));
  await markIn(coach, NAMES.slice(1));
  await page.clock.setFixedTime(minute(0));
  await signIn(page, coach, '/plan/plan');

  await button(page, /^Circuit/).click();
  await button(page, 'Split into stations').click();
  await expect(button(page, 'Remove station 2')).toBeHidden();
  for (let added = 0; added < 4; added += 1) await button(page, 'Add station').click();
  await expect(text(page, 'A block holds at most 6 stations.')).toBeVisible();
  for (const number of [6, 5, 4]) await button(page, `Remove station ${number}`).press('Enter');

  await field(station(1), 'Title').fill('Layups');
  await field(station(1), 'Coach').fill('Dana');
  await field(station(1), 'Area').fill('Far basket');
  await button(station(2), 'Choose a drill').press('Enter');
  await page.getByRole('radio', { name: 'Starter drills' }).click();
  await field(page, 'Search drills').fill('Crossover zigzag');
  await button(page, 'Use Crossover zigzag').click();
  await expect(text(page, /^3 rotations of 4 min/)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Groups' }).getByRole('listitem')).toHaveText([
    /Ben, Elena, Hugo$/,
    /Cleo, Finn$/,
    /Dev, Gia$/,
  ]);
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect
    .poll(async () => (await coach.read('plans', 'plan')).blocks.b1.stations)
    .toMatchObject([
      { title: 'Layups', coach: 'Dana', area: 'Far basket' },
      { drillId: expect.any(String) },
      { drillId: null },
    ]);

  await button(page, 'Run').click();
  await expectCountdown(page, 'Circuit', '4:00');
  await expect(text(page, 'Rotation 1 of 3')).toBeVisible();
  await expect(board).toHaveText([
    /^ALayupsDana · Far basketBen, Elena, Hugo/,
    /^BCrossover zigzagCleo, Finn/,
    /^CStation 3Dev, Gia/,
  ]);

  await page.clock.setFixedTime(minute(4));
  await expect(text(page, 'Rotate now')).toBeVisible();
  await markIn(coach, ['Ava']);
  const rotated = [/^C.*Dev, Gia$/, /^A.*Ben, Elena, Hugo/, /^B.*Cleo, Finn, Ava$/];
  await expect(board).toHaveText(rotated);
  await expectAccessible(page);
  await page.clock.setFixedTime(minute(5));
  await page.reload();
  await expect(text(page, 'Rotation 2 of 3')).toBeVisible();
  await expect(board).toHaveText(rotated);
  await board.nth(1).click();
  await expect(sheet(page, 'Crossover zigzag')).toContainText('Coaching points');
});

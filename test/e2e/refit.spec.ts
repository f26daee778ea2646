import { expectCountdown, markIn, minute, NAMES, practiceRecords } from '@/test/e2e/support/practice';
import { button, expect, expectAccessible, field, signIn, test, text } from '@/test/e2e/support/test';
import { inOrder } from '@/utils/edits/ordered-items';

test('a plan is refitted before and during its run, and each is undone @run-mode', async ({
  page,
  coach,
}) => {
  const stored = async () => {
    const { blocks, targetMinutes } = await coach.read('plans', 'plan');
    return `${inOrder(blocks).map(({ minutes }) => minutes)} of ${targetMinutes}`;
  };
  await coach.seed(practiceRecords());
  await page.clock.setSystemTime(minute(0));
  await signIn(page, coach, '/plan/plan');
  await button(page, 'More actions').click();
  await button(page, /^Refit/).click();
  await field(page, 'Minutes we have').fill('3');
  await expect(page.getByRole('alert')).toContainText('from 4 to 480');
  await expect(button(page, /^Refit to/)).toBeDisabled();
  await field(page, 'Minutes we have').fill('31');
  await expectAccessible(page);
  await button(page, 'Refit to 31 min').click();
  await expect.poll(stored).toBe('8,10,8,5 of 31');
  await button(page, 'Undo').click();
  await expect.poll(stored).toBe('8,15,12,5 of 40');

  await page.clock.setSystemTime(minute(26));
  await button(page, 'Run').click();
  await button(page, 'Skip').click();
  await button(page, /18 min late/).click();
  await button(page, 'Refit to 14 min').click();
  await expect(button(page, /Ends 10:40\sAM · On time/)).toBeVisible();
  await expectCountdown(page, 'Zigzag relay', /^(5:00|4:\d\d)$/);
  await expect.poll(stored).toBe('8,5,4,5 of 40');
  await button(page, 'Undo').click();
  await expect(button(page, /18 min late/)).toBeVisible();
  await expect.poll(stored).toBe('8,15,12,5 of 40');
});

test('a drill that needs more athletes than are IN is swapped, and swapped back @run-mode', async ({
  page,
  coach,
}) => {
  const block = async () => (await coach.read('plans', 'plan')).blocks.b2;
  const warning = text(page, 'Zigzag relay needs at least 6 players');
  await coach.seed(practiceRecords());
  await markIn(coach, NAMES.slice(0, 4));
  await signIn(page, coach, '/plan/plan');
  await expect(warning).toBeVisible();
  await expect(text(page, '4 IN · 4 yet to answer')).toBeVisible();
  await button(page, 'Swap').click();
  await expect(button(page, /^Swap in/)).toHaveCount(3);
  await expectAccessible(page);
  await button(page, /^Swap in/)
    .first()
    .click();
  await expect(warning).toBeHidden();
  await expect.poll(block).not.toMatchObject({ drillId: 'zigzag' });
  const { players, tags } = await coach.read('drills', (await block()).drillId);
  expect(players.min).toBeLessThanOrEqual(4);
  expect(tags).toContain('dribbling');

  await button(page, 'Undo').click();
  await expect(warning).toBeVisible();
  await expect.poll(block).toMatchObject({ drillId: 'zigzag', title: 'Zigzag relay', minutes: 15 });
  await markIn(coach, NAMES.slice(4, 6));
  await expect(warning).toBeHidden();
});

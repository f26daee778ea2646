import { expectCountdown, minute, practiceRecords } from '@/test/e2e/support/practice';
import {
  button,
  expect,
  expectAccessible,
  field,
  openTab,
  signIn,
  test,
  text,
  untilInstalled,
} from '@/test/e2e/support/test';
import { newCoach, newGroup } from '@/test/support/coaches';
import { changeRecord } from '@/utils/edits/changes';
import { removeItem } from '@/utils/edits/ordered-items';
import { updateBlock } from '@/utils/plan/plan-changes';

const rating = (page, skill, value) =>
  page.getByRole('radiogroup', { name: skill }).getByRole('radio', { name: value });

/** Counts the sounds that really start, the long buzzes, and the requests to keep the screen on. */
function watchDevice() {
  const seen = (window.seen = { sounds: 0, buzzes: 0, wakeLocks: 0 });
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).then(() => (seen.sounds += 1));
  };
  navigator.vibrate = (pattern) => (seen.buzzes += Number(pattern.length > 1));
  const { request } = WakeLock.prototype;
  WakeLock.prototype.request = function (type) {
    seen.wakeLocks += 1;
    return request.call(this, type);
  };
}

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a whole practice runs through a reload with no connection, and its ratings reach Season @run-mode', async ({
    page,
    context,
    coach,
  }) => {
    const skipTo = (minutes) => page.clock.setFixedTime(minute(minutes));
    const seen = () => page.evaluate('seen');
    await coach.seed(practiceRecords());
    await page.addInitScript(watchDevice);
    await skipTo(0);
    await signIn(page, coach);
    await untilInstalled(page);

    await button(page, 'Run').click();
    await expectCountdown(page, 'Warmup', '8:00');
    await expect(button(page, /Ends 10:40\sAM · On time/)).toBeVisible();
    await expect(button(page, /Next: Zigzag relay/)).toContainText('Set out: 4 cones, 1 ball per player');
    await expect.poll(seen).toEqual({ sounds: 1, buzzes: 1, wakeLocks: 1 });

    await skipTo(9);
    await expectCountdown(page, 'Zigzag relay', '14:00');
    await expect.poll(seen).toMatchObject({ sounds: 2, buzzes: 2 });
    await expect(text(page, 'Change pace at every cone.')).toBeInViewport();
    await expect(page.getByRole('img', { name: /^Step 1/ })).toBeInViewport({ ratio: 0.9 });
    await expectAccessible(page);

    await button(page, 'Skip').click();
    await expect(button(page, /14 min early/)).toBeVisible();
    await button(page, 'Previous').click();
    await button(page, '+2 minutes').click();
    await button(page, 'Pause').click();
    await skipTo(12);
    await expect(button(page, /Ends 10:45\sAM · 5 min late/)).toBeVisible();
    await expectCountdown(page, 'Zigzag relay', '16:00');
    await button(page, 'Resume').click();
    await skipTo(13);
    await expectCountdown(page, 'Zigzag relay', '15:00');

    await context.setOffline(true);
    await skipTo(20.5);
    await page.reload();
    await expectCountdown(page, 'Zigzag relay', '7:30');
    await button(page, 'Next step').click();
    await skipTo(41);
    await expectCountdown(page, 'Cooldown', '4:00');
    await expect.poll(seen).toEqual({ sounds: 1, buzzes: 1, wakeLocks: 1 });

    await skipTo(46);
    await button(page, 'Wrap up').click();
    await expect(field(page, 'Actual minutes for Zigzag relay')).toHaveValue('17');
    await button(page, 'Decrease Actual minutes for Cooldown').click();
    await rating(page, 'Dribbling', '4').click();
    await rating(page, 'Passing', '2').click();
    await field(page, 'Private note').fill('More weak-hand work.');
    await expectAccessible(page);
    await page.reload();
    await expect(text(page, '41 min, of 40 planned')).toBeVisible();
    await button(page, 'Finish practice').click();
    await button(page, 'Back').click();
    await openTab(page, 'Season');
    await page.getByRole('radio', { name: 'Skills' }).click();
    await expect(rating(page, 'Dribbling', '4')).toBeChecked();
    await expect(rating(page, 'Passing', '2')).toBeChecked();

    await page.clock.setSystemTime(minute(50));
    await context.setOffline(false);
    await expect
      .poll(() => coach.read('plans', 'plan'), { timeout: 60_000 })
      .toMatchObject({
        status: 'done',
        wrapUpNote: 'More weak-hand work.',
        blocks: {
          b1: { actualMinutes: 8 },
          b2: { minutes: 15, actualMinutes: 17 },
          b3: { actualMinutes: 12 },
          b4: { actualMinutes: 4 },
        },
      });
    expect(await coach.list('ratings')).toHaveLength(2);
  });
});

test('an assistant runs a plan that its owner edits meanwhile, and wraps it up without ratings @run-mode', async ({
  page,
  coach,
}) => {
  const assistant = await newCoach({ displayName: 'Dana Park' });
  await coach.seed(practiceRecords({}, await newGroup(coach, assistant)));
  await page.clock.setFixedTime(minute(0));
  await signIn(page, assistant, '/plan/plan');
  await button(page, 'Run').click();
  await expectCountdown(page, 'Warmup', '8:00');
  await page.clock.setFixedTime(minute(10));
  await expectCountdown(page, 'Zigzag relay', '13:00');

  await coach.edit([updateBlock('plan', 'b1', { minutes: 30 }), updateBlock('plan', 'b2', { minutes: 10 })]);
  await expectCountdown(page, 'Zigzag relay', '8:00');
  await coach.edit(changeRecord('plans', 'plan', removeItem('blocks', 'b2')));
  await expectCountdown(page, 'Stations', '6:00');
  await page.clock.setFixedTime(minute(13));
  await expectCountdown(page, 'Stations', '3:00');

  await button(page, 'More actions').click();
  await button(page, 'End and wrap up').click();
  await expect(text(page, "Only the season's owner can rate its skills.")).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await button(page, 'Finish practice').click();
  await expect
    .poll(() => coach.read('plans', 'plan'))
    .toMatchObject({
      status: 'done',
      updatedBy: assistant.uid,
      blocks: { b1: { actualMinutes: 8 }, b3: { actualMinutes: 3 }, b4: { actualMinutes: 0 } },
    });
  await page.goto('/run/plan');
  await expect(text(page, 'This practice is done')).toBeVisible();
});

test("yesterday's paused run waits for the coach to choose @run-mode", async ({ page, coach }) => {
  await coach.seed(practiceRecords());
  await page.clock.setFixedTime(minute(-24 * 60));
  await signIn(page, coach, '/run/plan');
  await button(page, 'Skip').click();
  await button(page, 'Pause').click();
  await button(page, 'Back').click();

  await page.clock.setFixedTime(minute(0));
  await button(page, 'Run').click();
  await expect(text(page, 'Start fresh?')).toBeVisible();
  await expect(button(page, 'Wrap up that run')).toBeVisible();
  await button(page, 'Start over').click();
  await expectCountdown(page, 'Warmup', '8:00');
  await expect(button(page, /On time/)).toBeVisible();
});

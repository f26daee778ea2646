import { crowdedStep } from '@/dev/crowded-step';
import { court, finger, item, mouse, pointOf, radio, storedSteps } from '@/test/e2e/support/designer';
import {
  button,
  centerOf,
  expect,
  expectAccessible,
  field,
  signIn,
  test,
  text,
} from '@/test/e2e/support/test';
import { newCoach, newGroup } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { distance } from '@/utils/diagram/vectors';
import { keyedInOrder } from '@/utils/edits/ordered-items';

const firstStep = (coach) => async () => (await storedSteps(coach, 'drill'))[0];

test('objects and lines are edited by touch, offline too', async ({ page, context, coach }) => {
  await coach.seed(make('drills', 'drill'));
  await signIn(page, coach, '/drill/drill');
  await court(page).waitFor();
  await context.setOffline(true);

  await finger.tap(page, item(page, 'Player A 1'));
  await finger.drag(page, [0.5, 0.49], [0.58, 0.52], [0.62, 0.6]);
  await finger.tap(page, button(page, 'Label'));
  await field(page.getByRole('dialog'), 'Label').fill('PG');
  await button(page, 'Done').click();
  await finger.tap(page, button(page, 'Move'));
  await finger.tap(page, [0.2, 0.8]);

  await finger.tap(page, radio(page, 'Text'));
  await finger.tap(page, [0.8, 0.1]);
  await field(page.getByRole('dialog'), 'Label').pressSequentially('Go!');
  await page.keyboard.press('Enter');

  await finger.tap(page, radio(page, 'Run'));
  await finger.drag(page, item(page, 'Player A PG'), [0.8, 0.8]);
  await finger.tap(page, item(page, 'Run line'));
  await finger.drag(page, [0.5, 0.8], [0.5, 0.6]);
  await finger.tap(page, radio(page, 'Dribble'));
  await finger.tap(page, radio(page, 'Select'));
  await finger.tap(page, button(page, 'Mirror'));
  await expect(text(page, 'Saved offline')).toBeVisible();

  await context.setOffline(false);
  const at = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
  await expect.poll(firstStep(coach), { timeout: 60_000 }).toMatchObject({
    objects: [
      // The drag turns the player to 90 degrees, and Mirror reflects that to 270.
      { label: 'PG', rotation: 270, ...at(0.8, 0.8) },
      { type: 'text', label: 'Go!', ...at(0.2, 0.1) },
    ],
    lines: [{ kind: 'dribble', fromId: 'a1', points: [at(0.8, 0.8), at(0.5, 0.6), at(0.2, 0.8)] }],
  });
});

test('a pinch zooms in on its middle, drags still land under the finger, and the steps scroll', async ({
  page,
  coach,
}) => {
  const steps = keyedInOrder(Array.from({ length: 8 }, (_, index) => crowdedStep(`s${index}`, 20, 0)));
  await coach.seed(make('drills', 'drill', { steps }));
  await signIn(page, coach, '/drill/drill');
  const [player, neighbour] = [item(page, 'Player A 20'), item(page, 'Player A 19')];
  const before = await centerOf(player);
  const gap = distance(before, await centerOf(neighbour));

  await finger.spread(page, player, 60, 240);
  await expect(button(page, 'Show whole court')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  expect(distance(await centerOf(player), before)).toBeLessThan(10);
  expect(distance(await centerOf(player), await centerOf(neighbour))).toBeGreaterThan(1.8 * gap);
  await finger.drag(page, player, [0.7, 0.7]);
  await expect
    .poll(async () => distance(await centerOf(player), await pointOf(page, [0.7, 0.7])))
    .toBeLessThan(12);
  await finger.tap(page, button(page, 'Show whole court'));
  await expect(button(page, 'Show whole court')).toBeHidden();

  const { x } = await centerOf(radio(page, 'Step 4'));
  await finger.drag(page, radio(page, 'Step 4'), radio(page, 'Step 1'));
  await expect.poll(async () => (await centerOf(radio(page, 'Step 4'))).x).toBeLessThan(x - 80);
});

test.describe('on a computer', () => {
  test.use({ hasTouch: false, viewport: { width: 1280, height: 800 } });

  test('the keyboard draws a line to empty space', async ({ page, coach }) => {
    await coach.seed(make('drills', 'drill'));
    await signIn(page, coach, '/drill/drill');
    await radio(page, 'Run').press('Enter');
    await item(page, 'Player A 1').press('Enter');
    for (const key of ['a', 'Shift+ArrowRight']) await page.keyboard.press(key);

    await expect
      .poll(async () => (await firstStep(coach)()).lines.map(({ points }) => points[1].x > points[0].x))
      .toEqual([true]);
  });

  test('the keyboard edits a court that lies on its side, and the details are kept as typed', async ({
    page,
    coach,
  }) => {
    await coach.seed(make('drills', 'drill', { court: { surface: 'basketball', view: 'full' } }));
    await signIn(page, coach, '/drill/drill');
    const player = item(page, 'Player A 1');
    await mouse.drag(page, player, [0.25, 0.25]);
    await expect
      .poll(firstStep(coach))
      .toMatchObject({ objects: [{ x: expect.closeTo(0.75, 2), y: expect.closeTo(0.25, 2) }] });

    await page.keyboard.press('Escape');
    const before = await centerOf(player);
    await player.press('Enter');
    for (const key of ['Shift+ArrowRight', 'ArrowRight']) await page.keyboard.press(key);
    await expect.poll(async () => (await centerOf(player)).x).toBeGreaterThan(before.x + 25);
    await page.keyboard.press('Delete');
    await expect(player).toHaveCount(0);
    for (const key of ['Control+z', 'Control+z', 'Control+Shift+z', 'Control+z'])
      await page.keyboard.press(key);
    await expect.poll(() => centerOf(player)).toEqual(before);

    await mouse.tap(page, player);
    await field(page, 'Description').fill('Pass and cutt');
    await page.keyboard.press('Backspace');
    await field(page, 'Coaching points').fill('Eyes up\n\n- Show a hand');
    await field(page, 'Equipment').fill('6 cones');
    await field(page, 'Minutes').fill('12');
    await radio(page, 'Warmup').click();
    await radio(page, 'Hard').click();
    await field(page, 'Youngest').selectOption({ label: 'U10' });
    await page.getByRole('switch', { name: 'Any number of players' }).click();
    await page.getByRole('checkbox', { name: 'Passing' }).click();
    await field(page, 'Sport').selectOption({ label: 'Ice hockey' });
    await expect(radio(page, 'Puck')).toBeVisible();
    await expect(radio(page, 'Backward')).toBeVisible();
    await expect(player).toHaveCount(1);
    await expect
      .poll(() => coach.read('drills', 'drill'))
      .toMatchObject({
        description: 'Pass and cut',
        coachingPoints: ['Eyes up', 'Show a hand'],
        equipment: ['6 cones'],
        minutes: 12,
        kind: 'warmup',
        intensity: 3,
        ages: { min: 10, max: 20 },
        players: { min: 4, max: 12 },
        tags: ['passing'],
        sport: 'Ice hockey',
        court: { surface: 'iceHockey', view: 'full' },
      });
  });
});

test("an assistant's change merges into the open drill, and the owner's undo leaves it", async ({
  page,
  coach,
  newDevice,
}) => {
  const assistant = await newCoach();
  await newGroup(coach, assistant);
  await coach.seed(make('drills', 'drill'));
  await signIn(page, coach, '/drill/drill');
  await finger.drag(page, radio(page, 'Cone'), [0.2, 0.2]);
  await button(page, 'Details').click();
  await field(page, 'Coach group').selectOption({ label: 'Varsity staff' });
  await expectAccessible(page);
  await button(page, 'Done').click();

  const other = await newDevice();
  await signIn(other, assistant, '/drill/drill');
  await expect(item(other, 'Cone')).toHaveCount(1);
  await finger.drag(other, radio(other, 'Player B'), [0.7, 0.4]);
  await button(other, 'Details').click();
  await expect(field(other, 'Name')).toHaveValue('Give and go');
  await expect(field(other, 'Coach group')).toHaveCount(0);
  await button(other, 'Done').click();
  await button(other, 'More').click();
  await expect(button(other, 'Duplicate')).toBeVisible();
  await expect(button(other, 'Delete drill')).toHaveCount(0);

  await expect(text(page, 'Updated by another coach')).toBeVisible();
  await expect(item(page, 'Player B 1')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect.poll(firstStep(coach)).toMatchObject({ objects: [{ type: 'playerA' }, { type: 'playerB' }] });
});

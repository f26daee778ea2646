import { crowdedStep } from '@/dev/crowded-step';
import { court, finger, item, mouse, pointOf, radio, storedSteps } from '@/test/e2e/support/designer';
import {
  button,
  centerOf,
  expect,
  expectAccessible,
  field,
  sheet,
  signIn,
  test,
  text,
} from '@/test/e2e/support/test';
import { make } from '@/test/support/records';
import { distance } from '@/utils/diagram/vectors';
import { keyedInOrder } from '@/utils/edits/ordered-items';

const FIVE_OUT = [
  [0.5, 0.7],
  [0.2, 0.55],
  [0.8, 0.55],
  [0.15, 0.2],
  [0.85, 0.2],
];
const near = ([x, y]) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
const openId = (page) => new URL(page.url()).pathname.split('/').at(-1);

async function startNewDrill(page, coach) {
  await signIn(page, coach, '/drills');
  await button(page, 'New drill').click();
  await court(page).waitFor();
}

const serializeSvgLayers = (element) =>
  [...element.querySelectorAll('svg')].map((svg) => svg.innerHTML).join('');

async function serializeSteps(page, count) {
  const pictures = [];
  for (let number = 1; number <= count; number += 1) {
    await radio(page, `Step ${number}`).click();
    await expect(radio(page, `Step ${number}`)).toBeChecked();
    pictures.push(await court(page).evaluate(serializeSvgLayers));
  }
  return pictures;
}

const INPUTS = [
  { name: 'by touch', hand: finger, device: {} },
  { name: 'by mouse', hand: mouse, device: { hasTouch: false, viewport: { width: 1280, height: 800 } } },
];

for (const { name, hand, device } of INPUTS) {
  test.describe(name, () => {
    test.use(device);

    test(
      'two steps are restored exactly after saving and reopening',
      { tag: '@check-3' },
      async ({ page, coach, newDevice }) => {
        await startNewDrill(page, coach);
        const id = openId(page);
        for (const place of FIVE_OUT) await hand.drag(page, radio(page, 'Player A'), place);
        await expect(radio(page, 'Select')).toBeChecked();
        await hand.tap(page, radio(page, 'Pass'));
        await hand.drag(page, item(page, 'Player A 1'), item(page, 'Player A 2'));
        await hand.tap(page, button(page, 'Copy step'));
        await hand.tap(page, radio(page, 'Select'));
        await hand.drag(page, item(page, 'Player A 2'), [0.35, 0.35]);
        const drawn = await serializeSteps(page, 2);
        expect(drawn[0]).not.toBe(drawn[1]);
        await expectAccessible(page);

        await button(page, 'Save').click();
        await field(sheet(page, 'Name this drill'), 'Name').fill('Five out');
        await button(page, 'Save drill').click();
        await expect(text(page, 'Drill saved')).toBeVisible();
        await expect.poll(async () => (await coach.read('drills', id))?.name).toBe('Five out');
        const [first, second] = await storedSteps(coach, id);
        const [one, two] = first.objects;
        expect(first.objects).toMatchObject(
          FIVE_OUT.map((place, index) => ({ ...near(place), type: 'playerA', label: `${index + 1}` })),
        );
        expect(first.lines).toMatchObject([
          { kind: 'pass', fromId: one.id, toId: two.id, points: FIVE_OUT.slice(0, 2).map(near) },
        ]);
        expect(second.objects).toEqual(first.objects.with(1, { ...two, ...near([0.35, 0.35]) }));
        expect(second.lines[0].points[1]).toEqual(near([0.35, 0.35]));

        await button(page, /^Five out,/).click();
        expect(await serializeSteps(page, 2)).toEqual(drawn);
        const other = await newDevice(device);
        await signIn(other, coach, `/drill/${id}`);
        expect(await serializeSteps(other, 2)).toEqual(drawn);
      },
    );

    test(
      'the 41st object, 31st line and 13th step are refused by every route',
      { tag: '@check-4' },
      async ({ page, coach }) => {
        const steps = keyedInOrder(
          Array.from({ length: 12 }, (_, index) =>
            index ? crowdedStep(`s${index}`, 1, 0) : crowdedStep('full', 40, 30),
          ),
        );
        await coach.seed(make('drills', 'full', { steps }));
        await signIn(page, coach, '/drill/full');
        async function expectRefusal(limit) {
          await expect(page.getByRole('alert')).toHaveText(new RegExp(`Limit reached: .* up to ${limit}`));
          await hand.tap(page, radio(page, 'Select'));
          await expect(page.getByRole('alert')).toHaveCount(0);
        }

        await hand.drag(page, radio(page, 'Cone'), [0.5, 0.92]);
        await expectRefusal('40 objects');
        await hand.tap(page, radio(page, 'Cone'));
        await hand.tap(page, [0.5, 0.92]);
        await expectRefusal('40 objects');
        await hand.tap(page, item(page, 'Player A 40'));
        await hand.tap(page, button(page, 'Duplicate'));
        await expectRefusal('40 objects');

        await hand.tap(page, radio(page, 'Run'));
        await hand.drag(page, [0.2, 0.92], [0.8, 0.92]);
        await expectRefusal('30 lines');

        for (const route of [['Copy step'], ['Next step'], ['Edit step', 'Add a blank step']]) {
          for (const label of route) await hand.tap(page, button(page, label));
          await expectRefusal('12 steps');
        }
        await expect(court(page).getByRole('button')).toHaveCount(70);
        await expect(button(page, 'Undo')).toBeDisabled();
        expect(await coach.read('drills', 'full')).toMatchObject({ rev: 1, steps });
      },
    );

    test('steps are reordered by dragging and by buttons, captioned and deleted', async ({ page, coach }) => {
      const steps = keyedInOrder(['a', 'b', 'c'].map((id, index) => crowdedStep(id, index + 1, 0)));
      await coach.seed(make('drills', 'play', { steps }));
      await signIn(page, coach, '/drill/play');
      const order = async () =>
        (await storedSteps(coach, 'play')).map(({ id, caption }) => id + caption).join();

      await hand.drag(page, radio(page, 'Step 1'), radio(page, 'Step 2'), radio(page, 'Step 3'));
      await expect.poll(order).toBe('b,c,a');
      await hand.tap(page, button(page, 'Edit step'));
      await field(page, 'Caption').fill(' first');
      await button(page, 'Move earlier').click();
      await expect.poll(order).toBe('b,a first,c');
      await button(page, 'Delete step').click();
      await expect.poll(order).toBe('b,c');
      await button(page, 'Undo').click();
      await expect.poll(order).toBe('b,a first,c');
      await expect(radio(page, 'Step 2')).toBeChecked();
      await hand.drag(page, radio(page, 'Step 2'), radio(page, 'Step 1'));
      await expect.poll(order).toBe('a first,b,c');
    });
  });
}

test('a five-player, three-step play takes at most 20 gestures, and plays', async ({ page, coach }) => {
  await startNewDrill(page, coach);
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.gestures = (window.gestures ?? 0) + 1), true),
  );
  const player = (number) => item(page, `Player A ${number}`);

  await finger.tap(page, radio(page, 'Player A'));
  for (const place of FIVE_OUT) await finger.tap(page, place);
  await finger.drag(page, radio(page, 'Ball'), player(1));
  await finger.tap(page, radio(page, 'Pass'));
  await finger.drag(page, player(1), player(3));
  await finger.tap(page, radio(page, 'Run'));
  await finger.drag(page, player(1), [0.38, 0.5], [0.5, 0.32]);
  await finger.tap(page, button(page, 'Next step'));
  await finger.drag(page, player(2), [0.5, 0.7]);
  await finger.tap(page, radio(page, 'Pass'));
  await finger.drag(page, player(3), player(1));
  await finger.tap(page, button(page, 'Next step'));
  await finger.tap(page, radio(page, 'Shoot'));
  await finger.drag(page, player(1), [0.5, 0.17]);
  expect(await page.evaluate('gestures')).toBeLessThanOrEqual(20);

  const kinds = async () =>
    (await storedSteps(coach, openId(page))).map(({ lines }) => lines.map(({ kind }) => kind).join());
  await expect.poll(kinds).toEqual(['pass,run', 'run,pass', 'shoot']);
  expect(distance(await centerOf(player(1)), await pointOf(page, [0.5, 0.32]))).toBeLessThan(3);
  expect(distance(await centerOf(player(1)), await centerOf(item(page, 'Ball')))).toBeLessThan(20);

  await page.evaluate(() => {
    window.poses = new Set();
    const note = ({ target }) =>
      target.dataset.testid === 'moving-object' && window.poses.add(target.style.transform);
    new MutationObserver((changes) => changes.forEach(note)).observe(document.body, {
      subtree: true,
      attributeFilter: ['style'],
    });
  });
  await finger.tap(page, button(page, 'Play'));
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  await expect(radio(page, 'Step 3')).toBeChecked();
  expect(await page.evaluate('poses.size')).toBeGreaterThan(6);
});

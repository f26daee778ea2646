import { court, finger, radio } from '@/test/e2e/support/designer';
import { button, expect, expectAccessible, field, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { blocksOf, make } from '@/test/support/records';

const card = (page, name) => button(page, new RegExp(`^${name},`));
const chip = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

async function filterBy(page, facet, shown, choice) {
  await chip(page, shown).click();
  await chip(sheet(page, facet), choice).click();
}

test('drills are found, duplicated, added to a plan, and deleted into plain notes', async ({
  page,
  coach,
}) => {
  const station = (id, drillId) => ({ id, drillId, title: '', coach: '', area: '' });
  await coach.seed(
    make('drills', 'weave', { name: 'Weave' }),
    make('drills', 'rondo', { name: 'Rondo', sport: 'Soccer', tags: ['possession'] }),
    make('plans', 'tuesday'),
    make('plans', 'friday', {
      title: 'Friday',
      blocks: blocksOf({ stations: [station('s1', 'weave'), station('s2', 'rondo')] }),
    }),
  );
  await signIn(page, coach, '/drills');
  await expect(card(page, 'Weave')).toBeVisible();
  await expectAccessible(page);
  await filterBy(page, 'Sport', 'Sport', 'Soccer');
  await expect(card(page, 'Weave')).toHaveCount(0);
  await field(page, 'Search drills').fill('weav');
  await button(page, 'Show all').click();
  await field(page, 'Search drills').fill('posession');
  await expect(card(page, 'Weave')).toHaveCount(0);
  await button(page, 'More for Rondo').click();
  await button(page, 'Duplicate').click();
  await expect(text(page, 'Rondo (copy)')).toBeVisible();
  await button(page, 'Clear search').click();

  await button(page, 'More for Weave').click();
  await button(page, 'Add to plan').click();
  await button(page, /Tuesday practice/).click();
  await button(page, 'More for Weave').click();
  await button(page, 'Used in 2 plans').click();
  await expect(button(page, /Friday/)).toBeVisible();
  await button(sheet(page, 'Used in'), 'Close').click();
  await button(page, 'Delete drill').click();
  await expect(sheet(page, 'Delete this drill?')).toContainText('Used in 2 plans');
  await button(page, 'Delete').click();

  await expect.poll(() => coach.read('drills', 'weave')).toMatchObject({ deleted: true });
  expect(Object.values((await coach.read('plans', 'tuesday')).blocks)).toMatchObject([
    { title: 'Weave', notes: 'Weave', drillId: null, minutes: 10 },
  ]);
  expect((await coach.read('plans', 'friday')).blocks.b1.stations).toMatchObject([
    { title: 'Weave', drillId: null },
    { drillId: 'rondo' },
  ]);
});

test('a starter drill is filtered, previewed and copied once, and an untouched new drill leaves nothing', async ({
  page,
  coach,
}) => {
  await signIn(page, coach, '/drills');
  for (const leave of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await button(page, 'New drill').click();
    await expect.poll(() => coach.list('drills')).toHaveLength(1);
    await leave();
    await expect.poll(() => coach.list('drills')).toEqual([]);
  }

  await field(page, 'Search drills').fill('give and go');
  await filterBy(page, 'Age', 'Age', 'U6');
  await expect(card(page, 'Give and go')).toHaveCount(0);
  await filterBy(page, 'Age', 'U6', 'U14');
  await filterBy(page, 'Kind', 'Kind', 'Drill');
  await filterBy(page, 'Tag', 'Tag', 'Passing');
  await card(page, 'Give and go').click();
  await button(page, 'Next step').click();
  await expect(text(page, 'Step 2 of 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit my copy').click();
  await button(page, 'Save').click();

  await radio(page, 'Starter drills').click();
  await button(page, /^Give and go,.*Copied$/).click();
  await button(page, 'Add to plan').click();
  await button(page, 'New plan').click();
  await expect.poll(async () => Object.keys((await coach.list('plans'))[0]?.blocks ?? {})).toHaveLength(1);
  const drills = await coach.list('drills');
  expect(drills).toMatchObject([{ name: 'Give and go', starterId: 'basketball-give-and-go' }]);
  expect(Object.values((await coach.list('plans'))[0].blocks)).toMatchObject([{ drillId: drills[0].id }]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a drill drawn from a plan comes back linked, under its name', async ({ page, coach }) => {
  await coach.seed(make('plans', 'tuesday'));
  await signIn(page, coach, '/plan/tuesday');
  await button(page, 'From library').click();
  await button(page, /^Use /).first().waitFor();
  await expectAccessible(page);
  await button(page, 'New drill').click();
  await court(page).waitFor();
  await finger.drag(page, radio(page, 'Cone'), [0.5, 0.5]);
  await button(page, 'Save').click();
  await field(page, 'Name').fill('Cone dash');
  await button(page, 'Save drill').click();

  await expect(text(page, 'Cone dash')).toBeVisible();
  const blocks = async () => Object.values((await coach.read('plans', 'tuesday')).blocks);
  await expect.poll(blocks).toMatchObject([{ title: 'Cone dash' }]);
  expect(await coach.list('drills')).toMatchObject([{ id: (await blocks())[0].drillId }]);
});

import {
  button,
  centerOf,
  expect,
  expectAccessible,
  field,
  openTab,
  sheet,
  signIn,
  test,
  text,
  touchDrag,
} from '@/test/e2e/support/test';
import { newGroup } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { localDate, plusDays } from '@/utils/wall-clock';

const inDays = (days) => plusDays(localDate(), days);
const startingWith = (...titles) => titles.map((title) => new RegExp(title));

test('a blank plan is filled in, duplicated and deleted', async ({ page, coach }) => {
  await signIn(page, coach);
  await openTab(page, 'Plans');
  await button(page, 'New plan').click();
  await button(page, /Blank plan/).click();
  for (const kind of ['Cooldown', 'Game', 'Warmup']) await button(page, kind).click();
  const blocks = page.getByTestId('block');
  await expect(blocks).toHaveText([/Warmup6:00\sPM/, /Game6:10\sPM/, /Cooldown6:25\sPM/]);
  await expect(text(page, '30 min under target')).toBeVisible();

  await field(page, 'Minutes for Game').fill('51');
  await expect(text(page, '66 of 60 min')).toBeVisible();
  await expect(text(page, /target$/)).toBeHidden();
  await button(page, 'Increase Minutes for Game').click();
  await expect(text(page, '7 min over target')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Details/).click();
  await field(page, 'Title').fill('x'.repeat(203));
  await expect(text(page, /^Title can be at most 200 characters/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('x'.repeat(203));
  await field(page, 'Title').fill('Press break');
  await field(page, 'Date').fill('2027-03-12');
  await field(page, 'Start time').fill('23:30');
  await field(page, 'Location').selectOption('New location…');
  await field(page, 'Name').fill('Annex gym');
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Ready' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(blocks.last()).toHaveText(/12:32\sAM/);
  await expect(button(page, /^Details/)).toHaveText(/Mar 12.*Annex gym.*Ready/);

  await button(page, 'More actions').click();
  await button(page, /^Duplicate/).click();
  await expect(button(page, /^Details/)).toHaveText(/Mar 19.*Annex gym.*Draft/);
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete plan').click();
  await expect(page.getByTestId('plan-row')).toHaveText([/Mar12.*Press break/]);
  await expect
    .poll(() => coach.list('plans'))
    .toMatchObject([{ title: 'Press break', startTime: '23:30', status: 'ready' }]);
});

test('blocks are dragged by finger and mouse, moved without dragging, removed and restored', async ({
  page,
  coach,
}) => {
  await coach.seed(
    make('plans', 'plan', {
      blocks: blocksOf({ title: 'Alpha' }, { title: 'Bravo', notes: 'Weak hand' }, { title: 'Charlie' }),
    }),
  );
  await signIn(page, coach, '/plan/plan');
  const blocks = page.getByTestId('block');
  const handle = (index) => centerOf(page.getByTestId('drag-handle').nth(index));

  await touchDrag(page, [await handle(0), await handle(1), await handle(2)]);
  await expect(blocks).toHaveText(startingWith('Bravo', 'Charlie', 'Alpha'));

  const to = await handle(1);
  await page.getByTestId('drag-handle').last().hover();
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
  await expect(blocks).toHaveText(startingWith('Bravo', 'Alpha', 'Charlie'));

  await button(page, /^Bravo/).click();
  await button(page, 'Move later').click();
  await expect(sheet(page, 'Block 2 of 3')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove block').click();
  await expect(blocks).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(blocks).toHaveText(startingWith('Alpha', 'Bravo.*Weak hand', 'Charlie'));
});

test('a long plan scrolls under a finger', async ({ page, coach }) => {
  await coach.seed(
    make('plans', 'plan', {
      blocks: blocksOf(...Array.from({ length: 14 }, (_, index) => ({ title: `Part ${index + 1}` }))),
    }),
  );
  await signIn(page, coach, '/plan/plan');
  await expect(text(page, 'Part 1')).toBeInViewport();
  await touchDrag(page, [
    { x: 180, y: 700 },
    { x: 180, y: 150 },
  ]);
  await expect(text(page, 'Part 14')).toBeInViewport();
});

test('plans are listed upcoming first, searched with typos and accents, and filtered', async ({
  page,
  coach,
}) => {
  const groupId = await newGroup(coach);
  await coach.seed(
    make('locations', 'school', { name: 'École Côté' }),
    make('seasons', 'spring'),
    make('plans', 'old', { title: 'Tryouts', date: inDays(-30), sport: 'Volleyball' }),
    make('plans', 'recent', { title: 'Scrimmage', date: inDays(-2), locationId: 'school', groupId }),
    make('plans', 'later', { title: 'Zone offense', date: inDays(9), seasonId: 'spring' }),
    make('plans', 'next', { title: 'Boxing out', date: inDays(2), focusTags: ['rebounding'] }),
  );
  await signIn(page, coach, '/plans');
  const rows = page.getByTestId('plan-row').filter({ visible: true });
  await expect(rows).toHaveText(startingWith('Boxing out', 'Zone offense', 'Scrimmage', 'Tryouts'));
  await expectAccessible(page);

  for (const [typed, found] of [
    ['scrimage', 'Scrimmage'],
    ['VOLEYBALL', 'Tryouts'],
    ['rebound', 'Boxing out'],
    ['ecole cote', 'Scrimmage'],
  ]) {
    await field(page, 'Search plans').fill(typed);
    await expect(rows).toHaveText(startingWith(found));
  }
  await button(page, 'Clear search').click();
  await page.getByRole('checkbox', { name: 'Spring' }).click();
  await expect(rows).toHaveText(startingWith('Zone offense'));
  await page.getByRole('checkbox', { name: 'Varsity staff' }).click();
  await expect(text(page, 'No plans match')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Spring' }).click();
  await expect(rows).toHaveText(startingWith('Scrimmage'));
});

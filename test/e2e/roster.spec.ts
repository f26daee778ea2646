import { readFile } from 'node:fs/promises';
import { answer, checkbox, headcount, varsity } from '@/test/e2e/support/team';
import { button, expect, expectAccessible, field, sheet, signIn, test, text } from '@/test/e2e/support/test';
import { make } from '@/test/support/records';
import { localDate, plusDays } from '@/utils/wall-clock';

const PASTE = 'Paste names or spreadsheet cells';

const roster = async (coach) =>
  (await coach.list('athletes'))
    .map(({ name, jersey, position }) => [name, jersey, position].join('|'))
    .sort();
const groupSizes = async (coach) =>
  Object.fromEntries(
    (await coach.list('rosterGroups')).map(({ name, athleteIds }) => [name, athleteIds.length]),
  );

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await file.path(), 'utf8');
}

async function pick(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles(file);
}

test('athletes are typed one after another, grouped, edited and exported', async ({ page, coach }) => {
  await signIn(page, coach, '/connect');
  await button(page, 'Add athletes').click();
  await button(page, 'Add and next').click();
  await expect(text(page, 'Name is required.')).toBeVisible();

  await field(page, 'Name').pressSequentially('Maya Chen\n');
  await page.keyboard.type('Zoe Okafor');
  await page.keyboard.press('Tab');
  await page.keyboard.type('#00\n');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(text(page, 'Added Zoe Okafor · 2 so far')).toBeVisible();
  await page.keyboard.type('=SUM(A1) <b>Lee</b>');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(text(page, '=SUM(A1) <b>Lee</b>')).toBeVisible();

  await button(page, 'New group').click();
  await field(page, 'Name').fill('Varsity');
  await button(page, 'Select all').click();
  await checkbox(page, 'Zoe Okafor').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByTestId('athlete-row')).toHaveCount(2);

  await button(page, /Maya Chen/).click();
  await field(page, 'Position').fill('Guard');
  await checkbox(sheet(page, 'Maya Chen'), 'Varsity').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => roster(coach))
    .toEqual(['=SUM(A1) <b>Lee</b>||', 'Maya Chen||Guard', 'Zoe Okafor|00|']);
  expect(await groupSizes(coach)).toEqual({ Varsity: 1 });
  expect(await download(page, 'Export')).toContain(`"'=SUM(A1) <b>Lee</b>","","","Varsity"`);

  await button(page, 'Edit group').click();
  await button(page, 'Delete').click();
  await expect(page.getByTestId('athlete-row')).toHaveCount(3);
  await expectAccessible(page);
});

test('pasted cells are previewed, with duplicates and skipped rows, before anything is saved', async ({
  page,
  coach,
}) => {
  await coach.seed(make('athletes', 'maya'));
  await signIn(page, coach, '/connect');
  await button(page, 'Import').click();
  const rows = [
    'Player\tNo.\tParent\tPlays',
    'Chen, Maya\t7\tLi Chen\tGuard',
    'Okafor, Zoe\t#12\tAda Okafor\tCenter',
    'Okafor, Zoe\t12\tAda Okafor\tCenter',
    '\t9\tSam Bell\t',
    'Duarte, Inés\t4.0\tRui Duarte\tWing',
  ];
  await field(page, PASTE).fill(rows.join('\n'));
  await button(page, 'Preview').click();
  await expect(checkbox(page, /Maya Chen.*On the roster/i)).not.toBeChecked();
  await expect(checkbox(page, /Zoe Okafor.*Repeats row 3/i)).not.toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '1 skipped row' }).click();
  await expect(text(page, 'Row 5: No name.')).toBeVisible();

  await button(page, 'Change').click();
  await field(page, 'Position').selectOption({ label: 'Plays · Guard' });
  expect(await roster(coach)).toEqual(['Maya Chen|7|']);
  await button(page, 'Import 2 athletes').click();
  await expect
    .poll(() => roster(coach))
    .toEqual(['Inés Duarte|4|Wing', 'Maya Chen|7|', 'Zoe Okafor|12|Center']);
  expect(await groupSizes(coach)).toEqual({ Team: 3 });
});

test('a file that cannot be imported says why, and one of 500 athletes can be searched', async ({
  page,
  coach,
}) => {
  const word = (index) =>
    [...index.toString(8).padStart(3, '0')].map((digit) => 'bcdfghjk'[digit] + 'a').join('');
  const csvOf = (count) => ({
    name: 'club.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      ['Name,Jersey', ...Array.from({ length: count }, (_, index) => `Ana M${word(index)},${index}`)].join(
        '\n',
      ),
    ),
  });
  await signIn(page, coach, '/connect');
  await button(page, 'Import a roster').click();
  await pick(page, { ...csvOf(1), buffer: Buffer.from('Name\nInés Duarte', 'latin1') });
  await expect(page.getByRole('alert')).toContainText('not UTF-8');
  await pick(page, csvOf(501));
  await expect(page.getByRole('alert')).toContainText('at most 500 athletes');
  await pick(page, 'test/fixtures/import/club.xlsx');
  await expect(button(page, /Import \d+ athletes/)).toBeEnabled();
  await button(page, 'Back').click();

  await pick(page, csvOf(500));
  await button(page, 'Import 500 athletes').click();
  await expect(text(page, '500 athletes')).toBeVisible();
  expect(await page.getByTestId('athlete-row').count()).toBeLessThan(50);
  await field(page, 'Search athletes').fill('499');
  await expect(page.getByTestId('athlete-row').filter({ visible: true })).toHaveText([new RegExp(word(499))]);
  await expect.poll(() => groupSizes(coach), { timeout: 60_000 }).toEqual({ Team: 500 });
});

test("the roster shows each athlete's season, and deleting one erases theirs", async ({ page, coach }) => {
  const day = (offset) => plusDays(localDate(), offset);
  const practice = (id, offset, fields = {}) =>
    make('plans', id, {
      title: id,
      date: day(offset),
      seasonId: 'season',
      rosterGroupIds: ['varsity'],
      ...fields,
    });
  await coach.seed(
    varsity(),
    make('seasons', 'season', { startDate: day(-30), endDate: day(30) }),
    [practice('first', -9), practice('second', -6), practice('third', -3), practice('next', 3)],
    practice('rained', -1, { cancelled: true }),
  );
  for (const [planId, state] of Object.entries({ first: 'in', second: 'out', rained: 'out', next: 'out' })) {
    await answer(coach, planId, 'maya', state);
  }
  await answer(coach, 'third', 'zoe', 'in');

  await signIn(page, coach, '/connect');
  await expect(button(page, /Maya Chen/)).toContainText('50%1 of 2');
  await button(page, /Spring · 3 practices so far/).click();
  expect(await download(page, 'Export as CSV')).toContain('"Maya Chen","7","IN","OUT","","OUT","1","2","1"');
  await button(page, 'Close').click();

  await button(page, /Maya Chen/).click();
  await expect(headcount(page, '1 in, 1 out, 1 unknown')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await button(page, 'Delete athlete').click();
  await expect(page.getByTestId('athlete-row')).toHaveCount(3);
  await expect.poll(() => coach.list('attendance')).toMatchObject([{ athleteId: 'zoe' }]);
  await expect.poll(() => groupSizes(coach)).toEqual({ Varsity: 2 });
});

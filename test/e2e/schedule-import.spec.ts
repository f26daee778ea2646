import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { button, expect, expectAccessible, field, signIn, test, text } from '@/test/e2e/support/test';
import { make } from '@/test/support/records';

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles(file);
}

async function openImport(page) {
  await button(page, 'Season menu').click();
  await button(page, 'Import schedule').click();
}

test('a season with two practices a week and imported games takes at most 15 taps', async ({
  page,
  coach,
}) => {
  await signIn(page, coach);
  const taps = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    addEventListener('pointerup', () => (seen.count += 1), true);
    return seen;
  });
  await button(page, 'Create season').click();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Otters');
  await field(page, 'Start date').fill('2027-03-01');
  await field(page, 'End date').fill('2027-04-11');
  await button(page, 'Save').click();

  await button(page, /^Add weekly practices/).click();
  // It starts today while the season is under way.
  await field(page, 'Start date').fill('2027-03-01');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await expect(text(page, '12 practices, until the season ends')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, /^Import schedule/).click();
  await chooseFile(page, 'test/fixtures/import/league.csv');
  await field(page, 'Your team').selectOption({ label: 'Otters' });
  await expectAccessible(page);
  await button(page, 'Import 3 events').click();
  await button(page, /^Add the usual phases/).click();
  await expect(text(page, 'Fill your season')).toBeHidden();

  // The page doesn't see the taps on the season's two dates, on the file, or the two that pick the team.
  expect((await taps.evaluate(({ count }) => count)) + 5).toBeLessThanOrEqual(15);
  await expect.poll(() => coach.list('phases')).toHaveLength(3);
  const events = await coach.list('events');
  const startsOf = (wanted) =>
    events
      .filter(({ type }) => type === wanted)
      .map(({ start }) => start)
      .sort();
  expect(startsOf('practice')).toHaveLength(12);
  expect(startsOf('competition')).toEqual(['2027-03-06T09:30', '2027-03-13T18:30', '2027-04-03T07:15']);
});

test('a table is questioned, filtered and typed, and importing it again updates it', async ({
  page,
  coach,
}) => {
  await coach.seed(make('seasons', 'season'));
  await signIn(page, coach, '/season');
  const stored = async () =>
    (await coach.list('events')).map(({ start, title, type }) => `${start} ${title} ${type}`).sort();
  async function paste(cupTime) {
    await field(page, 'Or paste a table').fill(
      `Date,Time,Title\n03/04/2027,${cupTime},North cup\n05/04/2027,10:00,North photos\n06/04/2027,10:00,South cup\n01/09/2027,10:00,North camp`,
    );
    await button(page, 'Preview').click();
    await button(page, /^Day first.*Apr 3, 2027/).click();
    await field(page, 'Filter events').fill('north');
  }

  await openImport(page);
  await chooseFile(page, { name: 'games.ics', mimeType: 'text/calendar', buffer: Buffer.from('Not found') });
  await expect(text(page, /no BEGIN:VCALENDAR line/)).toBeVisible();
  await paste('14:00');
  await expect(page.getByRole('checkbox', { name: /North camp.*outside the season/ })).not.toBeChecked();
  await field(page, 'Import as').selectOption({ label: 'Competition' });
  await button(page, /Change North photos to other/).click();
  await button(page, 'Import 2 events').click();
  await expect
    .poll(stored)
    .toEqual(['2027-04-03T14:00 North cup competition', '2027-04-05T10:00 North photos other']);

  await openImport(page);
  await paste('16:00');
  await expect(text(page, '1 updated · 1 already up to date')).toBeVisible();
  await button(page, 'Import 2 events').click();
  await expect
    .poll(stored)
    .toEqual(['2027-04-03T16:00 North cup competition', '2027-04-05T10:00 North photos other']);
});

test.describe('on a device far from the season', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test("an endless repeat stops at the season's end, and the export reads back unchanged", async ({
    page,
    coach,
  }) => {
    await coach.seed(make('seasons', 'season', { endDate: '2027-03-31' }));
    await signIn(page, coach, '/season');
    await openImport(page);
    await chooseFile(page, 'test/fixtures/import/team.ics');
    await button(page, 'Import 5 events').click();
    await expect
      .poll(async () =>
        (await coach.list('events'))
          .map(({ start, cancelled }) => start.slice(5) + (cancelled ? ' off' : ''))
          .sort(),
      )
      .toEqual(['03-02T18:00', '03-17T17:00', '03-23T18:00 off', '03-27T00:00', '03-30T18:00']);

    const download = page.waitForEvent('download');
    await button(page, 'Season menu').click();
    await button(page, 'Export calendar (.ics)').click();
    const buffer = await readFile(await (await download).path());
    expect(String(buffer)).toContain('DTSTART:20270302T230000Z');
    expect(String(buffer)).toContain('DTSTART:20270330T220000Z');
    await openImport(page);
    await chooseFile(page, { name: (await download).suggestedFilename(), mimeType: 'text/calendar', buffer });
    await expect(text(page, '5 already up to date')).toBeVisible();
  });
});

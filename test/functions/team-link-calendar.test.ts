import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { functionsAddress, TEST_STACK } from '@/dev/servers/stacks';
import { newCoach } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { plan, practice, PRIVATE_WORDS, season, team } from '@/test/unit/share/team';
import { updateRecord } from '@/utils/edits/changes';
import { calendarAddress } from '@/utils/share/addresses';

async function subscribed(...records) {
  const coach = await newCoach();
  await coach.seed(team(), season(), ...records);
  const { token, calendarToken } = await coach.call('createTeamLink', { seasonId: 'season' });
  const download = (secret = calendarToken) => fetch(calendarAddress(functionsAddress(TEST_STACK), secret));
  const readEvents = async () =>
    ICAL.Component.fromString(await (await download()).text())
      .getAllSubcomponents('vevent')
      .map((component) => new ICAL.Event(component));
  return { coach, token, download, readEvents };
}

const startOf = (event) => event.startDate.toJSDate().toISOString();

test('the feed has the right instants across a clock change, and a moved event keeps its id', async () => {
  const { coach, readEvents } = await subscribed(
    practice('winter', '2027-03-13'),
    practice('summer', '2027-03-15'),
  );
  const before = await readEvents();
  expect(before.map(startOf)).toEqual(['2027-03-13T23:00:00.000Z', '2027-03-15T22:00:00.000Z']);
  expect(before[0].location).toBe('Main gym, 12 School Road');

  await coach.edit([
    updateRecord('events', 'winter', { start: '2027-03-16T17:00', end: '2027-03-16T18:00' }),
    updateRecord('events', 'summer', { cancelled: true }),
  ]);
  const [canceled, moved] = await readEvents();
  expect([moved.uid, startOf(moved)]).toEqual([before[0].uid, '2027-03-16T21:00:00.000Z']);
  expect(moved.sequence).toBeGreaterThan(before[0].sequence);
  expect([canceled.summary, canceled.component.getFirstPropertyValue('status')]).toEqual([
    'Canceled: Practice',
    'CANCELLED',
  ]);
});

test("the feed holds no athlete's name, no note and no way to the team page", async () => {
  const { coach, token, download, readEvents } = await subscribed(
    make('locations', 'home', { name: 'Maya’s house', addressText: '4 Elm Street' }),
    make('athletes', 'jo', { name: 'Jo Park' }),
    make('locations', 'park', { name: 'River Park', addressText: '' }),
    practice('a', '2027-03-01', {
      title: 'Shooting with Zoe',
      locationId: 'home',
      teamNote: 'Leo brings oranges',
    }),
    practice('b', '2027-03-02', { type: 'competition', title: 'vs Hawks', locationId: 'park' }),
    practice('c', '2027-03-03', { type: 'other', title: 'SECRET' }),
    plan({ seasonId: 'season', date: '2027-03-04', title: 'OKAFOR farewell' }),
  );
  const feed = (await (await download()).text()).replaceAll('\r\n ', '');
  expect(feed).not.toMatch(PRIVATE_WORDS);
  expect(feed).not.toMatch(new RegExp(`Maya|Leo|oranges|${token}|${coach.uid}`));
  expect((await readEvents()).map(({ summary, location }) => [summary, location])).toEqual([
    ['Practice', '4 Elm Street'],
    ['vs Hawks', 'River Park'],
    ['Practice', 'Main gym, Court 2, 12 School Road'],
  ]);
});

test('the feed answers only to its own token, and stops when the link is revoked', async () => {
  const { coach, token, download } = await subscribed(practice('a', '2027-03-01'));
  expect((await download()).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect((await download(token)).status).toBe(410);

  await coach.call('revokeTeamLink', { seasonId: 'season' });
  const response = await download();
  expect([response.status, await response.text()]).toEqual([410, 'This calendar is no longer shared.']);
});

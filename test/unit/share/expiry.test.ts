import { expect, test } from 'vitest';
import { asRecord, make } from '@/test/support/records';
import { hasCodeEnded, hasSeasonEnded, isUpcoming, lastDayOfCode } from '@/utils/share/expiry';
import { instantOf } from '@/utils/time-zone';

const plan = asRecord(make('plans', 'plan', { date: '2027-03-01' }));
const season = asRecord(make('seasons', 'season', { endDate: '2027-03-15', timeZone: 'Pacific/Honolulu' }));
const madeOn = (date) => ({ createdAt: Date.parse(date) });

test.each(['Pacific/Kiritimati', 'Europe/Berlin', 'America/Los_Angeles', 'Etc/GMT+12'])(
  'a family in %s has the whole of the last day',
  (zone) => {
    const lastMinute = instantOf('2027-03-15T23:59', zone);
    expect(hasCodeEnded(madeOn('2027-01-01'), plan, lastMinute)).toBe(false);
    expect(hasSeasonEnded(season, lastMinute)).toBe(false);
  },
);

test('both end once the last day is over everywhere', () => {
  const now = instantOf('2027-03-16T00:00', 'Etc/GMT+12');
  expect(lastDayOfCode(madeOn('2027-01-01'), plan)).toBe('2027-03-15');
  expect(hasCodeEnded(madeOn('2027-01-01'), plan, now)).toBe(true);
  expect(hasSeasonEnded(season, now)).toBe(true);
});

test('a code made after the practice has its own 14 days', () => {
  const code = madeOn('2027-06-01T10:00Z');
  expect(hasCodeEnded(code, plan, Date.parse('2027-06-15T09:59Z'))).toBe(false);
  expect(hasCodeEnded(code, plan, Date.parse('2027-06-15T10:00Z'))).toBe(true);
});

test("a date is listed until midnight in the season's zone", () => {
  const isListedAt = (time) =>
    isUpcoming(season, instantOf(time, season.timeZone))({ end: '2027-03-01T19:00' });
  expect([isListedAt('2027-03-01T23:59'), isListedAt('2027-03-02T00:00')]).toEqual([true, false]);
});

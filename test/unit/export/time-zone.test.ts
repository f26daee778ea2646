import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { instantOf, wallClockAt } from '@/utils/time-zone';

it.each([
  ['midnight', '2027-01-01T00:00', 'Pacific/Auckland', '2026-12-31T11:00Z'],
  ['a quarter-hour offset', '2027-01-01T12:00', 'Asia/Kathmandu', '2027-01-01T06:15Z'],
  ['a skipped time', '2027-03-14T02:30', 'America/Los_Angeles', '2027-03-14T10:30Z'],
  ['the first of a repeated time', '2027-04-04T02:30', 'Pacific/Auckland', '2027-04-03T13:30Z'],
])('finds the instant of %s', (_, wallClock, zone, instant) => {
  expect(instantOf(wallClock, zone)).toBe(Date.parse(instant));
});

it.each([
  ['US/Eastern', '2027-07-01T08:00'],
  ['America/Indianapolis', '2027-07-01T08:00'],
  ['Asia/Kolkata', '2027-07-01T17:30'],
  ['Etc/UTC', '2027-07-01T12:00'],
])('converts to %s on an engine that rejects that name', (zone, expected) => {
  const { DateTimeFormat } = Intl;
  const constructor = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options.timeZone === zone) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  onTestFinished(() => constructor.mockRestore());

  expect(wallClockAt(Date.parse('2027-07-01T12:00Z'), zone)).toBe(expected);
});

it('returns to the same wall-clock time', () => {
  const zones = fc.constantFrom('Pacific/Auckland', 'America/Los_Angeles', 'Australia/Lord_Howe', 'UTC');
  const property = fc.property(fc.nat(365 * 24 * 60), zones, (minutes, zone) => {
    const wallClock = wallClockAt(Date.UTC(2027, 0, 1, 0, minutes), zone);
    expect(wallClockAt(instantOf(wallClock, zone), zone)).toBe(wallClock);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

import { expect, test } from 'vitest';
import { asRecord, make } from '@/test/support/records';
import { entryOf } from '@/utils/season/entries';
import { teamCalendar } from '@/utils/share/team-calendar';

function renderCalendar(athleteName, eventFields) {
  const season = asRecord(make('seasons', 'season'));
  const entry = entryOf(asRecord(make('events', 'event', eventFields)), undefined);
  return teamCalendar(season, [entry], new Map(), [
    asRecord(make('athletes', 'athlete', { name: athleteName })),
  ]);
}

test.each([
  ['Maya Chen', "MAYA's last game"],
  ['Maya Chen', 'Mayas last game'],
  ["Sam O'Neil", 'Hosted by the ONeil family'],
  ['王小明', '王小明生日赛'],
])('with %s on the roster, the title "%s" is replaced', (athleteName, title) => {
  expect(renderCalendar(athleteName, { title })).toContain('SUMMARY:Competition');
});

test('a remark beside a name does not replace a title', () => {
  expect(renderCalendar('Maya Chen (no away games)', { title: 'Away game' })).toContain('SUMMARY:Away game');
});

test('a location that contains a name written without spaces is omitted', () => {
  expect(renderCalendar('王小明', { area: '王小明家' })).not.toContain('LOCATION');
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { asRecord, make, tablesOf } from '@/test/support/records';
import { applyChange } from '@/utils/edits/apply-change';
import { athleteFormSchema } from '@/utils/team/athlete-form';
import { importChoice, overfillsGroup } from '@/utils/team/import-choices';
import { athletesIn, initialsOf, updateRosterGroup } from '@/utils/team/roster';

test('groups give their athletes once each, by name, without the deleted', () => {
  const { athletes } = tablesOf(
    ['Zoe', 'Émile', 'Ana'].map((name, index) => make('athletes', `a${index}`, { name })),
  );
  const groups = [{ athleteIds: ['a0', 'a1', 'deleted'] }, { athleteIds: ['a1', 'a2'] }];
  expect(athletesIn(groups, athletes).map(({ name }) => name)).toEqual(['Ana', 'Émile', 'Zoe']);
});

test("saving a group gives the chosen athletes, and keeps another device's athlete and name", () => {
  const someIds = fc.subarray(['a', 'b', 'c', 'd', 'e']);
  const property = fc.property(someIds, someIds, (before, after) => {
    const meanwhile = asRecord(
      make('rosterGroups', 'group', { name: 'Seniors', athleteIds: [...before, 'new'] }),
    );
    const change = updateRosterGroup(
      'group',
      { name: 'Varsity', athleteIds: before },
      { name: 'Varsity', athleteIds: after },
    );
    const { name, athleteIds } = applyChange(meanwhile, change, {});
    expect([name, athleteIds.sort()]).toEqual(['Seniors', [...after, 'new']]);
  });
  fc.assert(property, { seed: 1 });
});

test('a typed athlete loses stray spaces and the # of their jersey', () => {
  const typed = { name: ' Maya Chen ', jersey: ' # 00', position: 'Guard ', groupIds: [] };
  expect(athleteFormSchema.parse(typed)).toMatchObject({
    name: 'Maya Chen',
    jersey: '00',
    position: 'Guard',
  });
});

test('initials come from the first and last words, in whole characters', () => {
  expect(['maya lin chen', ' Pelé ', '𠮷田 花', ''].map(initialsOf)).toEqual(['MC', 'P', '𠮷花', '']);
});

test('an import leaves out duplicates unless checked, and groups those on the roster', () => {
  const athletes = [
    { row: 1, duplicate: null },
    { row: 2, duplicate: { of: 'file', row: 1 } },
    { row: 3, duplicate: { of: 'roster', athleteId: 'maya' } },
  ];
  expect(importChoice(athletes, [])).toEqual({ chosen: [athletes[0]], knownIds: ['maya'] });
  expect(importChoice(athletes, [1, 3])).toEqual({ chosen: [athletes[2]], knownIds: [] });
});

test('an import may fill a group to 1,000 and no further', () => {
  const members = Array.from({ length: 999 }, (_, index) => `a${index}`);
  expect(overfillsGroup(members, { chosen: [{}], knownIds: ['a0'] })).toBe(false);
  expect(overfillsGroup(members, { chosen: [{}], knownIds: ['maya'] })).toBe(true);
});

import { describe, expect, it } from 'vitest';
import { updateRecord } from '@/utils/edits/changes';
import { getDefaultRosterGroupIds, propagateRosterGroups } from '@/utils/team/roster-links';

describe('getDefaultRosterGroupIds', () => {
  it('returns the only roster group', () => {
    expect(getDefaultRosterGroupIds([{ id: 'team' }], [{ rosterGroupIds: [] }])).toEqual(['team']);
  });

  it('returns nothing when there are several roster groups', () => {
    expect(getDefaultRosterGroupIds([{ id: 'varsity' }, { id: 'juniors' }], [])).toEqual([]);
  });

  it('returns nothing when an active season links the only roster group', () => {
    expect(getDefaultRosterGroupIds([{ id: 'varsity' }], [{ rosterGroupIds: ['varsity'] }])).toEqual([]);
  });
});

describe('propagateRosterGroups', () => {
  const TODAY = '2027-03-10';
  const plan = { id: 'plan', date: TODAY, rosterGroupIds: [] };
  const change = { previousIds: [], nextIds: ['team'] };

  it("updates an upcoming plan that has the season's previous groups", () => {
    expect(propagateRosterGroups([plan], change, TODAY)).toEqual([
      updateRecord('plans', 'plan', { rosterGroupIds: ['team'] }),
    ]);
  });

  it('skips a past plan', () => {
    expect(propagateRosterGroups([{ ...plan, date: '2027-03-09' }], change, TODAY)).toEqual([]);
  });

  it('skips a plan with groups of its own', () => {
    expect(propagateRosterGroups([{ ...plan, rosterGroupIds: ['goalies'] }], change, TODAY)).toEqual([]);
  });

  it('returns no changes when only the order of the ids differs', () => {
    const reordered = { previousIds: ['a', 'b'], nextIds: ['b', 'a'] };
    expect(propagateRosterGroups([{ ...plan, rosterGroupIds: ['a', 'b'] }], reordered, TODAY)).toEqual([]);
  });
});

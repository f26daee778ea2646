import { expect, it } from 'vitest';
import { asRecord, make } from '@/test/support/records';
import { canMoveToSeason } from '@/utils/season/seasons';

const SEASON = asRecord(
  make('seasons', 'season', {
    startDate: '2027-03-01',
    endDate: '2027-05-31',
    groupId: 'staff',
    rosterGroupIds: ['otters'],
  }),
);

const createPlan = (fields) => asRecord(make('plans', 'plan', { date: '2027-03-09', ...fields }));

it.each([
  ['no roster group', {}],
  ["the season's roster group", { rosterGroupIds: ['otters'] }],
  ["the season's coach group", { groupId: 'staff' }],
])('a plan with %s can move to a new season', (_name, fields) => {
  expect(canMoveToSeason(createPlan(fields), SEASON)).toBe(true);
});

it.each([
  ['another season', { seasonId: 'other' }],
  ['another sport', { sport: 'Soccer' }],
  ['another age group', { ageGroup: 'U8' }],
  ['an earlier date', { date: '2027-02-28' }],
  ["another team's roster group", { rosterGroupIds: ['otters', 'herons'] }],
  ['another coach group', { groupId: 'otherStaff' }],
])('a plan with %s cannot move to a new season', (_name, fields) => {
  expect(canMoveToSeason(createPlan(fields), SEASON)).toBe(false);
});

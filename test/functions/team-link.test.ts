import { expect, test } from 'vitest';
import { familyHandlers } from '@/backend/sharing/family-handlers';
import { admin, newCoach, newGroup, newVisitor } from '@/test/support/coaches';
import { inDays, plan, practice, PRIVATE_WORDS, season, team } from '@/test/unit/share/team';
import { deleteRecord, updateRecord } from '@/utils/edits/changes';

const ENDED = 'This team link is no longer shared.';
const family = newVisitor();

async function linked(...records) {
  const coach = await newCoach();
  await coach.seed(team(), season(), ...records);
  return { coach, ...(await coach.call('createTeamLink', { seasonId: 'season' })) };
}

test('the schedule holds exactly the public keys of upcoming practices and competitions', async () => {
  const { token, calendarToken } = await linked(
    practice('past', inDays(-3)),
    practice('bare', inDays(2), { teamNote: 'Bring water' }),
    plan({ seasonId: 'season', date: inDays(3) }, 'draft'),
    plan({ seasonId: 'season', date: inDays(4), status: 'ready' }, 'ready'),
    practice('off', inDays(5), { cancelled: true }),
    practice('game', inDays(6), { type: 'competition', planId: null }),
    practice('talk', inDays(7), { type: 'other', title: 'SECRET' }),
    practice('elsewhere', inDays(7), { seasonId: 'other', title: 'SECRET' }),
    plan({ title: 'SECRET', status: 'ready' }, 'loose'),
  );
  const schedule = await family.call('getTeamSchedule', { token });

  expect(token).toMatch(/^[A-Z2-9]{26}$/);
  expect({ ...schedule, dates: schedule.dates.slice(0, 1) }).toEqual({
    name: 'Spring',
    sport: 'Basketball',
    timeZone: 'America/New_York',
    calendarToken,
    laterCount: 0,
    athletes: [
      { id: 'ada', name: 'Ada O.' },
      { id: 'leo', name: 'Leo C.' },
      { id: 'maya', name: 'Maya C.' },
    ],
    rosters: [['ada', 'leo', 'maya']],
    dates: [
      {
        id: 'bare',
        type: 'practice',
        title: 'Practice',
        start: `${inDays(2)}T18:00`,
        end: `${inDays(2)}T19:00`,
        allDay: false,
        cancelled: false,
        teamNote: 'Bring water',
        location: { name: 'Main gym', address: '12 School Road', area: '' },
        hasPlan: false,
        roster: 0,
      },
    ],
  });
  expect(schedule.dates.map(({ id, hasPlan, roster }) => [id, hasPlan, roster])).toEqual([
    ['bare', false, 0],
    ['draft', false, 0],
    ['ready', true, 0],
    ['off', false, null],
    ['game', false, null],
  ]);
  expect(JSON.stringify(schedule)).not.toMatch(PRIVATE_WORDS);

  expect((await family.call('getTeamPlan', { token, planId: 'ready' })).blocks).toHaveLength(3);
  for (const planId of ['draft', 'loose', 'bare']) {
    await expect(family.call('getTeamPlan', { token, planId })).rejects.toThrow(
      'This plan is no longer shared.',
    );
  }
});

test('one answer covers many dates or none, and waits for the plan', async () => {
  const { coach, token } = await linked(
    ['a', 'b', 'c'].map((id, index) => practice(id, inDays(index + 2))),
    practice('past', inDays(-3)),
    practice('off', inDays(5), { cancelled: true }),
    practice('game', inDays(6), { type: 'competition' }),
    plan({ seasonId: 'season', date: inDays(2), rosterGroupIds: ['juniors'] }, 'juniors'),
    plan({}, 'loose'),
  );
  const answer = (...planIds) =>
    family.call('setTeamAttendance', { token, planIds, athleteId: 'maya', state: 'out' });
  for (const closed of ['past', 'off', 'game', 'juniors', 'loose', 'missing']) {
    await expect(answer('a', closed)).rejects.toMatchObject({ reason: 'denied' });
  }
  expect(await coach.list('attendance')).toEqual([]);

  await answer('a', 'b', 'c');
  await coach.edit(plan({ seasonId: 'season', date: inDays(2) }, 'a'));
  await coach.edit(deleteRecord('plans', 'a'));
  expect(await coach.list('attendance')).toMatchObject(
    ['a', 'b', 'c'].map((planId) => ({ planId, athleteId: 'maya', state: 'out', seasonId: 'season' })),
  );
});

test('an answer for many dates is one commit, so a failure cannot save a part of it', async () => {
  const planIds = ['a', 'b', 'c'];
  const { coach, token } = await linked(planIds.map((id, index) => practice(id, inDays(index + 2))));
  await family.call('setTeamAttendance', { token, planIds, athleteId: 'maya', state: 'out' });

  const { docs } = await (await admin()).db.collection(`coaches/${coach.uid}/attendance`).get();
  expect(docs.map(({ updateTime }) => updateTime)).toEqual(Array(3).fill(docs[0].updateTime));
});

test('a long season lists its next 100 dates, counts the rest, and takes an answer for all that it lists', async () => {
  const { coach, token } = await linked(
    Array.from({ length: 103 }, (_, day) => practice(`p${day}`, inDays(day + 2))),
  );
  const { dates, laterCount } = await family.call('getTeamSchedule', { token });
  expect([dates.length, dates.at(-1).id, laterCount]).toEqual([100, 'p99', 3]);
  await family.call('setTeamAttendance', {
    token,
    planIds: dates.map(({ id }) => id),
    athleteId: 'leo',
    state: 'in',
  });
  expect(await coach.list('attendance')).toHaveLength(100);
});

test("a season has one link until it is regenerated or revoked, and the calendar's token opens no page", async () => {
  const { coach, token: first, calendarToken } = await linked(plan({ seasonId: 'season', status: 'ready' }));
  async function expectClosed(token) {
    const input = { token, planId: 'plan', planIds: ['plan'], athleteId: 'maya', state: 'in' };
    for (const name of ['getTeamSchedule', 'getTeamPlan', 'setTeamAttendance']) {
      await expect(family.call(name, input)).rejects.toThrow(ENDED);
    }
  }
  await expectClosed(calendarToken);
  expect(await coach.call('createTeamLink', { seasonId: 'season' })).toMatchObject({ token: first });

  const { token } = await coach.call('createTeamLink', { seasonId: 'season', replace: true });
  await expectClosed(first);
  expect((await family.call('getTeamSchedule', { token })).name).toBe('Spring');
  await coach.call('revokeTeamLink', { seasonId: 'season' });
  await expectClosed(token);
});

test('a link ends with its season, whether that runs out or is deleted', async () => {
  const { coach, token } = await linked();
  const later = { ...(await admin()), clock: () => Date.parse(inDays(62)) };
  await expect(familyHandlers.getTeamSchedule({ token }, later)).rejects.toThrow(ENDED);

  await coach.edit(deleteRecord('seasons', 'season'));
  await coach.edit(season());
  await expect(family.call('getTeamSchedule', { token })).rejects.toThrow(ENDED);
  await coach.edit(updateRecord('seasons', 'season', { endDate: inDays(-3) }));
  await expect(coach.call('createTeamLink', { seasonId: 'season' })).rejects.toThrow(
    'This season has ended.',
  );
});

test("an assistant can neither make nor revoke the season's link", async () => {
  const { coach, token } = await linked();
  const assistant = await newCoach();
  await coach.seed(season({ groupId: await newGroup(coach, assistant) }));
  await expect(assistant.call('createTeamLink', { seasonId: 'season' })).rejects.toMatchObject({
    reason: 'denied',
  });
  await assistant.call('revokeTeamLink', { seasonId: 'season' });
  expect((await family.call('getTeamSchedule', { token })).name).toBe('Spring');
});

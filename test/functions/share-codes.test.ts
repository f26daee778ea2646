import { expect, test, vi } from 'vitest';
import { randomCode } from '@/backend/codes';
import { familyHandlers } from '@/backend/sharing/family-handlers';
import { createShareCode } from '@/backend/sharing/share-codes';
import { admin, newCoach, newGroup, newVisitor } from '@/test/support/coaches';
import { plan, team } from '@/test/unit/share/team';
import { deleteRecord, updateRecord } from '@/utils/edits/changes';
import { newId } from '@/utils/ids';

const REVOKED = 'This plan is no longer shared.';
const DAY_MS = 86_400_000;

async function shared(fields) {
  const coach = await newCoach();
  await coach.seed(team(), plan(fields));
  const { code } = await coach.call('createShareCode', { planId: 'plan' });
  return { coach, code };
}

const open = (code) => newVisitor().call('getSharedPlan', { code });
const contextAt = async (now, more = {}) => ({
  ...(await admin()),
  clock: () => now,
  callerAddress: newId(),
  ...more,
});

test('a code has six plain symbols, and opens in any case, with spaces, or as a link', async () => {
  const { code } = await shared();
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  for (const typed of [
    code.toLowerCase(),
    ` ${code.slice(0, 3)}-${code.slice(3)} `,
    `https://x.test/s/${code}?a=1`,
  ]) {
    expect(await open(typed)).toMatchObject({ title: 'Tuesday practice' });
  }
});

test('a plan has one code until it is regenerated or revoked', async () => {
  const coach = await newCoach();
  await coach.seed(team(), plan());
  const context = await contextAt(Date.now(), { uid: coach.uid });
  const [first, second] = await Promise.all([1, 2].map(() => createShareCode({ planId: 'plan' }, context)));
  expect(second.code).toBe(first.code);

  const { code } = await coach.call('createShareCode', { planId: 'plan', replace: true });
  await expect(open(first.code)).rejects.toThrow(REVOKED);
  expect((await open(code)).id).toBe('plan');

  await coach.call('revokeShareCode', { code });
  await expect(open(code)).rejects.toThrow(REVOKED);
  await expect(newVisitor().call('setAttendance', { code, athleteId: 'maya', state: 'in' })).rejects.toThrow(
    REVOKED,
  );
});

test('only the owner makes or revokes a code', async () => {
  const [owner, assistant] = [await newCoach(), await newCoach()];
  await owner.seed(plan({ groupId: await newGroup(owner, assistant) }));
  const { code } = await owner.call('createShareCode', { planId: 'plan' });

  await expect(assistant.call('createShareCode', { planId: 'plan' })).rejects.toMatchObject({
    reason: 'denied',
  });
  await expect(newVisitor().call('createShareCode', { planId: 'plan' })).rejects.toMatchObject({
    reason: 'signedOut',
  });
  for (const tried of [code, randomCode(6)]) {
    await expect(assistant.call('revokeShareCode', { code: tried })).rejects.toThrow("Only a plan's owner");
  }
  expect((await open(code)).id).toBe('plan');
});

test('deleting a plan revokes its code, and undoing the delete leaves it revoked', async () => {
  const { coach, code } = await shared();
  await coach.edit(deleteRecord('plans', 'plan'));
  await expect(open(code)).rejects.toThrow(REVOKED);
  await coach.edit(plan());
  expect(await coach.read('plans', 'plan')).toMatchObject({ deleted: false });
  await expect(open(code)).rejects.toThrow(REVOKED);
});

test('four collisions are drawn past, a revoked code among them; a fifth gives up and changes nothing', async () => {
  const { coach, code: taken } = await shared();
  const context = await contextAt(Date.now(), { uid: coach.uid });
  const request = { planId: 'plan', replace: true };
  const { code: current } = await createShareCode(request, context);

  const alwaysTaken = vi.fn(() => taken);
  await expect(createShareCode(request, context, alwaysTaken)).rejects.toThrow(
    "Couldn't make a code. Try again.",
  );
  expect(alwaysTaken).toHaveBeenCalledTimes(5);
  expect((await open(current)).id).toBe('plan');

  const free = randomCode(6);
  const draws = [taken, current, taken, current, free];
  expect(await createShareCode(request, context, () => draws.shift())).toMatchObject({ code: free });
});

test('a code follows a postponed practice, then ends for good', async () => {
  const { coach, code } = await shared();
  const openAfter = async (days) =>
    familyHandlers.getSharedPlan({ code }, await contextAt(Date.now() + days * DAY_MS));
  await coach.edit(
    updateRecord('plans', 'plan', { date: new Date(Date.now() + 20 * DAY_MS).toISOString().slice(0, 10) }),
  );
  expect((await openAfter(34)).id).toBe('plan');
  await expect(openAfter(36)).rejects.toThrow(REVOKED);
  await expect(open(code)).rejects.toThrow(REVOKED);
});

test('20 wrong codes shut one caller out for the hour; right and malformed ones never count', async () => {
  const { code } = await shared();
  const now = Date.now();
  const context = await contextAt(now);
  const tryCode = (typed, caller = context) =>
    familyHandlers.getSharedPlan({ code: typed }, caller).then(
      () => 'opened',
      ({ details }) => details.reason,
    );
  const tryMany = (times, draw) => Promise.all(Array.from({ length: times }, () => tryCode(draw())));

  expect(new Set(await tryMany(25, () => code))).toEqual(new Set(['opened']));
  expect(new Set(await tryMany(25, () => 'O0I1'))).toEqual(new Set(['invalid']));
  const guesses = await tryMany(25, () => randomCode(6));
  expect(guesses.sort()).toEqual([...Array(5).fill('limit'), ...Array(20).fill('notFound')]);

  expect(await tryCode(code)).toBe('limit');
  await expect(
    familyHandlers.setAttendance({ code, athleteId: 'maya', state: 'in' }, context),
  ).rejects.toThrow("That's 20 wrong codes.");
  expect(await tryCode(code, await contextAt(now))).toBe('opened');
  expect(await tryCode(code, { ...context, clock: () => now + 3_600_000 })).toBe('opened');
});

test('a right code is refused when 20 wrong ones from its caller are still in flight', async () => {
  const { code } = await shared();
  const context = await contextAt(Date.now());
  const codes = [...Array.from({ length: 20 }, () => randomCode(6)), code];

  const results = await Promise.allSettled(
    codes.map((typed) => familyHandlers.getSharedPlan({ code: typed }, context)),
  );
  expect(results.at(-1)).toMatchObject({ reason: { details: { reason: 'limit' } } });
});

test('the latest answer wins, and only a linked athlete can give one', async () => {
  const { coach, code } = await shared();
  const answer = (athleteId, state) => newVisitor().call('setAttendance', { code, athleteId, state });
  await answer('maya', 'in');
  await answer('maya', 'out');
  await expect(answer('outsider', 'in')).rejects.toThrow("That athlete isn't on the list for this practice.");
  await expect(answer('maya', 'maybe')).rejects.toThrow('State must be in or out.');

  await coach.edit(updateRecord('plans', 'plan', { cancelled: true }));
  await expect(answer('maya', 'in')).rejects.toThrow('That practice has been canceled.');
  await coach.edit(updateRecord('plans', 'plan', { cancelled: false, rosterGroupIds: [] }));
  await expect(answer('maya', 'in')).rejects.toThrow('Attendance not enabled');
  expect(await coach.list('attendance')).toMatchObject([{ planId: 'plan', athleteId: 'maya', state: 'out' }]);
});

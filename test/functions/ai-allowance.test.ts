import { expect, it } from 'vitest';
import { aiHandlers } from '@/backend/ai/handlers';
import { contextFor, requestsUsed } from '@/test/functions/ai-context';
import { admin, newCoach, newVisitor } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { briefOf } from '@/test/unit/ai/fixtures';
import { allowanceDay } from '@/utils/ai/allowance-day';

const LIMIT = { reason: 'limit', message: 'Daily AI limit reached' };

async function setUp() {
  const coach = await newCoach();
  await coach.seed(make('plans', 'p', { blocks: blocksOf({}) }), make('drills', 'd'));
  const calls = [
    ['generateContent', briefOf({ scope: 'drill', sport: 'Tennis' })],
    ['analyzePlan', { ownerId: coach.uid, planId: 'p' }],
    ['drillFeedback', { ownerId: coach.uid, drillId: 'd' }],
  ];
  const ask = (context, index = 2) => aiHandlers[calls[index % 3][0]](calls[index % 3][1], context);
  return { coach, calls, ask };
}

const refusalsOf = async (requests) =>
  (await Promise.allSettled(requests)).flatMap(({ reason }) => (reason ? [reason.details ?? reason] : []));

it('refuses the 31st request to any of the three functions', async () => {
  const { coach, calls } = await setUp();
  await (await admin()).db.doc(`coaches/${coach.uid}/aiUsage/${allowanceDay(Date.now())}`).set({ count: 27 });
  for (const call of calls) await coach.call(...call);
  for (const call of calls) await expect(coach.call(...call)).rejects.toMatchObject(LIMIT);
  expect(await requestsUsed(coach)).toBe(30);
});

it('passes exactly 30 of 40 racing requests, and starts afresh at midnight UTC', async () => {
  const { coach, ask } = await setUp();
  const context = await contextFor(coach);
  expect(await refusalsOf(Array.from({ length: 40 }, (_, index) => ask(context, index)))).toEqual(
    Array(10).fill(LIMIT),
  );
  expect([context.prompts.length, await requestsUsed(coach)]).toEqual([30, 30]);
  expect(await refusalsOf([ask({ ...context, clock: () => context.clock() + 60_000 })])).toEqual([]);
});

it('caps all coaches together, at no cost to those who are refused', async () => {
  const teams = [await setUp(), await setUp()];
  const context = await contextFor(teams[0].coach, { cap: 5 });
  const requests = teams.flatMap(({ coach, ask }) =>
    [1, 2, 3, 4].map(() => ask({ ...context, uid: coach.uid })),
  );
  expect(await refusalsOf(requests)).toEqual([LIMIT, LIMIT, LIMIT]);
  expect(context.prompts).toHaveLength(5);
  expect((await requestsUsed(teams[0].coach)) + (await requestsUsed(teams[1].coach))).toBe(5);
});

it('names a bad field, turns away visitors and blanks, and counts none of them', async () => {
  const coach = await newCoach();
  await coach.seed(make('plans', 'p'), make('drills', 'd', { name: '', steps: {} }));
  await expect(coach.call('generateContent', briefOf({ minutes: 181 }))).rejects.toThrow(
    'Minutes must be a whole number from 10 to 180.',
  );
  await expect(coach.call('generateContent', briefOf({ ageGroup: 'U40' }))).rejects.toThrow(
    'Age group must be',
  );
  await expect(newVisitor().call('generateContent', briefOf())).rejects.toMatchObject({
    reason: 'signedOut',
  });
  await expect(coach.call('analyzePlan', { ownerId: coach.uid, planId: 'p' })).rejects.toThrow('Add a block');
  await expect(coach.call('drillFeedback', { ownerId: coach.uid, drillId: 'd' })).rejects.toThrow(
    'Describe or draw',
  );
  expect(await requestsUsed(coach)).toBe(0);
});

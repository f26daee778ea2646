import { expect, test } from 'vitest';
import { functionsAddress, TEST_STACK } from '@/dev/servers/stacks';
import { admin, newCoach, newVisitor } from '@/test/support/coaches';
import { inDays, plan, PRIVATE_WORDS, team } from '@/test/unit/share/team';

async function open(coach) {
  const { code } = await coach.call('createShareCode', { planId: 'plan' });
  return { code, shown: await newVisitor().call('getSharedPlan', { code }) };
}

const keysOf = (items) => [...new Set(items.flatMap(Object.keys))].sort();

test('getSharedPlan returns exactly the public keys', async () => {
  const coach = await newCoach();
  await coach.seed(team(), plan());
  const { db } = await admin();
  // The rules can't look inside a step, so an altered app could store anything there.
  const stray = { id: 'c1', type: 'cone', x: 0, y: 0, rotation: 0, label: '', phone: 'SECRET' };
  await db
    .doc(`coaches/${coach.uid}/drills/give`)
    .update({ 'steps.step2.objects': [stray], 'steps.step2.memo': 'SECRET' });
  const { code, shown } = await open(coach);

  expect(shown).toEqual({
    id: 'plan',
    title: 'Tuesday practice',
    sport: 'Basketball',
    start: `${inDays(1)}T18:00`,
    end: `${inDays(1)}T19:00`,
    allDay: false,
    cancelled: false,
    teamNote: 'Bring a dark shirt',
    location: { name: 'Main gym', address: '12 School Road', area: 'Court 2' },
    blocks: [
      { title: 'Warmup', kind: 'warmup', minutes: 15, notes: 'Two easy laps', drill: null, stations: [] },
      { title: 'Give and go', kind: 'drill', minutes: 20, notes: '', drill: 0, stations: [] },
      {
        title: 'Stations',
        kind: 'drill',
        minutes: 25,
        notes: '',
        drill: null,
        stations: [
          { title: 'Layups', area: 'Left basket', drill: 0 },
          { title: 'Footwork', area: '', drill: null },
        ],
      },
    ],
    drills: [
      {
        name: 'Give and go',
        description: 'Pass, then cut to the basket.',
        coachingPoints: ['Show your hands'],
        equipment: ['1 ball'],
        court: { surface: 'basketball', view: 'half' },
        steps: expect.any(Array),
      },
    ],
    athletes: [
      { id: 'ada', name: 'Ada O.' },
      { id: 'leo', name: 'Leo C.' },
      { id: 'maya', name: 'Maya C.' },
    ],
  });
  const { steps } = shown.drills[0];
  expect(keysOf(steps)).toEqual(['caption', 'lines', 'objects']);
  expect(keysOf(steps.flatMap(({ objects }) => objects))).toEqual([
    'id',
    'label',
    'rotation',
    'type',
    'x',
    'y',
  ]);
  expect(keysOf(steps.flatMap(({ lines }) => lines))).toEqual(['fromId', 'id', 'kind', 'points', 'toId']);
  expect(JSON.stringify(shown)).not.toMatch(PRIVATE_WORDS);

  await newVisitor().call('setAttendance', { code, athleteId: 'maya', state: 'out' });
  expect(await newVisitor().call('getSharedPlan', { code })).toEqual(shown);
});

test("another coach's drill, location and roster ids expose nothing", async () => {
  const [neighbor, coach] = [await newCoach(), await newCoach()];
  await neighbor.seed(team());
  await coach.seed(plan());
  const { code, shown } = await open(coach);

  expect(shown).toMatchObject({ location: { name: '', address: '' }, drills: [], athletes: null });
  expect(shown.blocks.map(({ drill }) => drill)).toEqual([null, null, null]);
  await coach.seed(team().filter(({ kind }) => kind === 'rosterGroups'));
  expect((await open(coach)).shown.athletes).toEqual([]);
  await expect(
    newVisitor().call('setAttendance', { code, athleteId: 'maya', state: 'in' }),
  ).rejects.toMatchObject({ reason: 'denied' });
  expect([await neighbor.list('attendance'), await coach.list('attendance')]).toEqual([[], []]);
});

test("the web viewer's endpoint gives the same plan, compressed, and runs only the families' calls", async () => {
  const coach = await newCoach();
  await coach.seed(team(), plan());
  const { code, shown } = await open(coach);
  const post = (name, body) =>
    fetch(`${functionsAddress(TEST_STACK)}/viewer/${name}`, {
      method: 'POST',
      body,
      headers: { 'x-forwarded-for': coach.uid },
    });

  const response = await post('getSharedPlan', JSON.stringify({ code }));
  expect(await response.json()).toEqual({ result: shown });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    'access-control-allow-origin': '*',
  });

  const refusal = async (name, body) => (await (await post(name, body)).json()).error.details;
  expect(await refusal('revokeShareCode', JSON.stringify({ code }))).toMatchObject({ reason: 'notFound' });
  expect(await refusal('getSharedPlan', 'hello')).toMatchObject({ reason: 'invalid' });
  expect(await refusal('getSharedPlan', '{"code":7}')).toEqual({
    reason: 'invalid',
    message: 'Code must be text.',
  });
});

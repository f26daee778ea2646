import { beforeAll, expect, it } from 'vitest';
import { aiHandlers } from '@/backend/ai/handlers';
import { contextFor, requestsUsed } from '@/test/functions/ai-context';
import { newCoach, newGroup } from '@/test/support/coaches';
import { blocksOf, make, tablesOf } from '@/test/support/records';
import { briefOf } from '@/test/unit/ai/fixtures';
import { acceptPlan } from '@/utils/ai/accept-draft';
import { isOutOfDate } from '@/utils/analysis/analysis';

const DATE = '2027-03-11';
const STEP = { id: 's', order: 'a0', caption: 'Maya starts', lines: [] };
const MARKER = { id: 'a', type: 'playerA', x: 0.5, y: 0.6, rotation: 0, label: 'Chen' };
let owner, member, groupId;

beforeAll(async () => {
  [owner, member] = await Promise.all([newCoach(), newCoach()]);
  groupId = await newGroup(owner, member);
  await member.seed(
    make('drills', 'mine', { name: 'Closeouts for Priya' }),
    make('athletes', 'p', { name: 'Priya Nair' }),
  );
  await owner.seed(
    make('athletes', 'maya', { name: 'Maya Chen' }),
    make('seasons', 'season', { groupId }),
    make('seasons', 'private'),
    make('objectives', 'hidden', { seasonId: 'private', title: 'Secret objective' }),
    make('phases', 'now', {
      name: 'Playoffs',
      startDate: '2027-03-01',
      endDate: '2027-03-31',
      focus: 'Defense',
    }),
    make('objectives', 'open', { title: 'Get maya open' }),
    make('objectives', 'done', { status: 'achieved' }),
    make('focusAreas', 'today', { date: DATE }),
    make('ratings', 'r1', { name: 'Passing', date: '2027-02-01', rating: 1 }),
    make('ratings', 'r2', { name: 'Passing', date: '2027-03-09', rating: 4 }),
    make('ratings', 'r3', { name: 'Rebounding', date: '2027-03-09', rating: 2 }),
    make('events', 'game'),
    make('drills', 'secret', { name: 'Secret play', tags: ['passing'] }),
    make('drills', 'shared', {
      groupId,
      name: "Maya's weave",
      description: 'CHEN leads.',
      coachingPoints: ['Copy Maya.'],
      steps: { s: { ...STEP, objects: [MARKER] } },
    }),
    make('plans', 'last', {
      groupId,
      seasonId: 'season',
      date: DATE,
      title: 'For Maya Chen',
      wrapUpNote: 'Secret note',
      blocks: blocksOf({
        drillId: 'shared',
        intensity: 3,
        minutes: 60,
        title: 'Maya leads',
        notes: 'Rest maya',
      }),
    }),
  );
});

const generate = (context, values) =>
  aiHandlers.generateContent(
    {
      ...briefOf({ tags: ['passing'] }),
      ownerId: owner.uid,
      groupId,
      seasonId: 'season',
      date: DATE,
      ...values,
    },
    context,
  );
const analyze = (context) => aiHandlers.analyzePlan({ ownerId: owner.uid, planId: 'last' }, context);
const review = (context, drillId = 'shared') =>
  aiHandlers.drillFeedback({ ownerId: owner.uid, drillId }, context);
const ownNames = ({ data }) =>
  data.library
    .filter(({ isCoachsOwn }) => isCoachsOwn)
    .map(({ name }) => name)
    .sort();

it('tells the model where the season stands and what the library holds', async () => {
  const context = await contextFor(owner);
  await generate(context);
  expect(context.prompts[0].data).toMatchObject({
    request: briefOf({ tags: ['passing'] }),
    ageAdvice: [expect.stringContaining('60–90 minutes')],
    recentDrills: ["[player]'s weave"],
    season: {
      phase: { name: 'Playoffs', focus: 'Defense' },
      focusOfTheDay: ['Passing'],
      openObjectives: [{ title: 'Get [player] open' }],
      lowestRatedSkills: [
        { name: 'Rebounding', rating: 2 },
        { name: 'Passing', rating: 4 },
      ],
      daysToCompetition: 1,
    },
  });
  expect(ownNames(context.prompts[0])).toEqual(['Secret play', "[player]'s weave"]);
  expect(context.prompts[0].data.library.length).toBeGreaterThan(20);
});

it("sends no athlete's name and nothing private to any of the three", async () => {
  const context = await contextFor(member);
  await Promise.all([
    generate(context, { tags: ['passing', 'help maya'] }),
    analyze(context),
    review(context),
  ]);
  expect(context.prompts).toHaveLength(3);
  for (const { instructions, data } of context.prompts) {
    expect(instructions + JSON.stringify(data)).not.toMatch(
      /maya|\bchen|priya|secret (play|note|objective)/i,
    );
  }
  expect(context.prompts.find(({ task }) => task === 'feedback').data.diagram).toMatch(
    /"\[player\]" is near \w+/,
  );
});

it("withholds the head coach's athletes from an assistant's own drill", async () => {
  const assistant = await newCoach();
  await newGroup(owner, assistant);
  await assistant.seed(make('drills', 'own', { description: 'Maya Chen starts.' }));
  const context = await contextFor(assistant);

  await aiHandlers.drillFeedback({ ownerId: assistant.uid, drillId: 'own' }, context);
  expect(context.prompts[0].data.description).toBe('[player] [player] starts.');
});

it("plans for an assistant from the group's drills and their own, and the owner gets the plan", async () => {
  const context = await contextFor(member);
  const draft = await generate(context, { seasonId: 'private' });
  expect(context.prompts[0].data.season).toBeNull();
  expect(ownNames(context.prompts[0])).toEqual(['Closeouts for [player]', "[player]'s weave"]);

  const seed = { id: 'next', ownerId: owner.uid, fields: { groupId } };
  const changes = acceptPlan(draft, briefOf(), seed, { uid: member.uid, tables: tablesOf() });
  expect(await member.edit(changes, owner.uid)).not.toHaveProperty('refusal');
  expect(Object.keys((await owner.read('plans', 'next')).blocks)).toHaveLength(draft.blocks.length);
});

it("joins the model's findings to the rules', and leaves storing them to the app", async () => {
  const findings = [1, 9].map((blockNumber) => ({
    severity: 'info',
    blockNumber,
    message: `About ${blockNumber}.`,
  }));
  const analysis = await analyze(
    await contextFor(owner, { model: { complete: async () => ({ flow: 41, engagement: 52, findings }) } }),
  );
  expect(analysis).toMatchObject({
    flow: 41,
    engagement: 52,
    workload: 100,
    source: 'ai',
    fallbackReason: null,
  });
  expect(analysis.findings).toMatchObject([
    { message: expect.stringContaining('no warmup') },
    { message: expect.stringContaining('day before a competition'), blockId: 'b1' },
    { message: expect.stringContaining('no cooldown') },
    { message: 'About 1.', blockId: 'b1' },
    { message: 'About 9.', blockId: null },
  ]);
  const stored = await owner.read('plans', 'last');
  expect([stored.analysis, isOutOfDate({ ...stored, analysis })]).toEqual([null, false]);
});

it("refuses a stranger, and a member who asks about the owner's private drill", async () => {
  const stranger = await newCoach();
  const [context, members] = await Promise.all([contextFor(stranger), contextFor(member)]);
  const ownGroup = await newGroup(stranger);
  const outcomes = await Promise.allSettled([
    generate(context),
    generate(context, { groupId: ownGroup }),
    analyze(context),
    review(context),
    generate(members, { groupId: null }),
    review(members, 'secret'),
  ]);
  expect(outcomes.map(({ reason }) => reason?.details.reason)).toEqual(Array(6).fill('denied'));
  expect([context.prompts, members.prompts, await requestsUsed(stranger)]).toEqual([[], [], 0]);
});

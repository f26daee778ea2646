import { describe, expect, it } from 'vitest';
import { STARTER_DRILLS } from '@/content/drills';
import { ownDrill } from '@/test/unit/ai/fixtures';
import { COOLDOWN, HARD, planOf, WARMUP } from '@/test/unit/analysis/plans';
import { analysisSchema } from '@/types/plan';
import { heuristicAnalysis, isOutOfDate } from '@/utils/analysis/analysis';
import { bannedContact } from '@/utils/analysis/contact';
import { ruleFindings } from '@/utils/analysis/rule-findings';
import { workloadOf } from '@/utils/analysis/workload';

const messagesFor = (middle, fields) =>
  ruleFindings(planOf([WARMUP, ...middle, COOLDOWN], fields)).map(({ message }) => message);

it.each([
  [[], 0],
  [[[10, 1]], 0],
  [[[10, 2]], 50],
  [[[10, 3]], 100],
  [
    [
      [10, 1],
      [30, 3],
    ],
    75,
  ],
  [
    [
      [20, 1],
      [10, 2],
    ],
    17,
  ],
])('gives minutes and intensities %j a workload of %i', (blocks, workload) => {
  expect(workloadOf(blocks.map(([minutes, intensity]) => ({ minutes, intensity })))).toBe(workload);
});

describe('the rules', () => {
  it('find nothing in a sound plan', () => {
    expect(messagesFor([HARD, HARD, {}, HARD])).toEqual([]);
  });

  it('find a missing warmup and cooldown, and each hard run once', () => {
    expect(ruleFindings(planOf([HARD, HARD, HARD, HARD, {}, HARD, HARD, HARD]))).toMatchObject([
      { cure: 'addWarmup' },
      { cure: 'breakUpRun', blockId: 'b1', message: expect.stringMatching(/^4 high-intensity/) },
      { cure: 'breakUpRun', blockId: 'b6' },
      { cure: 'addCooldown' },
    ]);
  });

  it('find a plan more than 10% off its target', () => {
    expect(messagesFor([{ minutes: 51 }], { targetMinutes: 60 })).toEqual([]);
    expect(messagesFor([{ minutes: 52 }], { targetMinutes: 60 })).toEqual([
      'The blocks run 7 minutes over the 60-minute target.',
    ]);
  });

  it.each([
    ['Basketball', 'U10', 75, 'The guideline, from the NBA and USA Basketball, is 45–75 minutes.'],
    ['Soccer', 'U6', 45, 'The guideline, from US Youth Soccer, is 45 minutes.'],
    ['hockey', 'U14', 80, 'The guideline, from USA Hockey, is 80 minutes.'],
    ['Volleyball', 'U8', 60, 'The nearest guideline, from the NBA and USA Basketball, is 30–60 minutes.'],
  ])('find %s at %s too long past %i minutes', (sport, ageGroup, most, advice) => {
    expect(messagesFor([{ minutes: most - 15 }], { sport, ageGroup })).toEqual([]);
    expect(messagesFor([{ minutes: most - 14 }], { sport, ageGroup })).toEqual([
      `${most + 1} minutes is long for ${ageGroup}. ${advice}`,
    ]);
    expect(messagesFor([{ minutes: 120 }], { sport, ageGroup: 'Adult' })).toEqual([]);
  });

  it("find a drill that doesn't suit the age or the headcount, by station", () => {
    const drills = [ownDrill('d', { ages: { min: 15, max: 20 }, players: { min: 4, max: 8 } })];
    expect(messagesFor([{ drillId: 'd' }], { drills, playerCount: 16 })).toEqual([
      'Drill d is meant for ages 15 and up, and this team is U14.',
      'Drill d is meant for 4–8 players, and you have 16.',
    ]);
    const stations = ['d', null].map((drillId) => ({ id: 's', title: '', coach: '', area: '', drillId }));
    expect(messagesFor([{ stations }], { drills, playerCount: 16, ageGroup: 'U15' })).toEqual([]);
  });

  it.each([
    ['Soccer', 'U11', { title: 'Crosses and headers' }, /no heading/],
    ['Soccer', 'U12', { title: 'Heading', minutes: 30 }, /^$/],
    ['Soccer', 'U13', { title: 'Heading', minutes: 31 }, /at most 30 a week/],
    ['Soccer', 'U9', { notes: 'No heading today' }, /^$/],
    ['Basketball', 'U9', { notes: 'Heading to the far basket' }, /^$/],
    ['Ice hockey', 'U12', { notes: 'Finish with a body check' }, /no body checking/],
    ['Ice hockey', 'U12', { title: 'Checking lanes' }, /no body checking/],
    ['Ice hockey', 'U12', { title: 'Stick checking and forechecking', notes: 'No body checks' }, /^$/],
    ['Ice hockey', 'U13', { title: 'Body checking' }, /^$/],
  ])('judge %s at %s with %j', (sport, ageGroup, block, expected) => {
    expect(messagesFor([block], { sport, ageGroup }).join()).toMatch(expected);
  });

  it('ban no starter drill at its own youngest age', () => {
    expect(
      STARTER_DRILLS.filter((drill) =>
        bannedContact({ sport: drill.sport, ageGroup: `U${drill.ages.min}` }, [drill]),
      ),
    ).toEqual([]);
  });

  it('find a hard practice only on the day before a competition', () => {
    const hard = [{ ...HARD, minutes: 30 }];
    expect(messagesFor(hard, { daysToCompetition: 1 })).toEqual([
      expect.stringContaining('day before a competition'),
    ]);
    expect(messagesFor(hard, { daysToCompetition: 2 })).toEqual([]);
    expect(messagesFor([{ minutes: 30 }], { daysToCompetition: 1 })).toEqual([]);
  });
});

describe('the heuristic', () => {
  it('gives no flow or engagement, and stays storable for the worst plan', () => {
    const drills = [1, 2, 3].map((id) =>
      ownDrill(`d${id}`, { ages: { min: 18, max: 20 }, players: { min: 1, max: 1 } }),
    );
    const stations = drills.map(({ id }) => ({ id, title: '', coach: '', area: '', drillId: id }));
    const analysis = heuristicAnalysis(
      planOf(Array(60).fill({ ...HARD, stations }), { drills, playerCount: 30 }),
      'offline',
      5,
    );
    expect(analysisSchema.parse(analysis)).toStrictEqual(analysis);
    expect(analysis).toMatchObject({
      flow: null,
      engagement: null,
      workload: 100,
      fallbackReason: 'offline',
    });
  });

  it('goes out of date when a block changes, but not when it is only run', () => {
    const context = planOf([WARMUP]);
    const plan = { ...context.plan, analysis: heuristicAnalysis(context, 'failed', 0) };
    const changed = (values) => ({ ...plan, blocks: { b1: { ...plan.blocks.b1, ...values } } });
    expect([plan, changed({ actualMinutes: 12 }), changed({ minutes: 12 })].map(isOutOfDate)).toEqual([
      false,
      false,
      true,
    ]);
  });
});

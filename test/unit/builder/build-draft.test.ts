import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AGE_GROUPS, ANY_SPORT, SPORTS } from '@/constants/sports';
import { STARTER_DRILLS } from '@/content/drills';
import { briefOf, ownDrill, QUIET_SEASON, seeded } from '@/test/unit/ai/fixtures';
import { BLOCK_KINDS } from '@/types/fields';
import { buildDraft } from '@/utils/builder/build-draft';
import { libraryAt } from '@/utils/builder/library';
import { ageOf } from '@/utils/sport';

const MAIN_SPORTS = SPORTS.slice(0, 4);
const STARTERS = { library: STARTER_DRILLS, recentDrillIds: [], season: null };

const build = (values, material = {}, seed = 1) =>
  buildDraft(briefOf(values), { ...STARTERS, ...material }, seeded(seed));
const drillIds = ({ draft }) => draft.blocks.map(({ drill }) => drill.id);
const mainPart = ({ draft }) => draft.blocks.filter(({ drill }) => ['drill', 'game'].includes(drill.kind));
const within = (range, value) => range === null || (range.min <= value && value <= range.max);

function faultsOf({ blocks }, { sport, ageGroup, minutes, playerCount }) {
  const drills = blocks.map(({ drill }) => drill);
  const checks = {
    total: blocks.reduce((sum, block) => sum + block.minutes, 0) === minutes,
    warmupFirst: drills[0].kind === 'warmup',
    noRepeat: new Set(drills.map(({ id }) => id)).size === drills.length,
    sport: drills.every((drill) => [sport, ANY_SPORT].includes(drill.sport)),
    age: drills.every(({ ages }) => within(ages, ageOf(ageGroup))),
    headcount: drills.every(({ players }) => within(players, playerCount)),
    noHardRun: !drills
      .map(({ intensity }) => intensity)
      .join('')
      .includes('333'),
    lengths: blocks.every(
      (block) => block.minutes >= 1 && block.minutes <= Math.min(120, block.drill.minutes * 2),
    ),
  };
  return Object.keys(checks).filter((name) => !checks[name]);
}

describe('the whole matrix', () => {
  it.each([...SPORTS.map(({ name }) => name), 'Kabaddi'])('holds for %s', (sport) => {
    const isMain = MAIN_SPORTS.some(({ name }) => name === sport);
    const random = seeded(7);
    const briefs = AGE_GROUPS.flatMap((ageGroup) =>
      [10, 30, 60, 90, 180].flatMap((minutes) =>
        [4, 12, 30].map((playerCount) => briefOf({ sport, ageGroup, minutes, playerCount })),
      ),
    );
    const failures = briefs.flatMap((brief) => {
      const { draft, lack } = buildDraft(brief, STARTERS, random);
      const mayLack =
        (!isMain || brief.minutes > 90) && /^Your library has .+ (for|of) .+ players\./.test(lack);
      const faults = draft ? faultsOf(draft, brief) : [lack].filter(() => !mayLack);
      return faults.map((fault) => `${brief.ageGroup}, ${brief.minutes} min, ${brief.playerCount}: ${fault}`);
    });
    expect(failures).toEqual([]);
  });

  it("holds for any library of a coach's own", () => {
    const drill = fc.record({
      kind: fc.constantFrom(...BLOCK_KINDS),
      minutes: fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 120 })),
      intensity: fc.constantFrom(1, 2, 3, 3, 3),
    });
    const property = fc.property(
      fc.array(drill, { maxLength: 60, size: 'max' }),
      fc.integer({ min: 10, max: 180 }),
      (drills, minutes) => {
        const library = drills.map((fields, index) => ownDrill(`d${index}`, fields));
        const { draft, lack } = build({ minutes }, { library });
        if (draft) expect(faultsOf(draft, briefOf({ minutes }))).toEqual([]);
        else expect(lack).toMatch(/^Your library has/);
      },
    );
    fc.assert(property, { seed: 11, numRuns: 500 });
  });
});

describe.each(MAIN_SPORTS)('an hour of $name', ({ name: sport, focusTags }) => {
  const hours = [1, 2, 3, 4, 5, 6, 7, 8].map((seed) => build({ sport }, {}, seed));

  it('goes from skills to a game and a cooldown, each near its usual length', () => {
    for (const { draft } of hours) {
      expect(draft.blocks.map(({ drill }) => drill.kind).join(' ')).toMatch(
        /^(warmup )+drill .*game cooldown$/,
      );
      for (const { minutes, drill } of draft.blocks)
        expect(Math.abs(minutes / drill.minutes - 1)).toBeLessThanOrEqual(0.5);
    }
  });

  it('differs each time', () => {
    expect(new Set(hours.map((hour) => drillIds(hour).join())).size).toBe(hours.length);
  });

  it('covers any two focus tags in its main part', () => {
    for (const [index, tag] of focusTags.entries()) {
      const tags = [tag, focusTags.at(index - 1)];
      const covered = mainPart(build({ sport, tags, ageGroup: 'U16' })).flatMap(({ drill }) => drill.tags);
      expect(covered).toEqual(expect.arrayContaining(tags));
    }
  });
});

describe('what the team needs', () => {
  it('works on the lowest-rated skill, and says so', () => {
    const season = { ...QUIET_SEASON, lowestRatedSkills: [{ name: 'Rebounds', rating: 2 }] };
    const block = mainPart(build({}, { season })).find(({ reason }) => reason.includes('rated 2 of 5'));
    expect(block.drill.tags).toContain('rebounding');
  });

  it('leaves out hard blocks the day before a competition', () => {
    const season = { ...QUIET_SEASON, daysToCompetition: 1 };
    const blocks = [1, 2, 3, 4].flatMap(
      (seed) => build({ tags: ['shooting'] }, { season }, seed).draft.blocks,
    );
    expect(blocks.filter(({ drill }) => drill.intensity === 3)).toEqual([]);
  });

  it.each(['recentDrillIds', 'turnedDown'])('moves away from %s', (list) => {
    const first = drillIds(build({}));
    expect(
      drillIds(build({}, { [list]: first })).filter((id) => !first.includes(id)).length,
    ).toBeGreaterThanOrEqual(2);
  });

  it("keeps a coach's heading drill from a young team", () => {
    const library = [
      ownDrill('heads', { sport: 'Soccer', name: 'Diving headers', tags: ['heading'] }),
      ...STARTER_DRILLS,
    ];
    const at = (ageGroup) => drillIds(build({ sport: 'Soccer', ageGroup, tags: ['heading'] }, { library }));
    expect(at('U14')).toContain('heads');
    expect(at('U11')).not.toContain('heads');
  });
});

describe('a single block', () => {
  it('is of the asked kind and capped at 120 minutes', () => {
    expect(build({ scope: 'warmup', minutes: 180 }).draft.blocks).toMatchObject([
      { minutes: 120, drill: { kind: 'warmup' } },
    ]);
  });

  it('is another one when built again', () => {
    const turnedDown = drillIds(build({ scope: 'drill', tags: ['rebounding'] }));
    expect(drillIds(build({ scope: 'drill', tags: ['rebounding'] }, { turnedDown }))).not.toEqual(turnedDown);
  });
});

describe('the library', () => {
  it('says what it lacks', () => {
    const warmup = ownDrill('w', { kind: 'warmup' });
    expect(build({}, { library: [ownDrill('d')] }).lack).toContain(
      'no warmup for U14 Basketball with 12 players',
    );
    expect(build({}, { library: [warmup] }).lack).toContain('no drill or game');
    expect(build({}, { library: [warmup, ownDrill('d')] }).lack).toContain('for about 20 minutes');
  });

  it("holds a copy in place of its starter, and no unnamed drill or other group's", () => {
    const [first, second] = STARTER_DRILLS;
    const drills = [
      ownDrill('copy', { starterId: first.id }),
      ownDrill('blank', { name: ' ' }),
      { ...ownDrill('elsewhere', { groupId: 'other' }), ownerId: 'head' },
      { ...ownDrill('shared', { groupId: 'staff' }), ownerId: 'head' },
    ];
    const library = libraryAt({ ownerId: 'head', groupId: 'staff' }, 'coach', drills, [first, second]);
    expect(library.map(({ id }) => id)).toEqual(['shared', 'copy', second.id]);
  });
});

it("a day's focus that names two skills is the whole title", () => {
  const season = {
    ...QUIET_SEASON,
    focusOfTheDay: ['Transition and finishing'],
    lowestRatedSkills: [{ name: 'Defense', rating: 2 }],
  };
  const { draft } = build({ sport: 'Basketball', tags: [] }, { season });
  expect(draft.title).toBe('Transition and finishing');
});

import { STARTER_DRILLS } from '@/content/drills';
import type { RecordChange } from '@/types/edit';
import type { FieldsOf, Season } from '@/types/records';
import { acceptPlan } from '@/utils/ai/accept-draft';
import { buildDraft } from '@/utils/builder/build-draft';
import { createRecord } from '@/utils/edits/changes';
import { capitalize } from '@/utils/format';
import { seasonDefaults } from '@/utils/plan/plan-changes';
import { addUsualPhases } from '@/utils/season/phases';
import { rateSkill, suggestedSkills } from '@/utils/season/skills';
import { focusTagsOf } from '@/utils/sport';
import { asUtcDate, daysBetween, joinDateTime, plusDays, plusMinutes } from '@/utils/wall-clock';

const OPPONENTS = [
  'Riverside Hawks',
  'Northgate Storm',
  'Lakeview Comets',
  'Oak Hill Owls',
  'Harbor City Waves',
];
const PRACTICE_WEEKDAYS = [2, 4];
const GAME_WEEKDAY = 6;
const PRACTICE = { startTime: '18:00', minutes: 75 };

export interface SampleTeam {
  readonly season: Season;
  readonly locationId: string;
  readonly today: string;
  /** Practices up to this date have a plan. */
  readonly plannedUntil: string;
  random(): number;
}

export const pick = <Item>(items: readonly Item[], random: () => number): Item =>
  items[Math.floor(random() * items.length)]!;

function event(
  { season, locationId }: SampleTeam,
  id: string,
  start: string,
  minutes: number,
  fields: Partial<FieldsOf<'events'>>,
): RecordChange {
  const blank = {
    allDay: false,
    planId: null,
    area: '',
    teamNote: '',
    seriesId: null,
    cancelled: false,
    importKey: null,
  };
  const end = plusMinutes(start, minutes);
  return createRecord('events', id, {
    seasonId: season.id,
    type: 'practice',
    title: 'Practice',
    start,
    end,
    locationId,
    ...blank,
    ...fields,
  });
}

function practiceOn(team: SampleTeam, date: string): RecordChange[] {
  const { season, locationId, today, random } = team;
  const id = `${season.id}-${date}`;
  const scheduled = (title: string): RecordChange =>
    event(team, id, joinDateTime(date, PRACTICE.startTime), PRACTICE.minutes, {
      title,
      planId: id,
      seriesId: season.id,
    });
  const tags = [...new Set([1, 2].map(() => pick(focusTagsOf(season.sport), random)))];
  const brief = {
    scope: 'plan',
    sport: season.sport,
    ageGroup: season.ageGroup,
    minutes: PRACTICE.minutes,
    tags,
    playerCount: 12,
  } as const;
  const built = buildDraft(brief, { library: STARTER_DRILLS, recentDrillIds: [], season: null }, random);
  if (date > team.plannedUntil || !('draft' in built)) return [scheduled('Practice')];

  const status = date < today ? 'done' : date === today ? 'ready' : 'draft';
  const teamNote = date === today ? 'Bring a light and a dark shirt, and a full water bottle.' : '';
  const fields = {
    ...seasonDefaults(season),
    date,
    startTime: PRACTICE.startTime,
    locationId,
    status,
    teamNote,
  } as const;
  const device = { uid: season.ownerId, tables: { drills: new Map(), events: new Map() } };
  return [
    scheduled(built.draft.title),
    ...acceptPlan(built.draft, brief, { id, ownerId: season.ownerId, fields }, device),
    createRecord('focusAreas', id, {
      seasonId: season.id,
      date,
      text: capitalize(tags.join(' and ')),
      objectiveId: null,
    }),
  ];
}

/** Every two weeks, and mostly rising. */
function ratings({ season, today, random }: SampleTeam, dates: string[]): RecordChange[] {
  const ratedOn = dates.filter((date, index) => index % 14 === 3 && date < today);
  return suggestedSkills(season.sport)
    .slice(0, 5)
    .flatMap((skill) => {
      let level = 1 + random() * 1.5;
      return ratedOn.flatMap((date) =>
        rateSkill(season.id, skill, date, Math.min(5, Math.round((level += random() * 0.7)))),
      );
    });
}

/** A whole season's records: phases, twice-weekly practices with plans and drills, Saturday games and ratings. */
export function seasonRecords(team: SampleTeam): RecordChange[] {
  const { season, today, random } = team;
  const dates = Array.from({ length: daysBetween(season.startDate, season.endDate) + 1 }, (_, day) =>
    plusDays(season.startDate, day),
  );
  const schedule = dates.flatMap((date, day) => {
    const weekday = asUtcDate(date).getUTCDay();
    if (date === today || PRACTICE_WEEKDAYS.includes(weekday)) return practiceOn(team, date);
    const game = { type: 'competition', title: `vs ${pick(OPPONENTS, random)}` } as const;
    return weekday === GAME_WEEKDAY && day > 28
      ? event(team, `${season.id}-${date}`, `${date}T10:00`, 90, game)
      : [];
  });
  const changes = [
    createRecord('seasons', season.id, season),
    ...addUsualPhases(season),
    ...schedule,
    ...ratings(team, dates),
  ];
  const creations = changes.filter(({ action }) => action === 'create');
  return [...new Map(creations.map((creation) => [`${creation.kind}/${creation.id}`, creation])).values()];
}

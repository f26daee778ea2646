import type { RecordChange } from '@/types/edit';
import type { FieldsOf, Phase, Season } from '@/types/records';
import { phaseFieldsSchema } from '@/types/season';
import { createRecord } from '@/utils/edits/changes';
import { stableId } from '@/utils/ids';
import { type DateRange, dayCount, isWithin, nearestDayIn } from '@/utils/season/date-range';
import { formatRange } from '@/utils/season/wording';
import { plusDays } from '@/utils/wall-clock';

/** `from` and `to` are shares of the season. */
const USUAL_PHASES = [
  { name: 'Pre-season', from: 0, to: 0.25 },
  { name: 'In-season', from: 0.25, to: 0.875 },
  { name: 'Playoffs', from: 0.875, to: 1 },
];

export function phaseSchemaWithin(season: DateRange): typeof phaseFieldsSchema {
  const error = `must fall within the season, ${formatRange(season)}`;
  return phaseFieldsSchema
    .refine(({ startDate }) => isWithin(season, startDate), { path: ['startDate'], error })
    .refine(({ endDate }) => isWithin(season, endDate), { path: ['endDate'], error });
}

export function addUsualPhases(season: Season): RecordChange[] {
  const dayAt = (share: number): number => Math.floor(share * dayCount(season));
  return USUAL_PHASES.map(({ name, from, to }) =>
    createRecord('phases', stableId(season.id, name), {
      seasonId: season.id,
      name,
      startDate: plusDays(season.startDate, dayAt(from)),
      endDate: plusDays(season.startDate, Math.max(dayAt(from), dayAt(to) - 1)),
      focus: '',
    }),
  );
}

/** It takes what is left of the season after the last phase. */
export function newPhaseFields(season: Season, phases: readonly Phase[]): FieldsOf<'phases'> {
  const free = phases.reduce(
    (date, { endDate }) => (endDate < date ? date : plusDays(endDate, 1)),
    season.startDate,
  );
  return {
    seasonId: season.id,
    name: '',
    startDate: nearestDayIn(season, free),
    endDate: season.endDate,
    focus: '',
  };
}

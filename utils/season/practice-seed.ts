import type { Season, Tables } from '@/types/records';
import type { PlanSeed } from '@/utils/plan/new-plan';
import { seasonDefaults } from '@/utils/plan/plan-changes';
import { planTimesOf, type ScheduleEntry } from '@/utils/season/entries';
import { tagsForFocus } from '@/utils/season/focus-tags';
import { focusOn } from '@/utils/season/outlook';
import { datePart } from '@/utils/wall-clock';

/** What "Plan this practice" fills in. The plan belongs to the season's owner, whoever makes it. */
export function practiceSeed(
  entry: ScheduleEntry,
  season: Season,
  tables: Pick<Tables, 'focusAreas' | 'phases'>,
): PlanSeed {
  const inSeason = <Part extends { seasonId: string }>(table: ReadonlyMap<string, Part>): Part[] =>
    [...table.values()].filter(({ seasonId }) => seasonId === season.id);
  const focus = focusOn(inSeason(tables.focusAreas), inSeason(tables.phases), datePart(entry.start));
  const { id, title, locationId, area, teamNote, cancelled } = entry;
  const focusTags = tagsForFocus(focus?.text ?? '', season.sport);
  return {
    id,
    ownerId: season.ownerId,
    fields: {
      ...seasonDefaults(season),
      ...planTimesOf(entry),
      title,
      locationId,
      area,
      teamNote,
      cancelled,
      focusTags,
    },
  };
}

import type { RecordChange } from '@/types/edit';
import type { SHAREABLE_KINDS, Tables } from '@/types/records';
import { drillName } from '@/utils/drill/new-drill';
import { updateRecord } from '@/utils/edits/changes';
import { formatDate, formatTime, joinFacts } from '@/utils/format';
import { sortedByName } from '@/utils/lists';
import { planTitle } from '@/utils/plan/new-plan';
import { updatePlan } from '@/utils/plan/plan-changes';
import { upcomingFirst } from '@/utils/plan/plan-list';
import { byRelevance } from '@/utils/season/seasons';
import { formatRange } from '@/utils/season/wording';

export type ShareableKind = (typeof SHAREABLE_KINDS)[number];

/** A plan, drill or season as a coach group lists it. */
export interface Shareable {
  readonly id: string;
  readonly groupId: string | null;
  readonly title: string;
  /** Dates are slow to format, so this is worked out only for the rows in view. */
  facts(): string;
}

export function shareablesOf(
  kind: ShareableKind,
  ownerId: string,
  tables: Pick<Tables, ShareableKind>,
  today: string,
): Shareable[] {
  const owned = <Item extends { ownerId: string }>(table: ReadonlyMap<string, Item>): Item[] =>
    [...table.values()].filter((record) => record.ownerId === ownerId);
  const listed = (
    { id, groupId }: Pick<Shareable, 'id' | 'groupId'>,
    title: string,
    facts: () => string,
  ): Shareable => ({ id, groupId, title, facts });

  switch (kind) {
    case 'plans':
      return upcomingFirst(owned(tables.plans), today).map((plan) =>
        listed(plan, planTitle(plan), () => joinFacts(formatDate(plan.date), formatTime(plan.startTime))),
      );
    case 'drills':
      return sortedByName(owned(tables.drills)).map((drill) =>
        listed(drill, drillName(drill), () => joinFacts(drill.sport, `${drill.minutes} min`)),
      );
    case 'seasons':
      return byRelevance(owned(tables.seasons), today).map((season) =>
        listed(season, season.name, () => formatRange(season)),
      );
  }
}

/** A null group makes the record private again. */
export function shareWith(
  groupId: string | null,
  kind: ShareableKind,
  id: string,
  tables: Pick<Tables, ShareableKind>,
): RecordChange[] {
  const plan = kind === 'plans' ? tables.plans.get(id) : undefined;
  return plan ? updatePlan(plan, { groupId }, tables) : [updateRecord(kind, id, { groupId })];
}

import type { PlanFields } from '@/types/plan';
import type { Coach } from '@/types/records';
import { localDate } from '@/utils/wall-clock';

/** What is known of a plan before it exists, such as the date and place of a scheduled practice. */
export interface PlanSeed {
  readonly id: string;
  readonly ownerId: string;
  readonly fields: Partial<PlanFields>;
}

export function newPlanFields(
  coach: Pick<Coach, 'sport' | 'defaultAgeGroup'>,
  values: Partial<PlanFields> = {},
): PlanFields {
  return {
    groupId: null,
    seasonId: null,
    title: '',
    date: localDate(),
    startTime: '18:00',
    targetMinutes: 60,
    locationId: null,
    rosterGroupIds: [],
    status: 'draft',
    analysis: null,
    blocks: {},
    sport: coach.sport,
    ageGroup: coach.defaultAgeGroup,
    focusTags: [],
    playerCount: null,
    area: '',
    teamNote: '',
    wrapUpNote: '',
    cancelled: false,
    ...values,
  };
}

export function planTitle(plan: Pick<PlanFields, 'title'>): string {
  return plan.title.trim() || 'Untitled practice';
}

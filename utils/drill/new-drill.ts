import isEqual from 'fast-deep-equal';
import { LIMITS } from '@/constants/limits';
import type { DrillFields, Step } from '@/types/drill';
import type { Drill } from '@/types/records';
import { keyedInOrder } from '@/utils/edits/ordered-items';
import { fieldsOf } from '@/utils/edits/records';
import { surfaceOf } from '@/utils/sport';

export const BLANK_STEPS: Record<string, Step> = keyedInOrder([
  { id: 'step1', objects: [], lines: [], caption: '' },
]);

export function newDrillFields(sport: string, groupId: string | null): DrillFields {
  const surface = surfaceOf(sport);
  return {
    groupId,
    sport,
    name: '',
    description: '',
    coachingPoints: [],
    minutes: 10,
    equipment: [],
    steps: BLANK_STEPS,
    feedback: [],
    // Most basketball is drawn at one basket.
    court: { surface, view: surface === 'basketball' ? 'half' : 'full' },
    tags: [],
    kind: 'drill',
    intensity: 2,
    ages: null,
    players: null,
    starterId: null,
  };
}

export function isUntouched(drill: DrillFields): boolean {
  return drill.name === '' && isEqual(fieldsOf('drills', drill), newDrillFields(drill.sport, drill.groupId));
}

export function drillName(drill: Pick<DrillFields, 'name'>): string {
  return drill.name.trim() || 'Untitled drill';
}

const COPY_SUFFIX = ' (copy)';

/** The copy is the coach's own, so an assistant's copy leaves the group. */
export function duplicateDrillFields(drill: Drill, uid: string): DrillFields {
  return {
    ...fieldsOf('drills', drill),
    name: drillName(drill).slice(0, LIMITS.titleLength - COPY_SUFFIX.length) + COPY_SUFFIX,
    groupId: drill.ownerId === uid ? drill.groupId : null,
    feedback: [],
    starterId: null,
  };
}

import { AI_LIMITS } from '@/constants/ai';
import { LIMITS } from '@/constants/limits';
import type { Brief, Scope } from '@/types/ai';
import type { PlanFields } from '@/types/plan';
import type { Tables } from '@/types/records';
import { clamp } from '@/utils/diagram/vectors';

const USUAL_PLAYERS = 12;
const USUAL_MINUTES = { warmup: 10, drill: 15 };

/** A brief that needs no typing: from the plan as far as it is known, and the size of its roster groups. */
export function prefilledBrief(
  scope: Scope,
  plan: PlanFields,
  { rosterGroups, athletes }: Pick<Tables, 'rosterGroups' | 'athletes'>,
): Brief {
  const listed = plan.rosterGroupIds.flatMap((id) => rosterGroups.get(id)?.athleteIds ?? []);
  const rosterSize = new Set(listed.filter((id) => athletes.has(id))).size;
  return {
    scope,
    sport: plan.sport,
    ageGroup: plan.ageGroup,
    minutes:
      scope === 'plan'
        ? clamp(plan.targetMinutes, AI_LIMITS.minMinutes, AI_LIMITS.maxMinutes)
        : USUAL_MINUTES[scope],
    tags: plan.focusTags,
    playerCount: plan.playerCount ?? Math.min(rosterSize || USUAL_PLAYERS, LIMITS.players),
  };
}

import type { Athlete, Drill, Location, Plan } from '@/types/records';
import type { PublicDrill, PublicSlot, SharedPlan } from '@/types/share-public';
import { inOrder } from '@/utils/edits/ordered-items';
import { blockTitle } from '@/utils/plan/blocks';
import { type Slot, slotOf } from '@/utils/season/entries';
import { publicAthletes } from '@/utils/share/athlete-names';

// Fields are copied one by one and never spread, so that one added to a record stays private.

export function publicSlot(id: string, slot: Slot, location: Location | undefined): PublicSlot {
  const { title, start, end, allDay, cancelled, teamNote, area } = slot;
  const place = { name: location?.name ?? '', address: location?.addressText ?? '', area };
  return { id, title, start, end, allDay, cancelled, teamNote, location: place };
}

function publicDrill({ name, description, coachingPoints, equipment, court, steps }: Drill): PublicDrill {
  const drawn = inOrder(steps).map(({ caption, objects, lines }) => ({ caption, objects, lines }));
  return { name, description, coachingPoints, equipment, court, steps: drawn };
}

interface Linked {
  readonly location: Location | undefined;
  readonly drills: readonly Drill[];
  readonly athletes: readonly Athlete[] | null;
}

export function publicPlan(plan: Plan, { location, drills, athletes }: Linked): SharedPlan {
  const positions = new Map<string | null, number>(drills.map(({ id }, index) => [id, index]));
  return {
    ...publicSlot(plan.id, slotOf(plan), location),
    sport: plan.sport,
    blocks: inOrder(plan.blocks).map((block) => ({
      title: blockTitle(block),
      kind: block.kind,
      minutes: block.minutes,
      notes: block.notes,
      drill: positions.get(block.drillId) ?? null,
      stations: (block.stations ?? []).map(({ title, area, drillId }) => ({
        title,
        area,
        drill: positions.get(drillId) ?? null,
      })),
    })),
    drills: drills.map(publicDrill),
    athletes: athletes && publicAthletes(athletes),
  };
}

/** A team link is sent before the plans are written, so it keeps drafts back. A share code is sent on purpose. */
export function isOpenToTeam(plan: Plan | undefined): plan is Plan {
  return plan !== undefined && plan.status !== 'draft' && Object.keys(plan.blocks).length > 0;
}

import { useState } from 'react';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useDefaultRosterGroupIds } from '@/hooks/team/use-default-roster-groups';
import { useCoach, useReadTables, useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import type { Brief, Draft, Occasion } from '@/types/ai';
import type { PlanFields } from '@/types/plan';
import type { Season } from '@/types/records';
import { acceptDrill, acceptIntoPlan, acceptPlan } from '@/utils/ai/accept-draft';
import { newId } from '@/utils/ids';
import { newPlanFields, type PlanSeed } from '@/utils/plan/new-plan';
import { seasonDefaults } from '@/utils/plan/plan-changes';

/** Where a draft goes once it is accepted. */
interface Destination {
  readonly occasion: Occasion;
  /** The plan as far as it is known, with the coach's defaults for the rest. */
  readonly known: PlanFields;
  /** The seasons to choose from: none where the plan's place is settled already. */
  readonly seasons: readonly Season[];
  chooseSeason(seasonId: string | null): void;
  /** Null when it couldn't be saved. A block that joins an open plan has no path to open. */
  accept(draft: Draft, brief: Brief): { path: string | null } | null;
}

export function useDestination(givenSeed: PlanSeed | undefined, intoPlanId: string | undefined): Destination {
  const coach = useCoach();
  const save = useSave();
  const readTables = useReadTables();
  const plan = useRecord('plans', intoPlanId);
  const today = useToday();
  const current = useCurrentSeason();
  const rosterGroupIds = useDefaultRosterGroupIds();
  // A plan in a shared season goes to its owner, so an assistant has to choose that.
  const [seasonId, chooseSeason] = useState(current.season?.ownerId === coach.id ? current.season.id : null);
  const [newPlanId] = useState(newId);

  const seasons = givenSeed || plan ? [] : current.seasons.filter(({ endDate }) => endDate >= today);
  const season = seasons.find(({ id }) => id === seasonId);
  const seed = givenSeed ?? {
    id: newPlanId,
    ownerId: season?.ownerId ?? coach.id,
    fields: season ? seasonDefaults(season) : { rosterGroupIds },
  };
  const known = plan ?? newPlanFields(coach, seed.fields);
  const occasion = {
    ownerId: (plan ?? seed).ownerId,
    groupId: known.groupId,
    seasonId: known.seasonId,
    date: known.date,
  };

  const accept: Destination['accept'] = (draft, brief) => {
    const device = { uid: coach.id, tables: readTables() };
    const { ownerId } = occasion;
    if (brief.scope === 'plan') {
      return save(acceptPlan(draft, brief, seed, device), ownerId) ? { path: `/plan/${seed.id}` } : null;
    }
    const block = draft.blocks[0]!;
    if (plan) return save(acceptIntoPlan(block, plan, device), ownerId) ? { path: null } : null;
    const { drillId, changes } = acceptDrill(block, occasion, device);
    return save(changes, ownerId) ? { path: `/drill/${drillId}` } : null;
  };

  return { occasion, known, seasons, chooseSeason, accept };
}

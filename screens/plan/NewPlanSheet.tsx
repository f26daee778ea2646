import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveSeasons } from '@/hooks/season/use-active-seasons';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useDefaultRosterGroupIds } from '@/hooks/team/use-default-roster-groups';
import { useCoach, useReadTables, useTable } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { GeneratorSheet } from '@/screens/ai/GeneratorSheet';
import { CopyPlanSheet } from '@/screens/plan/CopyPlanSheet';
import type { Plan } from '@/types/records';
import { createRecord } from '@/utils/edits/changes';
import { newId } from '@/utils/ids';
import { newPlanFields, type PlanSeed } from '@/utils/plan/new-plan';
import { createFromCopy, seasonDefaults } from '@/utils/plan/plan-changes';

/** The four ways to start a plan. Each ends in the editor. */
export function NewPlanSheet({ seed, onClose }: { seed?: PlanSeed; onClose: () => void }): ReactNode {
  const coach = useCoach();
  const save = useSave();
  const readTables = useReadTables();
  const hasPlans = useTable('plans').size > 0;
  const currentSeasonId = useCurrentSeason().season?.id;
  const season = useActiveSeasons().find(({ id }) => id === currentSeasonId);
  const rosterGroupIds = useDefaultRosterGroupIds();
  const [way, setWay] = useState<'ai' | 'library' | 'copy' | null>(null);

  function create(source?: Plan): void {
    // As in the generator, the default is the current season, unless `source` is for another sport.
    const isInSeason = season && (!source || source.sport === season.sport);
    const defaults = isInSeason ? seasonDefaults(season) : { rosterGroupIds };
    const target = seed ?? { id: newId(), ownerId: coach.id, fields: defaults };
    const likeSource = source && {
      sport: source.sport,
      ageGroup: source.ageGroup,
      targetMinutes: source.targetMinutes,
    };
    const fields = newPlanFields(coach, { ...likeSource, ...target.fields });
    const changes = source
      ? createFromCopy(source, target, fields, coach.id, readTables().drills)
      : createRecord('plans', target.id, fields);
    if (!save(changes, target.ownerId)) return;
    onClose();
    router.push(`/plan/${target.id}`);
  }

  if (way === 'copy') return <CopyPlanSheet onPick={create} onClose={onClose} />;
  if (way) return <GeneratorSheet source={way} seed={seed} onClose={onClose} />;
  return (
    <Sheet title="New plan" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="zap"
          title="Generate practice"
          subtitle="AI writes one for your team"
          onPress={() => setWay('ai')}
        />
        <ListRow
          icon="layers"
          title="Build from library"
          subtitle="Instant, and works offline"
          onPress={() => setWay('library')}
        />
        {hasPlans && (
          <ListRow
            icon="copy"
            title="Copy a plan"
            subtitle="Start from one that worked"
            onPress={() => setWay('copy')}
          />
        )}
        <ListRow icon="file" title="Blank plan" subtitle="Add the blocks yourself" onPress={create} />
      </ListGroup>
    </Sheet>
  );
}

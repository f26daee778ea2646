import { type ReactNode, useState } from 'react';
import { CheckRow } from '@/components/team/CheckRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSaveEdits } from '@/hooks/season/use-save-edits';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useOwnRecords, useReadTables, useRecord, useTable } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { RosterGroupSheet } from '@/screens/team/RosterGroupSheet';
import type { Plan } from '@/types/records';
import { inEdits, updateRecord } from '@/utils/edits/changes';
import { countOf } from '@/utils/format';
import { sortedByName, toggled } from '@/utils/lists';
import { updatePlan } from '@/utils/plan/plan-changes';
import { propagateRosterGroups } from '@/utils/team/roster-links';

interface Props {
  /** When undefined, the groups are linked to the season. */
  plan?: Plan;
  seasonId: string | null;
  onClose: () => void;
}

/** Chooses whose attendance a plan or a whole season takes. */
export function LinkGroupsSheet({ plan, seasonId, onClose }: Props): ReactNode {
  const save = useSave();
  const saveEdits = useSaveEdits();
  const today = useToday();
  const readTables = useReadTables();
  const season = useRecord('seasons', seasonId);
  const seasonPlans = useSeasonRecords('plans', seasonId);
  const athletes = useTable('athletes');
  const groups = sortedByName(useOwnRecords('rosterGroups'));
  const [isCreating, setIsCreating] = useState(false);
  const linkedIds = (plan ?? season)?.rosterGroupIds ?? [];

  function toggle(groupId: string): void {
    const nextIds = toggled(linkedIds, groupId);
    if (plan) {
      save(updatePlan(plan, { rosterGroupIds: nextIds }, readTables()));
    } else if (season) {
      const planChanges = propagateRosterGroups(seasonPlans, { previousIds: linkedIds, nextIds }, today);
      saveEdits(inEdits([updateRecord('seasons', season.id, { rosterGroupIds: nextIds }), ...planChanges]));
    }
  }

  return (
    <Sheet
      title="Roster groups"
      onClose={onClose}
      footer={<Button label="Done" variant="primary" onPress={onClose} />}
    >
      <Text color="textSoft">
        {plan
          ? 'Athletes in these groups are on the board, and can answer IN or OUT from a share code.'
          : `Your choice goes for every upcoming practice in ${season?.name}, unless its plan has groups of its own.`}
      </Text>
      {groups.length > 0 && (
        <ListGroup>
          {groups.map(({ id, name, athleteIds }) => (
            <CheckRow
              key={id}
              title={name}
              subtitle={countOf(athleteIds.filter((athleteId) => athletes.has(athleteId)).length, 'athlete')}
              checked={linkedIds.includes(id)}
              onToggle={() => toggle(id)}
            />
          ))}
        </ListGroup>
      )}
      <Button label="New roster group" icon="plus" onPress={() => setIsCreating(true)} />
      {isCreating && <RosterGroupSheet onSaved={toggle} onClose={() => setIsCreating(false)} />}
    </Sheet>
  );
}

import { type ReactNode, useState } from 'react';
import { CheckRow } from '@/components/team/CheckRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOwnRecords, useReadTables, useRecord, useTable } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { RosterGroupSheet } from '@/screens/team/RosterGroupSheet';
import { updateRecord } from '@/utils/edits/changes';
import { countOf } from '@/utils/format';
import { sortedByName, toggled } from '@/utils/lists';
import { updatePlan } from '@/utils/plan/plan-changes';
import type { ScheduleEntry } from '@/utils/season/entries';

/** Chooses whose attendance a practice takes. Until it has a plan, that is a choice for its whole season. */
export function LinkGroupsSheet({
  entry: { plan, seasonId },
  onClose,
}: {
  entry: ScheduleEntry;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const readTables = useReadTables();
  const season = useRecord('seasons', seasonId);
  const athletes = useTable('athletes');
  const groups = sortedByName(useOwnRecords('rosterGroups'));
  const [isCreating, setIsCreating] = useState(false);
  const linkedIds = (plan ?? season)?.rosterGroupIds ?? [];

  function toggle(groupId: string): void {
    const values = { rosterGroupIds: toggled(linkedIds, groupId) };
    if (plan) save(updatePlan(plan, values, readTables()));
    else if (season) save(updateRecord('seasons', season.id, values));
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
          : `This practice has no plan yet, so your choice goes for every unplanned practice in ${season?.name}.`}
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

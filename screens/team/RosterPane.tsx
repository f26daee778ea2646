import { type ReactNode, useMemo, useState } from 'react';
import { AthleteRow } from '@/components/team/AthleteRow';
import { CardList } from '@/components/team/CardList';
import { ListHeading } from '@/components/team/ListHeading';
import { TabPane } from '@/components/team/TabPane';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { useContentPadding } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { exportRoster } from '@/hooks/team/export-csv';
import { useAthleteSearch } from '@/hooks/team/use-athlete-search';
import { useSeasonAttendance } from '@/hooks/team/use-season-attendance';
import { useOwnRecords, useTable } from '@/hooks/use-records';
import { AthleteSheet } from '@/screens/team/AthleteSheet';
import { RosterGroupSheet } from '@/screens/team/RosterGroupSheet';
import { SeasonAttendanceCard } from '@/screens/team/SeasonAttendanceCard';
import type { Athlete, RosterGroup } from '@/types/records';
import { countOf } from '@/utils/format';
import { sortedByName } from '@/utils/lists';
import { athletesIn, groupsByAthlete } from '@/utils/team/roster';

interface Props {
  /** The group that the list is narrowed to. */
  group: RosterGroup | undefined;
  onChooseGroup: (groupId: string | null) => void;
  onAdd: () => void;
  onImport: () => void;
}

export function RosterPane({ group, onChooseGroup, onAdd, onImport }: Props): ReactNode {
  const padding = useContentPadding('tab');
  const athletesById = useTable('athletes');
  const roster = useOwnRecords('athletes');
  const ownGroups = useOwnRecords('rosterGroups');
  const attendance = useSeasonAttendance();
  const [openAthlete, setOpenAthlete] = useState<Athlete | null>(null);
  const [editing, setEditing] = useState<{ group?: RosterGroup } | null>(null);

  const groups = useMemo(() => sortedByName(ownGroups), [ownGroups]);
  const groupsOf = useMemo(() => groupsByAthlete(groups), [groups]);
  const athletes = useMemo(
    () => (group ? athletesIn([group], athletesById) : sortedByName(roster)),
    [group, athletesById, roster],
  );
  const { matches, searchField } = useAthleteSearch(athletes);

  if (roster.length + groups.length === 0) {
    return (
      <TabPane>
        <EmptyState
          icon="users"
          title="No athletes yet"
          message="Paste your team list or pick a spreadsheet."
        >
          <Button label="Import a roster" icon="upload" variant="primary" onPress={onImport} />
          <Button label="Add athletes" icon="plus" onPress={onAdd} />
        </EmptyState>
      </TabPane>
    );
  }

  const header = (
    <Column gap="snug">
      <ChipStrip>
        <Chip label="Everyone" chosen={!group} onPress={() => onChooseGroup(null)} />
        {groups.map(({ id, name }) => (
          <Chip key={id} label={name} chosen={id === group?.id} onPress={() => onChooseGroup(id)} />
        ))}
        <Chip label="New group" icon="plus" onPress={() => setEditing({})} />
      </ChipStrip>
      {searchField && <SearchField {...searchField} />}
      {athletes.length > 0 && !searchField?.value && (
        <SeasonAttendanceCard athletes={athletes} attendance={attendance} />
      )}
      <ListHeading title={countOf(matches.length, 'athlete')}>
        {group && <Button label="Edit group" variant="quiet" onPress={() => setEditing({ group })} />}
        {matches.length > 0 && (
          <Button label="Export" variant="quiet" onPress={() => exportRoster(matches, groups)} />
        )}
      </ListHeading>
    </Column>
  );
  const add = <Button label="Add an athlete" icon="plus" onPress={onAdd} />;
  const empty = searchField?.value ? (
    <EmptyState icon="search" title="Nobody matches" message="Try fewer letters or another group.">
      {add}
    </EmptyState>
  ) : (
    <EmptyState icon="users" title="Nobody here yet" message="Athletes you add or import show up here.">
      {add}
    </EmptyState>
  );

  return (
    <>
      <CardList
        items={matches}
        keyOf={({ id }) => id}
        padding={padding}
        header={header}
        empty={empty}
        renderRow={(athlete) => (
          <AthleteRow
            athlete={athlete}
            groups={groupsOf.get(athlete.id)}
            tally={attendance.tallies.get(athlete.id)}
            onPress={() => setOpenAthlete(athlete)}
          />
        )}
      />
      {openAthlete && (
        <AthleteSheet athlete={openAthlete} attendance={attendance} onClose={() => setOpenAthlete(null)} />
      )}
      {editing && <RosterGroupSheet {...editing} onSaved={onChooseGroup} onClose={() => setEditing(null)} />}
    </>
  );
}

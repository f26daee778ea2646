import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Chip, Segmented } from '@/components/ui/Choices';
import { optionsOf } from '@/components/ui/options';
import { TabScreen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { space } from '@/constants/theme';
import { useOwnRecords } from '@/hooks/use-records';
import { TeamLinkButton } from '@/screens/share/TeamLinkButton';
import { SyncTrouble } from '@/screens/sync/SyncMark';
import { AddAthletesSheet } from '@/screens/team/AddAthletesSheet';
import { CoachGroupsPane } from '@/screens/team/CoachGroupsPane';
import { PracticesPane } from '@/screens/team/PracticesPane';
import { RosterImportSheet } from '@/screens/team/RosterImportSheet';
import { RosterPane } from '@/screens/team/RosterPane';

const VIEWS = ['roster', 'attendance', 'coaches'] as const;

export function ConnectScreen(): ReactNode {
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEWS.find((name) => name === params.view) ?? 'roster';
  const groups = useOwnRecords('rosterGroups');
  const hasRoster = useOwnRecords('athletes').length + groups.length > 0;
  const [groupId, setGroupId] = useState<string | null>(null);
  const [open, setOpen] = useState<'add' | 'import' | null>(null);

  const group = groups.find(({ id }) => id === groupId);
  // With one group, an athlete added outside it would be missing from every board.
  const newcomers = { groupId: (groups.length === 1 ? groups[0] : group)?.id, onClose: () => setOpen(null) };
  const rosterActions = view === 'roster' && hasRoster && (
    <>
      <Chip label="Import" icon="upload" onPress={() => setOpen('import')} />
      <IconButton label="Add athletes" icon="plus" variant="primary" onPress={() => setOpen('add')} />
    </>
  );

  return (
    <TabScreen fixed title="Connect" actions={view === 'attendance' ? <TeamLinkButton /> : rosterActions}>
      <Column gap="snug" style={styles.controls}>
        <SyncTrouble />
        <Segmented
          hideLabel
          label="View"
          options={optionsOf(VIEWS)}
          value={view}
          onChange={(chosen) => router.setParams({ view: chosen })}
        />
      </Column>
      {view === 'roster' && (
        <RosterPane
          group={group}
          onChooseGroup={setGroupId}
          onAdd={() => setOpen('add')}
          onImport={() => setOpen('import')}
        />
      )}
      {view === 'attendance' && <PracticesPane />}
      {view === 'coaches' && <CoachGroupsPane />}
      {open === 'add' && <AddAthletesSheet {...newcomers} />}
      {open === 'import' && <RosterImportSheet {...newcomers} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});

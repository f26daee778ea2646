import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { TabPane } from '@/components/team/TabPane';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import { JoinCoachGroupSheet, NewCoachGroupSheet } from '@/screens/team/CoachGroupSheets';
import { countOf, joinFacts } from '@/utils/format';
import { sortedByName } from '@/utils/lists';

export function CoachGroupsPane(): ReactNode {
  const { uid } = useWorkspace();
  const groups = sortedByName(useWorkspaceState((state) => state.groups));
  const [open, setOpen] = useState<'new' | 'join' | null>(null);
  const close = (): void => setOpen(null);

  const actions = (
    <>
      <Button
        label="New coach group"
        icon="plus"
        variant={groups.length === 0 ? 'primary' : 'secondary'}
        onPress={() => setOpen('new')}
      />
      <Button label="Join with a code" icon="log-in" onPress={() => setOpen('join')} />
    </>
  );
  return (
    <>
      <TabPane>
        {groups.length === 0 ? (
          <EmptyState
            icon="user-plus"
            title="Coach together"
            message="Assistants in a group can edit the plans and drills you share with it."
          >
            {actions}
          </EmptyState>
        ) : (
          <>
            <Section title={countOf(groups.length, 'coach group')}>
              <ListGroup>
                {groups.map(({ id, name, ownerId, memberIds, memberNames }) => (
                  <ListRow
                    key={id}
                    icon="users"
                    title={name}
                    subtitle={joinFacts(
                      countOf(memberIds.length, 'coach', 'coaches'),
                      `Owned by ${ownerId === uid ? 'you' : memberNames[ownerId]}`,
                    )}
                    onPress={() => router.push(`/group/${id}`)}
                  />
                ))}
              </ListGroup>
            </Section>
            {actions}
          </>
        )}
      </TabPane>
      {open === 'new' && <NewCoachGroupSheet onClose={close} />}
      {open === 'join' && <JoinCoachGroupSheet onClose={close} />}
    </>
  );
}

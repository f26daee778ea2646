import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { goBack, StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showError, showNotice } from '@/hooks/notices';
import { useEndMembership } from '@/hooks/team/use-group-call';
import { useRecords } from '@/hooks/use-records';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { GroupContentSheet } from '@/screens/team/GroupContentSheet';
import { GroupMembers } from '@/screens/team/GroupMembers';
import { InviteCard } from '@/screens/team/InviteCard';
import type { CoachGroup } from '@/types/group';
import { SHAREABLE_KINDS } from '@/types/records';
import { capitalize } from '@/utils/format';
import type { ShareableKind } from '@/utils/team/group-content';

const PARENT = '/connect?view=coaches';
const ICONS: Record<ShareableKind, IconName> = { plans: 'clipboard', drills: 'layers', seasons: 'calendar' };

const EXITS = {
  owner: {
    verb: 'Delete',
    icon: 'trash-2',
    warning: 'Its assistants lose access. Its plans, drills and seasons stay with you.',
    done: 'Group deleted',
  },
  member: {
    verb: 'Leave',
    icon: 'log-out',
    warning:
      "Its plans and drills stay with its owner, including those you added. You'll need a new invite to come back.",
    done: 'You left the group',
  },
} as const;

function SharedRow({
  groupId,
  kind,
  onPress,
}: {
  groupId: string;
  kind: ShareableKind;
  onPress: () => void;
}): ReactNode {
  const count = useRecords(kind).filter((record) => record.groupId === groupId).length;
  return (
    <ListRow
      icon={ICONS[kind]}
      title={capitalize(kind)}
      subtitle={`${count || 'None'} shared`}
      onPress={onPress}
    />
  );
}

function ExitDialog({ group, onClose }: { group: CoachGroup; onClose: () => void }): ReactNode {
  const { uid } = useWorkspace();
  const deletion = useEndMembership('deleteGroup');
  const leaving = useEndMembership('removeMember');
  const isOwner = uid === group.ownerId;
  const { verb, warning, done } = EXITS[isOwner ? 'owner' : 'member'];
  const outcomes = {
    onSuccess(): void {
      onClose();
      goBack(PARENT);
      showNotice(done);
    },
    onError: ({ message }: Error): void => showError(message),
  };
  return (
    <ConfirmDialog
      title={`${verb} ${group.name}?`}
      message={warning}
      confirmLabel={verb}
      busy={deletion.isPending || leaving.isPending}
      onConfirm={() =>
        isOwner
          ? deletion.mutate({ groupId: group.id }, outcomes)
          : leaving.mutate({ groupId: group.id, memberId: uid }, outcomes)
      }
      onCancel={onClose}
    />
  );
}

export function CoachGroupScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { uid } = useWorkspace();
  const [openKind, setOpenKind] = useState<ShareableKind | null>(null);
  // The group disappears a moment before the server answers, and the dialog has to outlast it.
  const [exiting, setExiting] = useState<CoachGroup | null>(null);
  const group = useWorkspaceState(({ groups }) => groups.find((candidate) => candidate.id === id)) ?? exiting;
  if (!group) return <MissingScreen what="coach group" parent={PARENT} />;

  const isOwner = uid === group.ownerId;
  const exit = EXITS[isOwner ? 'owner' : 'member'];
  return (
    <StackScreen title={group.name} subtitle={<Text variant="small">Coach group</Text>} parent={PARENT}>
      {isOwner && <InviteCard group={group} />}
      <GroupMembers group={group} />
      <Section title="Shared with this group">
        <ListGroup>
          {SHAREABLE_KINDS.map((kind) => (
            <SharedRow key={kind} groupId={id} kind={kind} onPress={() => setOpenKind(kind)} />
          ))}
        </ListGroup>
      </Section>
      <ListRow
        standalone
        danger
        icon={exit.icon}
        title={`${exit.verb} group`}
        trailing={null}
        onPress={() => setExiting(group)}
      />
      {openKind && <GroupContentSheet group={group} kind={openKind} onClose={() => setOpenKind(null)} />}
      {exiting && <ExitDialog group={group} onClose={() => setExiting(null)} />}
    </StackScreen>
  );
}

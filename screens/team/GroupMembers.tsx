import { type ReactNode, useState } from 'react';
import { Avatar } from '@/components/team/Avatar';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { showError, showNotice } from '@/hooks/notices';
import { useEndMembership } from '@/hooks/team/use-group-call';
import { useWorkspace } from '@/hooks/use-workspace';
import type { CoachGroup } from '@/types/group';
import { countOf, joinFacts } from '@/utils/format';

export function GroupMembers({
  group: { id: groupId, ownerId, memberIds, memberNames },
}: {
  group: CoachGroup;
}): ReactNode {
  const { uid } = useWorkspace();
  const { mutate, isPending } = useEndMembership('removeMember');
  const [removing, setRemoving] = useState<{ id: string; name: string } | null>(null);
  const members = memberIds.map((id) => ({ id, name: memberNames[id] ?? 'Coach' }));

  function onSuccess(): void {
    setRemoving(null);
    showNotice('Coach removed. The invite code has changed.');
  }

  return (
    <Section title={countOf(members.length, 'coach', 'coaches')}>
      <ListGroup>
        {members.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinFacts(id === ownerId ? 'Owner' : 'Assistant', id === uid && 'You')}
            trailing={
              uid === ownerId &&
              id !== uid && (
                <IconButton
                  label={`Remove ${name}`}
                  icon="user-minus"
                  variant="quiet"
                  onPress={() => setRemoving({ id, name })}
                />
              )
            }
          />
        ))}
      </ListGroup>
      {removing && (
        <ConfirmDialog
          title={`Remove ${removing.name}?`}
          message="They lose access at once, and the invite code changes. What they added stays in the group."
          confirmLabel="Remove"
          busy={isPending}
          onConfirm={() =>
            mutate(
              { groupId, memberId: removing.id },
              { onSuccess, onError: ({ message }) => showError(message) },
            )
          }
          onCancel={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}

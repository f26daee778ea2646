import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { CardList } from '@/components/team/CardList';
import { CheckRow } from '@/components/team/CheckRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import type { CoachGroup } from '@/types/group';
import { joinFacts } from '@/utils/format';
import { createSearch } from '@/utils/search';
import { type Shareable, type ShareableKind, shareablesOf, shareWith } from '@/utils/team/group-content';

const WHAT_SHARING_GIVES: Record<ShareableKind, string> = {
  plans: 'Assistants can edit these plans and their drills, and see their location, athletes and attendance.',
  drills: 'Assistants can edit these drills and use them in the group’s plans.',
  seasons: 'Assistants can read these seasons and take attendance at their practices.',
};

interface Props {
  group: CoachGroup;
  kind: ShareableKind;
  onClose: () => void;
}

/** The owner checks what the group gets. A member sees what it has, and opens it. */
export function GroupContentSheet({ group, kind, onClose }: Props): ReactNode {
  const save = useSave();
  const today = useToday();
  const { choose } = useCurrentSeason();
  const isOwner = useWorkspace().uid === group.ownerId;
  const tables = useWorkspaceState((state) => state.tables);
  const groups = useWorkspaceState((state) => state.groups);
  const [query, setQuery] = useState('');

  const items = useMemo(
    () =>
      shareablesOf(kind, group.ownerId, tables, today).filter(
        ({ groupId }) => isOwner || groupId === group.id,
      ),
    [kind, group, tables, today, isOwner],
  );
  const search = useMemo(() => createSearch(items, ({ title }) => [title]), [items]);

  function open(id?: string): void {
    onClose();
    if (kind === 'drills') return router.push(id ? `/drill/${id}` : '/drills');
    if (kind === 'plans') return id ? router.push(`/plan/${id}`) : router.dismissTo('/plans');
    if (id) choose(id);
    router.dismissTo('/season');
  }

  function renderRow({ id, groupId, title, facts }: Shareable): ReactNode {
    if (!isOwner) return <ListRow title={title} subtitle={facts()} onPress={() => open(id)} />;
    const isShared = groupId === group.id;
    const otherGroup = isShared ? undefined : groups.find((other) => other.id === groupId);
    return (
      <CheckRow
        title={title}
        subtitle={joinFacts(facts(), otherGroup && `Now in ${otherGroup.name}`)}
        checked={isShared}
        onToggle={() => save(shareWith(isShared ? null : group.id, kind, id, tables))}
      />
    );
  }

  const empty = query ? (
    <EmptyState icon="search" title={`No ${kind} match`} message="Try fewer words." />
  ) : (
    <EmptyState
      icon="inbox"
      title={`No ${kind} yet`}
      message={isOwner ? 'Make one, then share it here.' : "The group's owner hasn't shared any."}
    >
      {isOwner && <Button label={`Go to ${kind}`} onPress={open} />}
    </EmptyState>
  );
  return (
    <Sheet
      tall
      title={`${isOwner ? 'Share' : 'Shared'} ${kind}`}
      onClose={onClose}
      footer={isOwner && <Button label="Done" variant="primary" onPress={onClose} />}
    >
      <CardList
        items={search(query)}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={empty}
        header={
          <Column gap="snug">
            <Text color="textSoft">{WHAT_SHARING_GIVES[kind]}</Text>
            {items.length > 0 && (
              <SearchField
                label={`Search ${kind}`}
                placeholder={`Search ${kind}`}
                value={query}
                onChange={setQuery}
              />
            )}
          </Column>
        }
      />
    </Sheet>
  );
}

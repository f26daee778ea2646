import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DrillCard, type DrillMark } from '@/components/drill/DrillCard';
import { DrillFilters } from '@/components/drill/DrillFilters';
import { DrillGrid } from '@/components/drill/DrillGrid';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Progress';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { MESSAGES } from '@/constants/messages';
import { space } from '@/constants/theme';
import { useRecords } from '@/hooks/use-records';
import { useIsOnline, useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import type { StarterDrill } from '@/types/content';
import type { Drill } from '@/types/records';
import { type DrillFilter, filterDrills, NO_FILTER, searchedTexts } from '@/utils/drill/drill-filter';
import { isUntouched } from '@/utils/drill/new-drill';
import { createSearch } from '@/utils/search';

export type ListedDrill = Drill | StarterDrill;

const SHELVES = [
  { value: 'mine', label: 'My drills' },
  { value: 'starters', label: 'Starter drills' },
] as const;
type Shelf = (typeof SHELVES)[number]['value'];

const NONE: readonly ListedDrill[] = [];

interface Props {
  firstFilters: Record<Shelf, DrillFilter>;
  /** Opens on the starter drills while all of the coach's matching drills are copies of them. */
  prefersStarters?: boolean;
  onOpen: (drill: ListedDrill) => void;
  /** An icon button for a drill's card. */
  renderAction: (drill: ListedDrill) => ReactNode;
}

function StartersOnTheirWay(): ReactNode {
  if (useIsOnline()) return <Spinner label="Fetching the starter drills" />;
  return (
    <EmptyState
      icon="wifi-off"
      title={MESSAGES.offline}
      message="The starter drills download once you're connected, and then stay on this device."
    />
  );
}

/** The coach's drills and the starter drills, with search and filters. */
export function DrillBrowser({ firstFilters, prefersStarters, onOpen, renderAction }: Props): ReactNode {
  const { uid } = useWorkspace();
  const records = useRecords('drills');
  const starters = useWorkspaceState((state) => state.starterDrills);
  // A blank drill outlives its designer when the app is closed on it, or when an assistant made it.
  const mine = useMemo(
    () => records.filter((drill) => !isUntouched(drill)).sort((a, b) => b.updatedAt - a.updatedAt),
    [records],
  );
  const copiedIds = useMemo(
    () => new Set(mine.map(({ ownerId, starterId }) => ownerId === uid && starterId)),
    [mine, uid],
  );

  // Until the coach starts browsing, the shelf follows whether they have drills of their own to show.
  const [keptShelf, setShelf] = useState<Shelf | null>(null);
  const hasOwnDrills = filterDrills(mine, firstFilters.mine).some(
    ({ starterId }) => !prefersStarters || starterId === null,
  );
  const shelf = keptShelf ?? (hasOwnDrills ? 'mine' : 'starters');
  const onThisShelf =
    <Value,>(handle: (value: Value) => void) =>
    (value: Value): void => {
      setShelf(shelf);
      handle(value);
    };
  const [filters, setFilters] = useState(firstFilters);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const filter = filters[shelf];
  const setFilter = (next: DrillFilter): void => setFilters({ ...filters, [shelf]: next });

  const shelved = shelf === 'mine' ? mine : (starters ?? NONE);
  const search = useMemo(() => createSearch<ListedDrill>(shelved, searchedTexts), [shelved]);
  const shown = useMemo(() => filterDrills(search(query), filter), [search, query, filter]);

  function openDrill(drill: ListedDrill): void {
    // Copying a starter drill makes `hasOwnDrills` true, which must not change `shelf`.
    if (shelf === 'starters') setShelf(shelf);
    onOpen(drill);
  }

  function markOf(drill: ListedDrill): DrillMark | undefined {
    if (drill.groupId) return { label: 'Shared', icon: 'users' };
    return copiedIds.has(drill.id) ? { label: 'Copied', icon: 'check' } : undefined;
  }

  function renderEmpty(): ReactNode {
    if (shelved.length > 0) {
      return (
        <EmptyState icon="search" title="No drills match" message="Try another word, or fewer filters.">
          <Button
            label="Show all"
            onPress={() => {
              setTyped('');
              setFilter(NO_FILTER);
            }}
          />
        </EmptyState>
      );
    }
    if (shelf === 'starters' && !starters) return <StartersOnTheirWay />;
    if (shelf === 'starters')
      return (
        <EmptyState
          icon="book-open"
          title="No starter drills"
          message="None have been published yet. You can draw your own."
        />
      );
    return (
      <EmptyState
        icon="pen-tool"
        title="No drills yet"
        message="Draw your own, or copy a starter drill and make it yours."
      >
        <Button label="Browse starter drills" onPress={() => setShelf('starters')} />
      </EmptyState>
    );
  }

  return (
    <>
      <Column gap="sm" style={styles.controls}>
        <Row wrap>
          <Column style={styles.control}>
            <Segmented<Shelf>
              label="Drills to show"
              hideLabel
              options={SHELVES}
              value={shelf}
              onChange={setShelf}
            />
          </Column>
          <Column style={styles.control}>
            <SearchField
              label="Search drills"
              placeholder="Name, tag or equipment"
              value={typed}
              onChange={onThisShelf(setTyped)}
            />
          </Column>
        </Row>
        <DrillFilters
          drills={shelved}
          filter={filter}
          headcount={firstFilters[shelf].playerCount}
          onChange={onThisShelf(setFilter)}
        />
      </Column>
      {shown.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
          {renderEmpty()}
        </ScrollView>
      ) : (
        <DrillGrid
          // Another list starts from its top.
          key={JSON.stringify([shelf, filter, query])}
          drills={shown}
          renderCard={(drill, width) => (
            <DrillCard
              drill={drill}
              width={width}
              mark={markOf(drill)}
              action={renderAction(drill)}
              onPress={() => openDrill(drill)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.snug },
  control: { flexGrow: 1, flexBasis: 260 },
  empty: { flexGrow: 1, paddingHorizontal: space.gutter },
});

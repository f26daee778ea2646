import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PlanRow } from '@/components/plan/PlanRow';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen, useContentPadding } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LIST_DRAW_DISTANCE, space } from '@/constants/theme';
import { usePlanSearch } from '@/hooks/plan/use-plan-search';
import { useTable } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { useWorkspaceState } from '@/hooks/use-workspace';
import { GeneratorSheet } from '@/screens/ai/GeneratorSheet';
import { NewPlanSheet } from '@/screens/plan/NewPlanSheet';
import { SyncTrouble } from '@/screens/sync/SyncMark';
import type { CoachGroup } from '@/types/group';
import type { Plan, Season } from '@/types/records';
import { newId } from '@/utils/ids';
import { sortedByKey } from '@/utils/lists';
import type { PlanSeed } from '@/utils/plan/new-plan';
import { seasonDefaults } from '@/utils/plan/plan-changes';
import { withHeadings } from '@/utils/plan/plan-list';

const openPlan = ({ id }: Plan): void => router.push(`/plan/${id}`);

/** A plan that is made under a filter belongs to that season or group, so it shows in the list. */
function seedFor(season: Season | undefined, group: CoachGroup | undefined): PlanSeed | undefined {
  if (season) return { id: newId(), ownerId: season.ownerId, fields: seasonDefaults(season) };
  return group && { id: newId(), ownerId: group.ownerId, fields: { groupId: group.id } };
}

export function PlansScreen(): ReactNode {
  const today = useToday();
  const hasPlans = useWorkspaceState(({ tables }) => tables.plans.size > 0);
  const groups = useWorkspaceState((state) => state.groups);
  const seasons = useTable('seasons');
  const locations = useTable('locations');
  const padding = useContentPadding('tab');
  const [query, setQuery] = useState('');
  const [seasonId, setSeasonId] = useState('');
  const [groupId, setGroupId] = useState('');
  const [creating, setCreating] = useState<{ seed?: PlanSeed } | null>(null);
  const [isGenerating, setIsGenerating] = useState(false);
  const season = seasons.get(seasonId);
  const group = groups.find(({ id }) => id === groupId);

  const matches = usePlanSearch(query);
  const rows = useMemo(() => {
    const isShown = (plan: Plan): boolean =>
      (!season || plan.seasonId === season.id) && (!group || plan.groupId === group.id);
    return withHeadings(matches.filter(isShown), today);
  }, [matches, season, group, today]);

  const create = (): void => setCreating({ seed: seedFor(season, group) });
  const actions = (
    <>
      <Chip label="Drills" icon="layers" onPress={() => router.push('/drills')} />
      {hasPlans && <IconButton label="New plan" icon="plus" variant="primary" onPress={create} />}
    </>
  );

  return (
    <TabScreen fixed title="Plans" actions={actions}>
      <Column gap="snug" style={styles.controls}>
        <SyncTrouble />
        {hasPlans && (
          <SearchField
            label="Search plans"
            placeholder="Title, sport, focus or place"
            value={query}
            onChange={setQuery}
          />
        )}
        {seasons.size + groups.length > 0 && (
          <ChipStrip>
            {sortedByKey(seasons.values(), ({ startDate }) => startDate)
              .reverse()
              .map(({ id, name }) => (
                <Chip
                  key={id}
                  icon="calendar"
                  label={name}
                  chosen={id === seasonId}
                  onPress={() => setSeasonId(id === seasonId ? '' : id)}
                />
              ))}
            {groups.map(({ id, name }) => (
              <Chip
                key={id}
                icon="users"
                label={name}
                chosen={id === groupId}
                onPress={() => setGroupId(id === groupId ? '' : id)}
              />
            ))}
          </ChipStrip>
        )}
      </Column>
      {hasPlans ? (
        <FlashList
          drawDistance={LIST_DRAW_DISTANCE}
          data={rows}
          getItemType={(row) => typeof row}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <Text variant="heading" style={styles.heading}>
                {item}
              </Text>
            ) : (
              <PlanRow
                plan={item}
                today={today}
                locationName={locations.get(item.locationId ?? '')?.name}
                groupName={groups.find(({ id }) => id === item.groupId)?.name}
                seasonName={seasons.size > 1 ? seasons.get(item.seasonId ?? '')?.name : undefined}
                onPress={openPlan}
              />
            )
          }
          ListEmptyComponent={
            <EmptyState icon="search" title="No plans match" message="Try fewer words or another filter.">
              <Button label="Make a new plan" icon="plus" onPress={create} />
            </EmptyState>
          }
          contentContainerStyle={padding}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <ScrollView contentContainerStyle={[padding, styles.empty]}>
          <EmptyState icon="clipboard" title="No plans yet" message="Your first practice is a few taps away.">
            <Button
              label="Generate practice"
              icon="zap"
              variant="primary"
              onPress={() => setIsGenerating(true)}
            />
            <Button label="New plan" icon="plus" onPress={create} />
          </EmptyState>
        </ScrollView>
      )}
      {isGenerating && <GeneratorSheet source="ai" onClose={() => setIsGenerating(false)} />}
      {creating && <NewPlanSheet {...creating} onClose={() => setCreating(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  heading: { paddingVertical: space.snug },
  empty: { flexGrow: 1 },
});

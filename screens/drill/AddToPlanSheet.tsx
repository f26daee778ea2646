import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanChoices } from '@/components/drill/PlanChoices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { ANY_SPORT } from '@/constants/sports';
import { space } from '@/constants/theme';
import { showNotice } from '@/hooks/notices';
import { useCoach, useReadTables, useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import type { ListedDrill } from '@/screens/drill/DrillBrowser';
import type { Plan } from '@/types/records';
import { nearestFirst } from '@/utils/drill/plan-order';
import { createRecord } from '@/utils/edits/changes';
import { newId } from '@/utils/ids';
import { newPlanFields, planTitle } from '@/utils/plan/new-plan';
import { addDrillBlock } from '@/utils/plan/plan-changes';
import { createSearch } from '@/utils/search';

export function AddToPlanSheet({ drill, onClose }: { drill: ListedDrill; onClose: () => void }): ReactNode {
  const coach = useCoach();
  const plans = useRecords('plans');
  const today = useToday();
  const readTables = useReadTables();
  const save = useSave();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(nearestFirst(plans, today), (plan) => [planTitle(plan), plan.sport]),
    [plans, today],
  );

  function addTo(plan: Plan | undefined): void {
    if (!plan || !save(addDrillBlock(plan, drill, coach.id, readTables().drills), plan.ownerId)) return;
    onClose();
    showNotice(`Added to ${planTitle(plan)}`, {
      label: 'Open',
      onPress: () => router.push(`/plan/${plan.id}`),
    });
  }

  function addToNewPlan(): void {
    const id = newId();
    const sport = drill.sport === ANY_SPORT ? coach.sport : drill.sport;
    save(createRecord('plans', id, newPlanFields(coach, { sport })));
    addTo(readTables().plans.get(id));
  }

  return (
    <Sheet
      tall
      title="Add to plan"
      onClose={onClose}
      footer={<Button label="New plan" icon="plus" onPress={addToNewPlan} />}
    >
      {plans.length > 0 && (
        <View style={styles.search}>
          <SearchField label="Search plans" placeholder="Title or sport" value={query} onChange={setQuery} />
        </View>
      )}
      <PlanChoices
        plans={search(query)}
        onChoose={addTo}
        empty={
          <EmptyState
            icon="clipboard"
            title={plans.length > 0 ? 'No plans match' : 'No plans yet'}
            message="Start a new plan with this drill in it."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter, paddingBottom: space.snug } });

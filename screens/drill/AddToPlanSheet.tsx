import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanChoices } from '@/components/plan/PlanChoices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { ANY_SPORT } from '@/constants/sports';
import { space } from '@/constants/theme';
import { showNotice } from '@/hooks/notices';
import { usePlanSearch } from '@/hooks/plan/use-plan-search';
import { useCoach, useReadTables, useTable } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import type { ListedDrill } from '@/screens/drill/DrillBrowser';
import type { Plan } from '@/types/records';
import { createRecord } from '@/utils/edits/changes';
import { newId } from '@/utils/ids';
import { newPlanFields, planTitle } from '@/utils/plan/new-plan';
import { addDrillBlock } from '@/utils/plan/plan-changes';

interface Props {
  drill: ListedDrill;
  onAdded: () => void;
  onClose: () => void;
}

export function AddToPlanSheet({ drill, onAdded, onClose }: Props): ReactNode {
  const coach = useCoach();
  const today = useToday();
  const readTables = useReadTables();
  const save = useSave();
  const [query, setQuery] = useState('');
  const plans = usePlanSearch(query);
  const hasPlans = useTable('plans').size > 0;

  function addTo(plan: Plan | undefined): void {
    if (!plan || !save(addDrillBlock(plan, drill, coach.id, readTables().drills), plan.ownerId)) return;
    onAdded();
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
      {hasPlans && (
        <View style={styles.search}>
          <SearchField
            label="Search plans"
            placeholder="Title, sport, focus or place"
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      <PlanChoices
        plans={plans}
        today={today}
        onChoose={addTo}
        empty={
          <EmptyState
            icon="clipboard"
            title={hasPlans ? 'No plans match' : 'No plans yet'}
            message="Start a new plan with this drill in it."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter, paddingBottom: space.snug } });

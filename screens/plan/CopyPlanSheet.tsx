import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanChoices } from '@/components/plan/PlanChoices';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { usePlanSearch } from '@/hooks/plan/use-plan-search';
import { useToday } from '@/hooks/use-today';
import type { Plan } from '@/types/records';

export function CopyPlanSheet({
  onPick,
  onClose,
}: {
  onPick: (plan: Plan) => void;
  onClose: () => void;
}): ReactNode {
  const [query, setQuery] = useState('');
  const today = useToday();
  return (
    <Sheet tall title="Copy a plan" onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label="Search plans to copy"
          placeholder="Title, sport, focus or place"
          value={query}
          onChange={setQuery}
        />
      </View>
      <PlanChoices
        plans={usePlanSearch(query)}
        today={today}
        empty={<Text color="textSoft">No plan matches. Try fewer words.</Text>}
        onChoose={onPick}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter, paddingBottom: space.snug } });

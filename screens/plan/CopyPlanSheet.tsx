import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PlanRow } from '@/components/plan/PlanRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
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
      <Column fill style={styles.content}>
        <SearchField
          label="Search plans to copy"
          placeholder="Title, sport, focus or place"
          value={query}
          onChange={setQuery}
        />
        <FlashList
          data={usePlanSearch(query)}
          renderItem={({ item }) => <PlanRow plan={item} today={today} onPress={onPick} />}
          ListEmptyComponent={<Text color="textSoft">No plan matches. Try fewer words.</Text>}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter } });

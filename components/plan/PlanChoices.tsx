import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlanRow } from '@/components/plan/PlanRow';
import { LIST_DRAW_DISTANCE, space } from '@/constants/theme';
import type { Plan } from '@/types/records';

interface Props {
  plans: readonly Plan[];
  today: string;
  empty: ReactElement;
  onChoose: (plan: Plan) => void;
}

/** For a tall sheet. */
export function PlanChoices({ plans, today, empty, onChoose }: Props): ReactNode {
  return (
    <FlashList
      drawDistance={LIST_DRAW_DISTANCE}
      data={plans}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <PlanRow plan={item} today={today} onPress={onChoose} />}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter } });

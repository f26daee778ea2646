import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/List';
import { space } from '@/constants/theme';
import type { Plan } from '@/types/records';
import { formatDay, formatTime } from '@/utils/format';
import { totalMinutes } from '@/utils/plan/blocks';
import { planTitle } from '@/utils/plan/new-plan';

interface Props {
  plans: readonly Plan[];
  empty: ReactElement;
  onChoose: (plan: Plan) => void;
}

function summaryOf({ date, startTime, blocks, targetMinutes }: Plan): string {
  return `${formatDay(date)} · ${formatTime(startTime)} · ${totalMinutes(Object.values(blocks))} of ${targetMinutes} min`;
}

/** For a tall sheet. */
export function PlanChoices({ plans, empty, onChoose }: Props): ReactNode {
  return (
    <FlashList
      data={plans}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ListRow
            standalone
            icon="clipboard"
            title={planTitle(item)}
            subtitle={summaryOf(item)}
            onPress={() => onChoose(item)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  row: { paddingBottom: space.sm },
});

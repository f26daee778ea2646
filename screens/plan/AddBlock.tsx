import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useSave } from '@/hooks/use-save';
import { BLOCK_KINDS } from '@/types/fields';
import type { Plan } from '@/types/records';
import { capitalize } from '@/utils/format';
import { newBlock } from '@/utils/plan/blocks';
import { addBlock } from '@/utils/plan/plan-changes';

/** One tap adds a block of the usual length, in its usual place. */
export function AddBlock({ plan }: { plan: Plan }): ReactNode {
  const save = useSave();
  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="label">Add a block</Text>
      <Row wrap role="group" aria-label="Add a block">
        {BLOCK_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon="plus"
            label={capitalize(kind)}
            onPress={() => save(addBlock(plan, newBlock(kind)))}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Stack';
import { Badge } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/theme';

interface Props {
  suggestion: string;
  isAdded: boolean;
  onAdd: () => void;
}

export function SuggestionCard({ suggestion, isAdded, onAdd }: Props): ReactNode {
  return (
    <Card testID="suggestion">
      <Text>{suggestion}</Text>
      <Row style={styles.action}>
        {isAdded ? (
          <Badge label="Coaching point" tone="good" icon="check" />
        ) : (
          <Chip label="Make a coaching point" icon="plus" onPress={onAdd} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { minHeight: TOUCH_TARGET } });

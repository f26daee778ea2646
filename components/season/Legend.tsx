import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { fontSize, space } from '@/constants/theme';

/** `marks` holds each word with the mark that it explains. */
export function Legend({ marks }: { marks: Record<string, ReactNode> }): ReactNode {
  return (
    <Row wrap aria-hidden style={styles.legend}>
      {Object.entries(marks).map(([word, mark]) => (
        <Row key={word} gap="xs">
          {mark}
          <Text variant="small" style={styles.word}>
            {word}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  word: { fontSize: fontSize.caption, marginRight: space.xs },
});

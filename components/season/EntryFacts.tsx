import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { fontSize } from '@/constants/theme';

/** Each fact is keyed by its icon. Blank ones are left out. */
export function EntryFacts({ facts }: { facts: Partial<Record<IconName, string>> }): ReactNode {
  return (
    <Column gap="xs">
      {Object.entries(facts)
        .filter(([, words]) => words)
        .map(([icon, words]) => (
          <Row key={icon}>
            <Icon name={icon as IconName} size={fontSize.body} color="textFaint" />
            <Text color="textSoft" style={styles.words}>
              {words}
            </Text>
          </Row>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });

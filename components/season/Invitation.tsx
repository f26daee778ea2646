import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

/** The empty state of one section. Its children are the buttons that fill it. */
export function Invitation({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap="snug" style={styles.outline}>
      <Text color="textSoft" centered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  outline: {
    padding: space.gutter,
    borderRadius: radius.group,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});

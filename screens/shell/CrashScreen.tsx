import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message="Your edits are saved as you make them, so nothing is lost."
      >
        <Button label="Try again" variant="primary" onPress={retry} />
        <Text variant="small" centered selectable numberOfLines={4}>
          {error.message}
        </Text>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: space.gutter, backgroundColor: colors.page } });

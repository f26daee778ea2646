import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={64} color="accent" />
      <Text variant="sheet" centered>
        {title}
      </Text>
      <Text color="textSoft" centered>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.snug,
    width: '100%',
    maxWidth: 340,
    paddingVertical: space.xl,
  },
  actions: { alignSelf: 'stretch', gap: space.snug, marginTop: space.snug },
});

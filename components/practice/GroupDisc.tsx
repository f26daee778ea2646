import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radius, TOUCH_TARGET } from '@/constants/theme';
import { groupLetter } from '@/utils/practice/stations';

export function GroupDisc({ group }: { group: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`Group ${groupLetter(group)}`} style={styles.disc}>
      <Text variant="figure" color="accent">
        {groupLetter(group)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentWashStrong,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { initialsOf } from '@/utils/team/roster';

const SIZE = 40;
const LONGEST_JERSEY = 3;

/** A jersey number in gold, or else the person's initials. */
export function Avatar({ name, jersey = '' }: { name: string; jersey?: string }): ReactNode {
  const number = jersey.trim().length <= LONGEST_JERSEY ? jersey.trim() : '';
  return (
    <View aria-hidden={!number} style={[styles.disc, Boolean(number) && styles.numbered]}>
      <Text variant="strong" color={number ? 'accent' : 'textSoft'} maxFontSizeMultiplier={1.2}>
        {number || initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
  },
  numbered: { backgroundColor: colors.accentWashStrong },
});

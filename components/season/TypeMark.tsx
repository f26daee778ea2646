import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { eventTypeColors, radius } from '@/constants/theme';
import type { EventType } from '@/utils/season/event-form';

const SIZE = 7;

/** A dot, a diamond or a ring, so that the types differ by more than color. */
export function TypeMark({ type }: { type: EventType }): ReactNode {
  return <View style={[styles.mark, styles[type]]} />;
}

const styles = StyleSheet.create({
  mark: { width: SIZE, height: SIZE },
  practice: { borderRadius: radius.pill, backgroundColor: eventTypeColors.practice },
  competition: { backgroundColor: eventTypeColors.competition, transform: [{ rotate: '45deg' }] },
  other: { borderRadius: radius.pill, borderWidth: 1.5, borderColor: eventTypeColors.other },
});

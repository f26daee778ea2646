import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { eventTypeColors, fontSize, radius } from '@/constants/theme';
import type { EventType } from '@/utils/season/event-form';

const SIZE = 7;

/** A dot, a diamond or a ring, so that the types differ by more than color. */
export const TypeMark = memo(function TypeMark({ type }: { type: EventType }): ReactNode {
  return <View style={[styles.mark, styles[type]]} />;
});

export const ConflictMark = memo(function ConflictMark(): ReactNode {
  return <Icon name="alert-circle" size={fontSize.caption} color="bad" />;
});

const styles = StyleSheet.create({
  mark: { width: SIZE, height: SIZE },
  practice: { borderRadius: radius.pill, backgroundColor: eventTypeColors.practice },
  competition: { backgroundColor: eventTypeColors.competition, transform: [{ rotate: '45deg' }] },
  other: { borderRadius: radius.pill, borderWidth: 1.5, borderColor: eventTypeColors.other },
});

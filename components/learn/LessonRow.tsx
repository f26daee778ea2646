import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Lesson } from '@/types/content';
import { joinFacts } from '@/utils/format';

const STATE_WORDS = { done: 'Done', next: 'Up next', later: '' };

interface Props {
  lesson: Lesson;
  number: number;
  state: keyof typeof STATE_WORDS;
  onPress: () => void;
}

export function LessonRow({ lesson, number, state, onPress }: Props): ReactNode {
  const disc = (
    <View aria-hidden style={[styles.disc, styles[state]]}>
      {state === 'done' ? (
        <Icon name="check" size={16} color="good" />
      ) : (
        <Text variant="strong" color={state === 'next' ? 'onAccent' : 'textSoft'}>
          {number}
        </Text>
      )}
    </View>
  );
  return (
    <ListRow
      leading={disc}
      title={lesson.title}
      subtitle={joinFacts(`${lesson.minutes} min`, STATE_WORDS[state])}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: space.xl,
    minHeight: space.xl,
    borderRadius: radius.pill,
  },
  done: { backgroundColor: colors.goodWash },
  next: { backgroundColor: colors.accent },
  later: { backgroundColor: colors.raised },
});

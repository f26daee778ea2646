import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/team/Avatar';
import { haptics } from '@/components/ui/haptics';
import { ListRow } from '@/components/ui/List';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { type AttendanceState, attendanceStateSchema } from '@/types/attendance';
import type { AthleteOnBoard } from '@/utils/team/attendance';

interface Props {
  athlete: AthleteOnBoard;
  isUnsaved: boolean;
  /** Null when the chosen answer is tapped again. */
  onMark: (state: AttendanceState | null) => void;
}

export function BoardRow({ athlete, isUnsaved, onMark }: Props): ReactNode {
  const answers = attendanceStateSchema.options.map((state) => {
    const isChosen = athlete.state === state;
    return (
      <Tappable
        key={state}
        role="checkbox"
        aria-checked={isChosen}
        aria-label={`${athlete.name} ${state.toUpperCase()}`}
        onPress={() => {
          haptics.choice();
          onMark(isChosen ? null : state);
        }}
        style={[styles.answer, isChosen && styles[state]]}
      >
        <Text variant="small" color={isChosen ? 'onAccent' : 'textSoft'} style={styles.label}>
          {state.toUpperCase()}
        </Text>
      </Tappable>
    );
  });
  return (
    <ListRow
      leading={<Avatar name={athlete.name} jersey={athlete.jersey} />}
      title={athlete.name}
      subtitle={isUnsaved ? 'Not saved yet' : athlete.position}
      trailing={answers}
    />
  );
}

const styles = StyleSheet.create({
  answer: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET + space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  in: { backgroundColor: colors.good, borderColor: colors.good },
  out: { backgroundColor: colors.bad, borderColor: colors.bad },
  label: { fontWeight: '700' },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { haptics } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, INPUT_HEIGHT, radius, space } from '@/constants/theme';
import type { AttendanceState } from '@/types/attendance';
import type { AnswerView } from '@/utils/share/answer-view';

const CHOICES = [
  { state: 'in', icon: 'check', ink: 'good' },
  { state: 'out', icon: 'x', ink: 'bad' },
] as const;

interface Props {
  label: string;
  /** Null until a name is chosen. */
  view: AnswerView | null;
  onAnswer: (state: AttendanceState) => void;
}

export function AnswerButtons({ label, view, onAnswer }: Props): ReactNode {
  return (
    <>
      <Row role="radiogroup" aria-label={label} aria-busy={view?.isSending}>
        {CHOICES.map(({ state, icon, ink }) => {
          const isChosen = view?.state === state;
          const isSaved = isChosen && !view.isSending;
          return (
            <Tappable
              key={state}
              role="radio"
              aria-checked={isChosen}
              disabled={!view}
              onPress={() => {
                haptics.choice();
                onAnswer(state);
              }}
              style={[
                styles.choice,
                isChosen && { borderColor: colors[ink] },
                isSaved && { backgroundColor: colors[ink] },
              ]}
            >
              {isChosen && !isSaved ? (
                <ActivityIndicator aria-hidden color={colors[ink]} />
              ) : (
                <Icon name={icon} color={isSaved ? 'onAccent' : ink} />
              )}
              <Text variant="strong" color={isSaved ? 'onAccent' : 'text'}>
                {state.toUpperCase()}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      {view?.problem ? (
        <Banner tone="bad" message={view.problem} detail={view.status} />
      ) : (
        view && (
          <Text centered variant="small" role="status" aria-live="polite">
            {view.status}
          </Text>
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: INPUT_HEIGHT,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { EXTRA_MINUTES } from '@/utils/practice/run';

/** As tall as the primary button: these are hit without looking. */
const DISC = 56;

interface Props {
  isPaused: boolean;
  canGoBack: boolean;
  onBack: () => void;
  onPauseOrResume: () => void;
  onExtend: () => void;
  onSkip: () => void;
}

export function RunControls({
  isPaused,
  canGoBack,
  onBack,
  onPauseOrResume,
  onExtend,
  onSkip,
}: Props): ReactNode {
  return (
    <Row>
      <Tappable aria-label="Previous" disabled={!canGoBack} onPress={onBack} style={styles.disc}>
        <Icon name="skip-back" size={22} />
      </Tappable>
      <Button
        fill
        variant="primary"
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        onPress={onPauseOrResume}
      />
      <Tappable aria-label={`+${EXTRA_MINUTES} minutes`} onPress={onExtend} style={styles.disc}>
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          +{EXTRA_MINUTES}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          min
        </Text>
      </Tappable>
      <Tappable aria-label="Skip" onPress={onSkip} style={styles.disc}>
        <Icon name="skip-forward" size={22} />
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: DISC,
    minHeight: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

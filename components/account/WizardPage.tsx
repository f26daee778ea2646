import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressBar } from '@/components/ui/Progress';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';

const WIZARD_WIDTH = 520;

interface Props {
  /** Counted from 1. */
  step: number;
  stepCount: number;
  question: string;
  reason: string;
  /** The icon button that leads back. */
  back: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** One question, with its button pinned above the keyboard. */
export function WizardPage({ step, stepCount, question, reason, back, footer, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <Row gap="md" style={styles.column}>
        {back}
        <Column fill>
          <ProgressBar progress={step / stepCount} label={`Step ${step} of ${stepCount}`} />
        </Column>
        <Text variant="small" aria-hidden>{`${step} of ${stepCount}`}</Text>
      </Row>
      <ScrollView
        key={step}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        <Column gap="sm">
          <Text variant="page">{question}</Text>
          <Text color="textSoft">{reason}</Text>
        </Column>
        {children}
      </ScrollView>
      <Column style={[styles.column, { paddingBottom: Math.max(bottom, space.gutter) }]}>{footer}</Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIZARD_WIDTH,
    paddingHorizontal: space.gutter,
    paddingVertical: space.snug,
  },
  content: { gap: space.gutter },
});

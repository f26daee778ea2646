import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FamilyAnswers } from '@/components/share/FamilyAnswers';
import { SharedBlocks } from '@/components/share/SharedBlocks';
import { WhenAndWhere } from '@/components/share/WhenAndWhere';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Progress';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useSharedPlan } from '@/hooks/share/use-shared-plan';
import { useToday } from '@/hooks/use-today';
import type { CallError } from '@/utils/call-error';
import { slotView } from '@/utils/share/plan-view';
import { isFinal, troubleView, VIEWER_WORDS } from '@/utils/share/trouble';

function Trouble({ error, onRetry }: { error: CallError; onRetry: () => void }): ReactNode {
  const { icon, title, advice } = troubleView(error);
  return (
    <EmptyState icon={icon} title={title} message={advice}>
      {isFinal(error) ? (
        <Button label="Enter a code" variant="primary" onPress={() => router.dismissTo('/s')} />
      ) : (
        <Button label="Try again" variant="primary" onPress={onRetry} />
      )}
    </EmptyState>
  );
}

export function SharedPlanScreen(): ReactNode {
  const { plan, error, family, reload, answer } = useSharedPlan(
    useLocalSearchParams<{ code: string }>().code,
  );
  const today = useToday();
  return (
    <StackScreen title="Shared plan" parent="/s">
      {!plan && (error ? <Trouble error={error} onRetry={reload} /> : <Spinner label="Opening the plan" />)}
      {plan && (
        <>
          {error && (
            <Banner
              tone="caution"
              icon={troubleView(error).icon}
              message={error.message}
              detail={VIEWER_WORDS.stale}
            />
          )}
          {plan.cancelled && <Banner tone="bad" message={VIEWER_WORDS.canceled} />}
          <WhenAndWhere plan={plan} view={slotView(plan, family, today)} />
          {plan.teamNote.trim() ? (
            <Section title="From the coach">
              <Card>
                <Text selectable>{plan.teamNote.trim()}</Text>
              </Card>
            </Section>
          ) : null}
          {!plan.cancelled && <FamilyAnswers plan={plan} family={family} onAnswer={answer} />}
          <SharedBlocks plan={plan} />
        </>
      )}
    </StackScreen>
  );
}

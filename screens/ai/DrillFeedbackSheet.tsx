import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AiCard } from '@/components/ai/AiCard';
import { AllowanceNote } from '@/components/ai/AllowanceNote';
import { RequestFailure } from '@/components/ai/RequestFailure';
import { SuggestionCard } from '@/components/ai/SuggestionCard';
import { Waiting } from '@/components/ai/Waiting';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useAiAllowance } from '@/hooks/ai/use-ai-allowance';
import { useAiRequest } from '@/hooks/ai/use-ai-request';
import { useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { hasSomethingToReview } from '@/utils/ai/drill-content';
import { drillName } from '@/utils/drill/new-drill';
import { updateRecord } from '@/utils/edits/changes';
import { countOf } from '@/utils/format';

export function DrillFeedbackSheet({
  drillId,
  onClose,
}: {
  drillId: string;
  onClose: () => void;
}): ReactNode {
  const drill = useRecord('drills', drillId);
  const save = useSave();
  const allowance = useAiAllowance();
  const { isPending, error, send, cancel } = useAiRequest('drillFeedback');
  const frame = { title: 'AI feedback', onClose };

  function ask(): void {
    if (!drill || !hasSomethingToReview(drill)) return;
    send({ ownerId: drill.ownerId, drillId }, (feedback) =>
      save(updateRecord('drills', drillId, { feedback })),
    );
  }

  // Saved suggestions open as they are, at no cost.
  const onOpen = useEffectEvent(() => drill?.feedback.length === 0 && ask());
  useEffect(() => void onOpen(), []);

  if (!drill) return null;
  const { feedback, coachingPoints } = drill;
  const hasFeedback = feedback.length > 0;
  if (!hasSomethingToReview(drill)) {
    return (
      <Sheet {...frame}>
        <EmptyState
          icon="edit-3"
          title="Nothing to review"
          message="Draw or describe the drill first, then ask how to improve it."
        >
          <Button label="Back to the drill" variant="primary" onPress={onClose} />
        </EmptyState>
      </Sheet>
    );
  }
  if (isPending || (!hasFeedback && !error)) {
    return (
      <Sheet {...frame} page="waiting">
        <Waiting label="Reading your drill and its diagram…" onCancel={hasFeedback ? cancel : onClose} />
      </Sheet>
    );
  }
  const footer = (
    <>
      {error ? <RequestFailure error={error} allowance={allowance} /> : <AllowanceNote {...allowance} />}
      <Button
        label="Ask again"
        icon="refresh-cw"
        variant={hasFeedback ? 'secondary' : 'primary'}
        onPress={ask}
      />
    </>
  );
  return (
    <Sheet {...frame} page="result" footer={footer}>
      <AiCard
        label="Suggestions"
        headline={drillName(drill)}
        body={
          hasFeedback
            ? `${countOf(feedback.length, 'way')} to get more from this drill.`
            : 'No suggestions yet.'
        }
      />
      {hasFeedback && (
        <Column gap="sm">
          {feedback.map((suggestion, index) => (
            <SuggestionCard
              key={index}
              suggestion={suggestion}
              isAdded={coachingPoints.includes(suggestion)}
              onAdd={() =>
                save(updateRecord('drills', drillId, { coachingPoints: [...coachingPoints, suggestion] }))
              }
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}

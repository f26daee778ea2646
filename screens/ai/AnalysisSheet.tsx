import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AiCard } from '@/components/ai/AiCard';
import { AllowanceNote } from '@/components/ai/AllowanceNote';
import { FindingCard } from '@/components/ai/FindingCard';
import { IntensityChart } from '@/components/ai/IntensityChart';
import { RequestFailure } from '@/components/ai/RequestFailure';
import { ScoreRings } from '@/components/ai/ScoreRings';
import { Waiting } from '@/components/ai/Waiting';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useAiAllowance } from '@/hooks/ai/use-ai-allowance';
import { usePlanAnalysis } from '@/hooks/ai/use-plan-analysis';
import { useRecord } from '@/hooks/use-records';
import type { Plan } from '@/types/records';
import { isOutOfDate } from '@/utils/analysis/analysis';
import { inOrder } from '@/utils/edits/ordered-items';

const TITLE = 'Analysis';
const ORIGINS = {
  ai: { label: 'AI review' },
  heuristic: { label: 'Checked on this device', icon: 'smartphone' },
} as const;
const FALLBACK_CAUSES = {
  offline: 'there was no connection',
  limit: 'the daily limit had been reached',
  failed: 'it gave no usable answer',
};

interface Props {
  planId: string;
  /** Called after the sheet has closed itself. */
  onJumpToBlock: (blockId: string) => void;
  onClose: () => void;
}

function PlanAnalysis({ plan, onJumpToBlock, onClose }: Omit<Props, 'planId'> & { plan: Plan }): ReactNode {
  const { isWaiting, error, analyze, cancel, cureFor } = usePlanAnalysis(plan);
  const allowance = useAiAllowance();
  const { analysis } = plan;

  // A saved AI review opens as it is, so that working through its findings costs no requests.
  const onOpen = useEffectEvent(() => analysis?.source !== 'ai' && analyze());
  useEffect(() => void onOpen(), []);

  function jump(blockId: string): void {
    onClose();
    onJumpToBlock(blockId);
  }

  if (isWaiting || !analysis) {
    return (
      <Sheet title={TITLE} page="waiting" onClose={onClose}>
        <Waiting label="Reviewing your plan…" onCancel={analysis ? cancel : onClose} />
      </Sheet>
    );
  }
  const isStale = isOutOfDate(plan);
  const footer = (
    <>
      {error ? <RequestFailure error={error} allowance={allowance} /> : <AllowanceNote {...allowance} />}
      <Button
        label="Analyze again"
        icon="refresh-cw"
        variant={isStale ? 'primary' : 'secondary'}
        onPress={analyze}
      />
    </>
  );
  return (
    <Sheet title={TITLE} page="result" onClose={onClose} footer={footer}>
      {isStale && (
        <Banner
          tone="caution"
          icon="clock"
          message="Out of date"
          detail="The plan has changed since this review."
        />
      )}
      <AiCard {...ORIGINS[analysis.source]}>
        <ScoreRings analysis={analysis} />
        {analysis.fallbackReason && (
          <Text
            variant="small"
            centered
          >{`The AI didn't review this plan, because ${FALLBACK_CAUSES[analysis.fallbackReason]}.`}</Text>
        )}
      </AiCard>
      <Section title="Findings">
        {analysis.findings.length === 0 && (
          <Banner
            tone="good"
            message="Nothing to flag"
            detail="The plan's shape, load and drills suit this team."
          />
        )}
        {analysis.findings.map((finding, index) => (
          <FindingCard
            key={index}
            finding={finding}
            block={plan.blocks[finding.blockId ?? '']}
            cure={cureFor(finding)}
            onJump={jump}
          />
        ))}
      </Section>
      <Section title="Intensity">
        <Card>
          <IntensityChart blocks={inOrder(plan.blocks)} />
        </Card>
      </Section>
    </Sheet>
  );
}

export function AnalysisSheet({ planId, ...events }: Props): ReactNode {
  const plan = useRecord('plans', planId);
  if (!plan) return null;
  if (Object.keys(plan.blocks).length > 0) return <PlanAnalysis plan={plan} {...events} />;
  return (
    <Sheet title={TITLE} onClose={events.onClose}>
      <EmptyState
        icon="activity"
        title="Nothing to analyze"
        message="Add a few blocks, then check their flow and workload here."
      >
        <Button label="Back to the plan" variant="primary" onPress={events.onClose} />
      </EmptyState>
    </Sheet>
  );
}

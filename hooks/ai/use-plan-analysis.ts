import { useAiRequest } from '@/hooks/ai/use-ai-request';
import { useReadMaterial } from '@/hooks/ai/use-read-material';
import { showUndo } from '@/hooks/notices';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useTable } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useIsOnline, useWorkspace } from '@/hooks/use-workspace';
import type { Analysis, Finding } from '@/types/plan';
import type { Plan } from '@/types/records';
import { daysToCompetition } from '@/utils/ai/season-context';
import { heuristicAnalysis, isOutOfDate, isSameFinding } from '@/utils/analysis/analysis';
import { applyCure } from '@/utils/analysis/cures';
import { type Cure, ruleFindings } from '@/utils/analysis/rule-findings';
import type { CallError } from '@/utils/call-error';
import { updateRecord } from '@/utils/edits/changes';

const CURE_WORDS: Record<Cure, { label: string; done: string }> = {
  addWarmup: { label: 'Add a warmup', done: 'Warmup added' },
  addCooldown: { label: 'Add a cooldown', done: 'Cooldown added' },
  breakUpRun: { label: 'Add a water break', done: 'Water break added' },
  fitToTarget: { label: 'Fit to target', done: 'Fitted to the target' },
};

interface PlanAnalysis {
  readonly isWaiting: boolean;
  readonly error: CallError | null;
  analyze(): void;
  cancel(): void;
  /** Undefined unless the finding still holds and has a mechanical cure. */
  cureFor(finding: Finding): { label: string; apply: () => void } | undefined;
}

export function usePlanAnalysis(plan: Plan): PlanAnalysis {
  const { uid } = useWorkspace();
  const save = useSave();
  const isOnline = useIsOnline();
  const request = useAiRequest('analyzePlan');
  const readMaterial = useReadMaterial();
  const events = useSeasonRecords('events', plan.seasonId);
  const context = {
    plan,
    drills: useTable('drills'),
    daysToCompetition: daysToCompetition(events, plan.date),
  };
  const current = ruleFindings(context);

  const store = (analysis: Analysis): void => void save(updateRecord('plans', plan.id, { analysis }));

  function fallBack(reason: CallError['reason']): void {
    // A review of these very blocks already holds all that the heuristic would say.
    if (plan.analysis?.source === 'ai' && !isOutOfDate(plan)) return;
    store(
      heuristicAnalysis(context, reason === 'offline' || reason === 'limit' ? reason : 'failed', Date.now()),
    );
  }

  return {
    isWaiting: request.isPending && isOnline,
    error: request.error,
    cancel: request.cancel,
    analyze() {
      // Being offline is only a hint: the heuristic shows at once, and gives way if the server does answer.
      if (!isOnline) fallBack('offline');
      request.send(
        { ownerId: plan.ownerId, planId: plan.id },
        store,
        ({ reason }) => isOnline && fallBack(reason),
      );
    },
    cureFor(finding) {
      const cure = current.find((other) => isSameFinding(other, finding))?.cure;
      if (!cure) return undefined;
      const apply = (): void => {
        request.cancel();
        const { library } = readMaterial(plan, plan);
        const { changes, undo } = applyCure(cure, finding.blockId, { ...context, uid, library });
        if (save(changes, plan.ownerId)) showUndo(CURE_WORDS[cure].done, () => save(undo, plan.ownerId));
      };
      return { label: CURE_WORDS[cure].label, apply };
    },
  };
}

import type { LibraryDrill } from '@/types/ai';
import type { RecordChange } from '@/types/edit';
import type { Block } from '@/types/plan';
import type { Plan, Tables } from '@/types/records';
import { fittedTo } from '@/utils/ai/draft-edits';
import { analysisAfterCure } from '@/utils/analysis/analysis';
import type { Cure, PlanInContext } from '@/utils/analysis/rule-findings';
import { hardRuns, isHard, MOST_HARD_IN_A_ROW } from '@/utils/analysis/workload';
import { rankDrills } from '@/utils/builder/candidates';
import { topicsFor } from '@/utils/builder/topics';
import { applyChange } from '@/utils/edits/apply-change';
import { changeRecord, updateRecord } from '@/utils/edits/changes';
import { inOrder, removeItem } from '@/utils/edits/ordered-items';
import { blockForDrill, type NewBlock, newBlock } from '@/utils/plan/blocks';
import { linkDrill } from '@/utils/plan/link-drill';
import { addBlock, updateBlock } from '@/utils/plan/plan-changes';

const WATER_BREAK = { title: 'Water break', minutes: 2 };

interface CureContext extends PlanInContext<Plan> {
  readonly uid: string;
  readonly drills: Tables['drills'];
  readonly library: readonly LibraryDrill[];
}

/** `undo` reverses only what the cure did, so it keeps what another coach has changed since. */
interface Reversible {
  readonly changes: RecordChange[];
  readonly undo: RecordChange[];
}

const removal = (plan: Plan, { id }: NewBlock): RecordChange =>
  changeRecord('plans', plan.id, removeItem('blocks', id));

/** A drill from the library that suits the team, or a plain block where there is none. */
function addGentleBlock(
  kind: 'warmup' | 'cooldown',
  { plan, uid, drills, library }: CureContext,
): Reversible {
  const gentle = library.filter((drill) => drill.kind === kind && !isHard(drill));
  const material = { library: gentle, recentDrillIds: [], season: null };
  const drill = rankDrills(plan, material, topicsFor(plan.focusTags, null))[0]?.drill;
  const link = drill && linkDrill(drill, plan, uid, drills);
  const block = link ? blockForDrill(drill, link.drillId) : newBlock(kind);
  return { changes: [...(link?.changes ?? []), addBlock(plan, block)], undo: [removal(plan, block)] };
}

function breakUpRun({ plan }: CureContext, firstBlockId: string | null): Reversible {
  const blocks = inOrder(plan.blocks);
  const run = hardRuns(blocks).find(([first]) => first!.id === firstBlockId) ?? [];
  const breaks = run
    .filter((_, position) => position > 0 && position % MOST_HARD_IN_A_ROW === 0)
    .map((next) => ({ block: newBlock('cooldown', WATER_BREAK), index: blocks.indexOf(next) }));
  return {
    changes: breaks.map(({ block, index }) => addBlock(plan, block, index)),
    undo: breaks.map(({ block }) => removal(plan, block)),
  };
}

function fitToTarget({ plan }: CureContext): Reversible {
  const blocks = inOrder(plan.blocks);
  const setMinutes = ({ id, minutes }: Block): RecordChange => updateBlock(plan.id, id, { minutes });
  return {
    changes: (fittedTo(blocks, plan.targetMinutes) ?? []).map(setMinutes),
    undo: blocks.map(setMinutes),
  };
}

const CURES: Record<Cure, (context: CureContext, blockId: string | null) => Reversible> = {
  addWarmup: (context) => addGentleBlock('warmup', context),
  addCooldown: (context) => addGentleBlock('cooldown', context),
  breakUpRun,
  fitToTarget,
};

/** One edit that mends the plan and brings its saved findings in line. */
export function applyCure(cure: Cure, blockId: string | null, context: CureContext): Reversible {
  const { plan } = context;
  const { changes, undo } = CURES[cure](context, blockId);
  const { ownerId, updatedBy, updatedAt } = plan;
  const cured = changes
    .filter(({ kind }) => kind === 'plans')
    .reduce(
      (current, change) => applyChange(current, change, { ownerId, updatedBy, updatedAt }) as Plan,
      plan,
    );
  const analysis = plan.analysis && analysisAfterCure(plan.analysis, context, { ...context, plan: cured });
  return {
    changes: [...changes, updateRecord('plans', plan.id, { analysis })],
    undo: [...undo, updateRecord('plans', plan.id, { analysis: plan.analysis })],
  };
}

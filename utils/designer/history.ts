import isEqual from 'fast-deep-equal';
import type { Drill } from '@/types/records';
import { type Action, type Design, shownStep, withEditor } from '@/utils/designer/editor';
import { replay } from '@/utils/designer/replay';
import { inOrder } from '@/utils/edits/ordered-items';

const UNDO_DEPTH = 500;
const TYPED_DETAILS = ['name', 'description', 'coachingPoints', 'equipment', 'minutes', 'players', 'sport'];

function runOf(design: Design, action: Action): string | null {
  const { activity, selectedId } = design.editor;
  if (activity.state === 'labelling' || action.type === 'endLabel') return 'label';
  if (action.type === 'nudge') return `nudge ${selectedId}`;
  if (action.type === 'caption') return `caption ${shownStep(design).id}`;
  return (action.type === 'details' && TYPED_DETAILS.find((field) => field in action.values)) || null;
}

/** Notes what an action did to the drill, so that it can be undone. */
export function remember(before: Drill, design: Design, action: Action): Design {
  const { drill: after, editor } = design;
  const run = runOf(design, action);
  const continued = run !== null && run === editor.run ? editor.past.at(-1) : undefined;
  const openRun = action.type === 'endLabel' ? null : run;
  if (isEqual(before, after))
    return withEditor({ drill: before, editor }, { run: continued ? openRun : null });

  const earlier = continued ? editor.past.slice(0, -1) : editor.past.slice(1 - UNDO_DEPTH);
  // Rewinding only this coach's part of the run keeps what others did meanwhile out of the revision.
  const start = continued ? replay(before, continued.after, continued.before) : before;
  // A run that ends where it began leaves nothing to undo.
  if (isEqual(start, after)) return withEditor(design, { past: earlier, future: [], run: null });
  return withEditor(design, { past: [...earlier, { before: start, after }], future: [], run: openRun });
}

/** The coach sees what was undone: a step that changed, or the one before a step that has gone. */
function stepToShow(design: Design, after: Drill): string | null {
  const before = inOrder(design.drill.steps);
  const shown = shownStep(design);
  const changed = inOrder(after.steps).filter((step) => !isEqual(step, design.drill.steps[step.id]));
  if (changed.length > 0) return (changed.find(({ id }) => id === shown.id) ?? changed[0]!).id;
  return after.steps[shown.id] ? shown.id : (before[before.indexOf(shown) - 1]?.id ?? null);
}

/** Takes back the latest revision on one stack, and puts what that really changed on the other. */
export function travel({ drill, editor }: Design, way: 'undo' | 'redo'): Design {
  const [source, target] = way === 'undo' ? (['past', 'future'] as const) : (['future', 'past'] as const);
  const revision = editor[source].at(-1);
  if (!revision) return { drill, editor };
  const after = replay(drill, revision.after, revision.before);
  const made = isEqual(drill, after) ? [] : [{ before: drill, after }];
  return withEditor(
    { drill: after, editor },
    {
      [source]: editor[source].slice(0, -1),
      [target]: [...editor[target], ...made],
      run: null,
      stepId: stepToShow({ drill, editor }, after),
    },
  );
}

import type { DiagramObject, DrillFields, Line, LineKind, ObjectType, Point, Step } from '@/types/drill';
import type { Drill } from '@/types/records';
import { BLANK_STEPS } from '@/utils/drill/new-drill';
import { inOrder } from '@/utils/edits/ordered-items';

export type Tool =
  | { readonly name: 'select' }
  /** The next tap says where the selected object goes. */
  | { readonly name: 'move' }
  | { readonly name: 'object'; readonly type: ObjectType }
  | { readonly name: 'line'; readonly kind: LineKind };

/** What the coach is in the middle of. A drag changes the drill only when it ends. */
export type Activity =
  | { readonly state: 'idle' | 'labelling' | 'playing' }
  | { readonly state: 'placing'; readonly object: DiagramObject }
  | { readonly state: 'dragging' | 'rotating'; readonly objectId: string }
  | { readonly state: 'drawing'; readonly kind: LineKind }
  /** `line` already holds the point at `index`, even if this drag is what adds it. */
  | { readonly state: 'reshaping'; readonly line: Line; readonly index: number };

export interface Revision {
  readonly before: Drill;
  readonly after: Drill;
}

/** Everything about an open designer that is not stored in the drill. */
export interface Editor {
  readonly stepId: string | null;
  readonly selectedId: string | null;
  readonly tool: Tool;
  readonly activity: Activity;
  readonly past: readonly Revision[];
  readonly future: readonly Revision[];
  /** Names the text being typed or the object being nudged, so that the whole run is one undo. */
  readonly run: string | null;
  /** Why the last action changed nothing. */
  readonly refusal: string | null;
}

export interface Design {
  readonly drill: Drill;
  readonly editor: Editor;
}

export type DetailValues = Partial<Omit<DrillFields, 'steps' | 'groupId' | 'feedback' | 'starterId'>>;

/** A place on the canvas, and how many screen points one canvas unit covers just now. */
export interface Touch {
  readonly at: Point;
  readonly zoom: number;
}

export type GestureAction =
  | ({ readonly type: 'tap' | 'dragStart' } & Touch)
  | { readonly type: 'dragEnd'; readonly trail: readonly Point[]; readonly zoom: number }
  | ({ readonly type: 'drop'; readonly objectType: ObjectType } & Touch);

export type SelectionAction =
  | { readonly type: 'delete' | 'duplicate' | 'turn' | 'straighten' | 'startLabel' | 'endLabel' }
  | { readonly type: 'nudge'; readonly by: Point }
  | { readonly type: 'label'; readonly label: string }
  | { readonly type: 'restyle'; readonly kind: LineKind };

export type StepAction =
  | { readonly type: 'addStep'; readonly from: 'blank' | 'copy' | 'outcome' }
  | { readonly type: 'showStep'; readonly id: string }
  | { readonly type: 'moveStep'; readonly id: string; readonly toIndex: number }
  | { readonly type: 'caption'; readonly caption: string }
  | { readonly type: 'deleteStep' | 'play' | 'stepPlayed' };

export type Action =
  | GestureAction
  | SelectionAction
  | StepAction
  | { readonly type: 'undo' | 'redo' | 'mirror' | 'stop' | 'addItem' }
  | { readonly type: 'select'; readonly id: string | null }
  | { readonly type: 'tool'; readonly tool: Tool }
  | { readonly type: 'details'; readonly values: DetailValues };

export type Dispatch = (action: Action) => void;

export const IDLE: Activity = { state: 'idle' };
export const SELECT_TOOL: Tool = { name: 'select' };

export const FIRST_EDITOR: Editor = {
  stepId: null,
  selectedId: null,
  tool: SELECT_TOOL,
  activity: IDLE,
  past: [],
  future: [],
  run: null,
  refusal: null,
};

/** Two coaches can each delete one of the last two steps, which leaves a blank one to draw on. */
export function stepsOf({ steps }: DrillFields): Record<string, Step> {
  return Object.keys(steps).length > 0 ? steps : BLANK_STEPS;
}

export function shownStep({ drill, editor }: Design): Step {
  const steps = inOrder(stepsOf(drill));
  return steps.find(({ id }) => id === editor.stepId) ?? steps[0]!;
}

export function selectionOf(design: Design): { object?: DiagramObject; line?: Line } {
  const { objects, lines } = shownStep(design);
  const isSelected = ({ id }: { id: string }): boolean => id === design.editor.selectedId;
  return { object: objects.find(isSelected), line: lines.find(isSelected) };
}

export function withEditor({ drill, editor }: Design, values: Partial<Editor>): Design {
  return { drill, editor: { ...editor, ...values } };
}

export function withSteps({ drill, editor }: Design, changed: readonly Step[]): Design {
  const steps = { ...stepsOf(drill), ...Object.fromEntries(changed.map((step) => [step.id, step])) };
  return { drill: { ...drill, steps }, editor };
}

export function addLine(design: Design, line: Line): Design {
  const step = shownStep(design);
  return withSteps(design, [{ ...step, lines: [...step.lines, line] }]);
}

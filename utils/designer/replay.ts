import isEqual from 'fast-deep-equal';
import type { Step } from '@/types/drill';
import type { Drill } from '@/types/records';
import { withEndsMended } from '@/utils/designer/lines';

// Each function makes the change `from` → `to` on `now`, and leaves alone whatever someone else has changed since.

function replayValue<Value>(now: Value, from: Value, to: Value): Value {
  return isEqual(now, from) ? to : now;
}

function replayFields<Fields extends object>(now: Fields, from: Fields, to: Fields): Fields {
  const names = Object.keys(now) as (keyof Fields)[];
  return Object.fromEntries(
    names.map((name) => [name, replayValue(now[name], from[name], to[name])]),
  ) as Fields;
}

function replayItems<Item extends { id: string }>(
  now: readonly Item[],
  from: readonly Item[],
  to: readonly Item[],
  replayItem: (now?: Item, from?: Item, to?: Item) => Item | undefined = replayValue,
): Item[] {
  const ids = new Set([...to, ...now].map(({ id }) => id));
  return [...ids].flatMap((id) => {
    const versions = [now, from, to].map((items) => items.find((item) => item.id === id));
    return replayItem(...versions) ?? [];
  });
}

function replayStep(now?: Step, from?: Step, to?: Step): Step | undefined {
  if (!now || !from || !to || isEqual(now, from)) return replayValue(now, from, to);
  if (isEqual(from, to)) return now;
  return withEndsMended({
    ...replayFields(now, from, to),
    objects: replayItems(now.objects, from.objects, to.objects),
    lines: replayItems(now.lines, from.lines, to.lines),
  });
}

/** How undo and redo reach a drill that another coach may have worked on in between. */
export function replay(now: Drill, from: Drill, to: Drill): Drill {
  const steps = replayItems(
    Object.values(now.steps),
    Object.values(from.steps),
    Object.values(to.steps),
    replayStep,
  );
  return { ...replayFields(now, from, to), steps: Object.fromEntries(steps.map((step) => [step.id, step])) };
}

import type { BlockKind } from '@/types/fields';
import type { PublicDrill, PublicSlot, SharedPlan } from '@/types/share-public';
import { capitalize, formatLongDay, formatTime, joinFacts } from '@/utils/format';
import { blockStartTimes } from '@/utils/plan/blocks';
import { formatDaysAway, formatHours, formatWhen } from '@/utils/season/wording';
import type { Family, Sighting } from '@/utils/share/family';
import { datePart, timePart } from '@/utils/wall-clock';

// What both viewers show, in words. They add only layout.

export interface SlotView {
  /** "Tomorrow" */
  readonly daysAway: string;
  readonly day: string;
  readonly hours: string;
  readonly place: string;
  /** Set when the time or place isn't what this device last showed. */
  readonly change: { readonly message: string; readonly detail: string } | null;
}

const placeName = ({ location: { name, area } }: Sighting): string =>
  [name, area.trim()].filter(Boolean).join(', ');

function changeBetween(before: Sighting, now: Sighting): SlotView['change'] {
  const when = datePart(before.start) === datePart(now.start) ? formatHours : formatWhen;
  const [time, place] = [when, placeName].map((words) => words(before) !== words(now) && words(before));
  const changed = [time && 'time', place && 'place'].filter(Boolean).join(' and ');
  return changed
    ? { message: `${capitalize(changed)} changed`, detail: `Was ${joinFacts(time, place)}` }
    : null;
}

export function slotView(slot: PublicSlot, { dates }: Family, today: string): SlotView {
  const before = dates[slot.id]?.before;
  return {
    daysAway: datePart(slot.end) < today ? 'Finished' : formatDaysAway(today, slot.start),
    day: formatLongDay(slot.start),
    hours: formatHours(slot),
    place: placeName(slot),
    change: before && !slot.cancelled ? changeBetween(before, slot) : null,
  };
}

export interface DrillView extends PublicDrill {
  readonly hasInstructions: boolean;
}

export interface BlockView {
  readonly time: string;
  readonly title: string;
  readonly kind: BlockKind;
  readonly facts: string;
  readonly notes: string;
  readonly drill: DrillView | null;
  readonly stations: readonly { label: string; title: string; drill: DrillView | null }[];
}

/** Without a name that repeats the heading above it, or steps in which nothing is drawn or said. */
function drillView(drill: PublicDrill | undefined, heading: string): DrillView | null {
  if (!drill) return null;
  const { name, description, coachingPoints, equipment } = drill;
  return {
    ...drill,
    name: name.trim() === heading ? '' : name,
    steps: drill.steps.filter(
      ({ objects, lines, caption }) => objects.length + lines.length + caption.length > 0,
    ),
    hasInstructions: description.trim().length + coachingPoints.length + equipment.length > 0,
  };
}

export function blockViews({ start, blocks, drills }: SharedPlan): BlockView[] {
  const times = blockStartTimes(timePart(start), blocks);
  return blocks.map(({ title, kind, minutes, notes, drill, stations }, index) => ({
    time: formatTime(times[index]!),
    title,
    kind,
    facts: joinFacts(
      stations.length > 0 ? `${stations.length} stations` : capitalize(kind),
      `${minutes} min`,
    ),
    notes: notes.trim(),
    drill: drillView(drills[drill ?? -1], title),
    stations: stations.map((station, position) => {
      const linked = drills[station.drill ?? -1];
      const heading = station.title.trim() || linked?.name.trim() || '';
      return {
        label: joinFacts(`Station ${position + 1}`, station.area.trim()),
        title: heading,
        drill: drillView(linked, heading),
      };
    }),
  }));
}

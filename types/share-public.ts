import type { Court, Step } from '@/types/drill';
import type { BlockKind } from '@/types/fields';

// Everything that someone with no account can be sent. A field added here is published.

export interface PublicAthlete {
  readonly id: string;
  /** "Maya C." */
  readonly name: string;
}

export type PublicStep = Pick<Step, 'caption' | 'objects' | 'lines'>;

export interface PublicDrill {
  readonly name: string;
  readonly description: string;
  readonly coachingPoints: readonly string[];
  readonly equipment: readonly string[];
  readonly court: Court;
  readonly steps: readonly PublicStep[];
}

interface PublicStation {
  readonly title: string;
  readonly area: string;
  /** A position in the plan's `drills`. */
  readonly drill: number | null;
}

export interface PublicBlock {
  readonly title: string;
  readonly kind: BlockKind;
  readonly minutes: number;
  readonly notes: string;
  readonly drill: number | null;
  readonly stations: readonly PublicStation[];
}

/** When and where something happens. Times are wall-clock `YYYY-MM-DDTHH:mm`. */
export interface PublicSlot {
  readonly id: string;
  readonly title: string;
  readonly start: string;
  readonly end: string;
  readonly allDay: boolean;
  readonly cancelled: boolean;
  readonly teamNote: string;
  readonly location: { readonly name: string; readonly address: string; readonly area: string };
}

export interface SharedPlan extends PublicSlot {
  readonly sport: string;
  readonly blocks: readonly PublicBlock[];
  readonly drills: readonly PublicDrill[];
  /** Null when no roster group is linked. */
  readonly athletes: readonly PublicAthlete[] | null;
}

export interface TeamDate extends PublicSlot {
  readonly type: 'practice' | 'competition';
  /** Whether there are blocks that families may read. */
  readonly hasPlan: boolean;
  /** A position in the schedule's `rosters`. Null where no attendance is taken. */
  readonly roster: number | null;
}

export interface TeamSchedule {
  readonly name: string;
  readonly sport: string;
  readonly timeZone: string;
  readonly calendarToken: string;
  readonly dates: readonly TeamDate[];
  /** How many more follow the last of `dates`. */
  readonly laterCount: number;
  readonly athletes: readonly PublicAthlete[];
  /** Lists of athlete ids. Most seasons have one, which every practice shares. */
  readonly rosters: readonly (readonly string[])[];
}

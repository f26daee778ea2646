import { LIMITS } from '@/constants/limits';
import { ImportError } from '@/utils/import/source';
import type { ScheduleRow, SkippedRow } from '@/utils/import/types';

/** In the season's zone. */
export interface When {
  readonly start: string;
  readonly end: string | null;
  readonly allDay: boolean;
}

/** An event as its file gives it. */
export interface Draft
  extends When, Pick<ScheduleRow, 'title' | 'cancelled' | 'location' | 'address' | 'area' | 'teams'> {
  /** The file's own id for it. */
  readonly key: string | null;
  /** The file's own word for its type. */
  readonly category: string;
}

export interface Reading {
  readonly drafts: Draft[];
  readonly skipped: SkippedRow[];
  readonly notices: string[];
}

/** Skips one row or event, with this message as the reason. An `ImportError` stops the whole file. */
export class RowError extends Error {}

export function assertEventCount(count: number): void {
  if (count <= LIMITS.eventsPerImport) return;
  throw new ImportError(
    `An import can hold at most ${LIMITS.eventsPerImport.toLocaleString('en-US')} events, repeats included. Export one team or a shorter span of dates.`,
  );
}

export function wholeDays(firstDate: string, lastDate: string): When {
  return { start: `${firstDate}T00:00`, end: `${lastDate}T23:59`, allDay: true };
}

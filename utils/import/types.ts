import type { FieldsOf } from '@/types/records';

/** Pasted text, or a picked file. */
export type ImportSource =
  { readonly text: string } | { readonly fileName: string; readonly bytes: Uint8Array };

export interface TableRow {
  /** As a spreadsheet numbers it. */
  readonly number: number;
  readonly cells: readonly string[];
}

/** Holds no blank rows. Text has one sheet, with no name. */
export interface Sheet {
  readonly name: string;
  readonly rows: readonly TableRow[];
  /** Its commas were typed, with a space after each, as in "Chen, Maya". */
  readonly isProse: boolean;
}

export interface SkippedRow {
  /** In a calendar file, the event's place among the events. */
  readonly row: number;
  readonly text: string;
  readonly reason: string;
}

interface SheetChoice {
  /** The names of a workbook's sheets that hold anything. */
  readonly sheets: string[];
  readonly sheet: string;
}

export interface ImportColumn {
  readonly index: number;
  readonly header: string;
  readonly sample: string;
}

export type RosterField = 'name' | 'firstName' | 'lastName' | 'jersey' | 'position';

/** The index of each field's column. */
export type RosterMapping = Readonly<Record<RosterField, number | null>>;

export interface ImportedAthlete extends FieldsOf<'athletes'> {
  readonly row: number;
  readonly duplicate: { of: 'file'; row: number } | { of: 'roster'; athleteId: string } | null;
}

export interface RosterPreview extends SheetChoice {
  readonly columns: ImportColumn[];
  readonly mapping: RosterMapping;
  readonly athletes: ImportedAthlete[];
  readonly skipped: SkippedRow[];
  /** Why the coach has to choose the name column. */
  readonly problem: string | null;
}

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ScheduleOptions {
  /** The season's IANA zone, in which every time is returned. */
  readonly zone: string;
  /** The season's dates. They place dates that have no year, and `until` ends an endless repeat. */
  readonly from?: string;
  readonly until?: string;
  readonly dateOrder?: DateOrder;
  readonly sheet?: string;
}

export interface ScheduleRow extends Pick<
  FieldsOf<'events'>,
  'title' | 'start' | 'end' | 'allDay' | 'cancelled' | 'type' | 'area'
> {
  readonly importKey: string;
  /** The file gave no end, so a length that the coach has set since is kept. */
  readonly endAssumed: boolean;
  readonly location: string;
  readonly address: string;
  readonly teams: string[];
}

export interface SchedulePreview extends SheetChoice {
  readonly status: 'ready';
  readonly rows: ScheduleRow[];
  readonly teams: string[];
  readonly skipped: SkippedRow[];
  /** What was assumed on the coach's behalf. */
  readonly notices: string[];
}

export interface DateOrderQuestion {
  readonly status: 'ask-date-order';
  readonly message: string;
  readonly sample: string;
  readonly readings: Record<DateOrder, string>;
}

export type ScheduleResult = SchedulePreview | DateOrderQuestion;

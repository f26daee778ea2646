import { EMPTY_TABLES } from '@/lib/sync/tables';
import type { Course, StarterDrill } from '@/types/content';
import type { CoachGroup } from '@/types/group';
import type { QueuedEdit } from '@/types/outbox';
import type { Tables } from '@/types/records';

export interface WorkspaceState {
  readonly tables: Tables;
  readonly groups: readonly CoachGroup[];
  /** Undefined until it has been downloaded once. */
  readonly courses: readonly Course[] | undefined;
  readonly starterDrills: readonly StarterDrill[] | undefined;
  /** Choices that stay on this device, such as the season on show. */
  readonly deviceValues: Readonly<Record<string, unknown>>;
  /** False while `tables` contains only the startup records. */
  readonly isLoaded: boolean;
  /** Until then, a missing profile may only be one that hasn't arrived. */
  readonly hasServerAnswered: boolean;
  /** False during a first sync, and after the mirror has been evicted or damaged until it is whole again. */
  readonly hasEveryRecord: boolean;
  /** What the latest sign suggests. Nothing waits on it. */
  readonly isOnline: boolean;
  readonly unsentCount: number;
  /** Storage has refused an edit, which now lives only in memory until it is sent. */
  readonly isStorageFull: boolean;
  readonly refused: readonly QueuedEdit[];
}

export const INITIAL_STATE: WorkspaceState = {
  tables: EMPTY_TABLES,
  groups: [],
  courses: undefined,
  starterDrills: undefined,
  deviceValues: {},
  isLoaded: false,
  hasServerAnswered: false,
  hasEveryRecord: false,
  isOnline: true,
  unsentCount: 0,
  isStorageFull: false,
  refused: [],
};

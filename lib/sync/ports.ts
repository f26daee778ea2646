import type { Edit, EditOutcome } from '@/types/edit';
import type { KindedRecord } from '@/types/records';
import type { TaskRunner } from '@/utils/async';

export interface ServerQuery {
  /** A collection, or one document. */
  readonly path: string;
  readonly where?: readonly (readonly [field: string, operator: '==' | 'array-contains', value: unknown])[];
  /** Milliseconds of server time. */
  readonly updatedAfter?: number;
}

export type ServerDocument = Readonly<{ id: string } & Record<string, unknown>>;

export interface Snapshot {
  /** Every document that the query matches now. */
  readonly ids: readonly string[];
  /** Those that are new or changed since the last snapshot. */
  readonly changed: readonly ServerDocument[];
}

export type Stop = () => void;

export interface Server {
  /** Rejects when no answer came, which says nothing about whether the edits were applied. */
  commit(edits: readonly Edit[]): Promise<EditOutcome[]>;
  /** Reports only what the server has confirmed, and starts again by itself after an error. */
  listen(query: ServerQuery, onSnapshot: (snapshot: Snapshot) => void, onDisconnect?: () => void): Stop;
  groupLinks(groupId: string): Promise<KindedRecord[]>;
  /** Cuts short the listeners' wait for their next try. */
  reconnect(): void;
}

/** The other browser tabs that share this device's storage. */
export interface Tabs {
  readonly exclusively: TaskRunner;
  announce(): void;
  onAnnouncement(listener: () => void): Stop;
}

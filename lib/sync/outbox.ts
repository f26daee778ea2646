import { FORMAT_VERSION, LIMITS } from '@/constants/limits';
import { DurableMap } from '@/lib/storage/durable-map';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import type { Edit, EditOutcome } from '@/types/edit';
import { type QueuedEdit, queuedEditSchema } from '@/types/outbox';
import type { KindedRecord } from '@/types/records';
import { newId } from '@/utils/ids';

const SEQUENCE_DIGITS = 15;

interface Listeners {
  /** Entries that have been added, changed or removed. */
  onChange(entries: readonly QueuedEdit[]): void;
  onWritten(isStored: boolean): void;
}

const isUnsent = ({ delivery }: QueuedEdit): boolean =>
  delivery.state === 'waiting' || delivery.state === 'sent';

/** Equal for two edits that set the same fields, so that the later leaves no trace of the earlier. */
function fieldsSet({ ownerId, changes, id }: Edit): string {
  const paths = changes.map((change) =>
    change.action === 'update' && change.changes.every(({ op }) => op === 'set')
      ? [change.kind, change.id, change.changes.map(({ path }) => path)]
      : id,
  );
  return JSON.stringify([ownerId, paths]);
}

/** The coach's edits, oldest first, from when they are made until the mirror shows them. */
export class Outbox {
  entries: readonly QueuedEdit[] = [];
  private readonly stored: DurableMap<QueuedEdit>;

  constructor(
    store: KeyValueStore,
    private readonly listeners: Listeners,
  ) {
    this.stored = new DurableMap(store, queuedEditSchema);
  }

  unsent(): QueuedEdit[] {
    return this.entries.filter(isUnsent);
  }

  /** Resolves to the entries that another tab has added, changed or removed. */
  async reload(): Promise<QueuedEdit[]> {
    await this.stored.reload();
    const before = new Set(this.entries);
    this.entries = this.stored.values();
    const arrived = this.entries.filter((entry) => !before.delete(entry));
    return [...before, ...arrived];
  }

  add(edit: Omit<Edit, 'id'>, results: KindedRecord[]): Promise<void> {
    const queuedAt = Date.now();
    // Ids sort in the order the edits were made, even if the clock has been put back.
    const last = Number(this.entries.at(-1)?.edit.id.slice(0, SEQUENCE_DIGITS)) || 0;
    const id = `${String(Math.max(queuedAt, last + 1)).padStart(SEQUENCE_DIGITS, '0')}-${newId()}`;
    const delivery = { state: 'waiting' } as const;
    return this.write([{ format: FORMAT_VERSION, edit: { id, ...edit }, queuedAt, results, delivery }], []);
  }

  remove(entries: readonly QueuedEdit[]): Promise<void> {
    return this.write([], entries);
  }

  /** The oldest edits, as many as one commit takes. Only the tab that is sending may call this. */
  async takeBatch(): Promise<Edit[]> {
    const batch: QueuedEdit[] = [];
    const overwritten: QueuedEdit[] = [];
    let writes = 0;
    this.unsent().forEach((entry, index, unsent) => {
      const next = unsent[index + 1];
      // An edit that was sent may still arrive. It has to go again, so that its receipt stops the latecomer.
      if (entry.delivery.state === 'waiting' && next && fieldsSet(entry.edit) === fieldsSet(next.edit)) {
        overwritten.push(entry);
        return;
      }
      writes += entry.edit.changes.length + 1;
      if (writes <= LIMITS.writesPerCommit && batch.length < LIMITS.editsPerCommit) batch.push(entry);
    });
    const firstSent = batch.filter(({ delivery }) => delivery.state === 'waiting');
    await this.write(
      firstSent.map((entry) => ({ ...entry, delivery: { state: 'sent' } })),
      overwritten,
    );
    return batch.map(({ edit }) => edit);
  }

  settle(outcomes: readonly EditOutcome[]): Promise<void> {
    const byEdit = new Map(outcomes.map((outcome) => [outcome.editId, outcome]));
    const settled = this.entries.flatMap((entry): QueuedEdit[] => {
      const outcome = byEdit.get(entry.edit.id);
      if (!outcome) return [];
      if ('refusal' in outcome)
        return [{ ...entry, delivery: { state: 'refused', refusal: outcome.refusal } }];
      return [{ ...entry, delivery: { state: 'acknowledged', revs: outcome.revs, at: Date.now() } }];
    });
    return this.write(settled, []);
  }

  private async write(kept: readonly QueuedEdit[], removed: readonly QueuedEdit[]): Promise<void> {
    if (kept.length + removed.length === 0) return;
    const written = this.stored.change([
      ...kept.map((entry) => [entry.edit.id, entry] as const),
      ...removed.map((entry) => [entry.edit.id, null] as const),
    ]);
    this.entries = this.stored.values();
    this.listeners.onChange([...kept, ...removed]);
    this.listeners.onWritten(
      await written.then(
        () => true,
        () => false,
      ),
    );
  }
}

import * as z from 'zod';
import { type KeyValueStore, parseJson } from '@/lib/storage/key-value-store';
import type { AnyRecord, RecordKind } from '@/types/records';
import { localDate, plusDays } from '@/utils/wall-clock';

const INDEX_KEY = 'startupIndex';
const RECENT_DAY_COUNT = 30;

const indexSchema = z.array(z.string());

/** Whether Home can display the record. `cutoffDate` is the earliest date that counts as recent. */
function isStartupRecord(kind: RecordKind, record: AnyRecord, cutoffDate: string): boolean {
  if (record.deleted) return false;
  switch (kind) {
    case 'drills':
    case 'ratings':
      return false;
    case 'plans':
    case 'focusAreas':
      return String(record.date) >= cutoffDate;
    case 'events':
      return String(record.end) >= cutoffDate;
    default:
      return true;
  }
}

/**
 * The storage keys of the records that Home needs. They are loaded first, so the time to Home doesn't grow
 * with past seasons. A stale index only changes the load order, because the full mirror is loaded next.
 */
export class StartupIndex {
  private readonly storageKeys = new Set<string>();
  private readonly cutoffDate = plusDays(localDate(), -RECENT_DAY_COUNT);
  private storedJson: string | null = null;

  constructor(private readonly cache: KeyValueStore) {}

  async readKeys(): Promise<string[]> {
    this.storedJson = await this.cache.read(INDEX_KEY);
    return indexSchema.safeParse(parseJson(this.storedJson)).data ?? [];
  }

  updateKey(storageKey: string, kind: RecordKind, record: AnyRecord): void {
    if (isStartupRecord(kind, record, this.cutoffDate)) this.storageKeys.add(storageKey);
    else this.storageKeys.delete(storageKey);
  }

  writeKeys(): void {
    const json = JSON.stringify([...this.storageKeys]);
    if (json === this.storedJson) return;
    this.storedJson = json;
    void this.cache.write([[INDEX_KEY, json]]);
  }
}

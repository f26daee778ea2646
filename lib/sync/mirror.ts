import { FORMAT_VERSION } from '@/constants/limits';
import type { KeyValueStore, StoreWrite } from '@/lib/storage/key-value-store';
import { decodeValidated, encodeValidated } from '@/lib/storage/validated-json';
import type { StartupIndex } from '@/lib/sync/startup-index';
import type { AnyRecord, KindedRecord, RecordKind } from '@/types/records';
import { parseStored, recordKey, splitRecordKey } from '@/utils/edits/records';

export const OWN_FEED = 'own';

/** The number of records parsed between yields to the event loop. */
const LOAD_BATCH_SIZE = 500;

type Feed = Map<string, AnyRecord>;

/** The records of one kind that are whole. A damaged one is left out, so that it can't take its list down. */
export function wholeRecords(kind: RecordKind, documents: readonly unknown[]): KindedRecord[] {
  return documents.flatMap((document) => {
    const record = parseStored(kind, document);
    return record ? { kind, record } : [];
  });
}

/**
 * The server's records as this device last saw them, tombstones included. Each belongs to the feed that
 * brought it, so that a group's content can be purged on leaving.
 */
export class Mirror {
  private readonly feeds = new Map<string, Feed>();

  constructor(
    private readonly cache: KeyValueStore,
    private readonly startupIndex: StartupIndex,
    private readonly onChange: (keys: string[]) => void,
  ) {}

  async loadStartupRecords(): Promise<void> {
    await this.loadKeys(await this.startupIndex.readKeys());
  }

  async loadAllRecords(): Promise<void> {
    const entries = await this.cache.entries('');
    for (const [index, [storageKey, text]] of entries.entries()) {
      this.restore(storageKey, text);
      if ((index + 1) % LOAD_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    }
    this.startupIndex.writeKeys();
  }

  /** Takes over what another tab has stored for these records. */
  async reload(keys: readonly string[]): Promise<void> {
    const storageKeys = keys.flatMap((key) =>
      [OWN_FEED, ...this.feedNames().filter((name) => this.feed(name).has(key))].map(
        (name) => `${name}|${key}`,
      ),
    );
    await this.loadKeys([...new Set(storageKeys)]);
  }

  get(key: string): AnyRecord | undefined {
    const own = this.feeds.get(OWN_FEED)?.get(key);
    if (own) return own;
    const copies = [...this.feeds.values()].flatMap((feed) => feed.get(key) ?? []);
    return copies.sort((first, second) => second.rev - first.rev)[0];
  }

  keys(): string[] {
    return [...this.feeds.values()].flatMap((feed) => [...feed.keys()]);
  }

  feedNames(): string[] {
    return [...this.feeds.keys()];
  }

  records(feedName: string, kind: RecordKind): AnyRecord[] {
    const prefix = recordKey(kind, '');
    const records: AnyRecord[] = [];
    this.feeds.get(feedName)?.forEach((record, key) => key.startsWith(prefix) && records.push(record));
    return records;
  }

  accept(feedName: string, records: readonly KindedRecord[]): void {
    const newer = records.filter(({ kind, record }) =>
      this.keepIfNewer(feedName, recordKey(kind, record.id), record),
    );
    this.publish(
      feedName,
      newer.map(({ kind, record }) => [recordKey(kind, record.id), encodeValidated(record)]),
    );
  }

  /** Purges the rest of the feed. */
  retain(feedName: string, keys: readonly string[]): void {
    const feed = this.feed(feedName);
    const kept = new Set(keys);
    const purged = [...feed.keys()].filter((key) => !kept.has(key));
    purged.forEach((key) => feed.delete(key));
    if (feed.size === 0) this.feeds.delete(feedName);
    this.publish(
      feedName,
      purged.map((key) => [key, null]),
    );
  }

  private feed(name: string): Feed {
    if (!this.feeds.has(name)) this.feeds.set(name, new Map());
    return this.feeds.get(name)!;
  }

  private keepIfNewer(feedName: string, key: string, record: AnyRecord): boolean {
    const feed = this.feed(feedName);
    if (record.rev <= (feed.get(key)?.rev ?? -1)) return false;
    feed.set(key, record);
    this.startupIndex.updateKey(`${feedName}|${key}`, splitRecordKey(key).kind, record);
    return true;
  }

  private async loadKeys(storageKeys: readonly string[]): Promise<void> {
    const texts = await this.cache.readMany(storageKeys);
    storageKeys.forEach((storageKey, index) => this.restore(storageKey, texts[index] ?? null));
  }

  private restore(storageKey: string, text: string | null): void {
    const [feedName = '', key = ''] = storageKey.split('|');
    const record = decodeValidated<AnyRecord>(text);
    if (record?.format === FORMAT_VERSION) this.keepIfNewer(feedName, key, record);
  }

  private publish(feedName: string, writes: StoreWrite[]): void {
    if (writes.length === 0) return;
    void this.cache.write(writes.map(([key, text]) => [`${feedName}|${key}`, text]));
    this.startupIndex.writeKeys();
    this.onChange(writes.map(([key]) => key));
  }
}

import { type KeyValueStore, parseJson, type StoreWrite } from '@/lib/storage/key-value-store';
import { type AnyRecord, type KindedRecord, type RecordKind, recordKindSchema } from '@/types/records';
import { parseStored, recordKey, splitRecordKey } from '@/utils/edits/records';

export const OWN_FEED = 'own';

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
    private readonly onChange: (keys: string[]) => void,
  ) {}

  async load(): Promise<void> {
    for (const [storageKey, text] of await this.cache.entries('')) this.restore(storageKey, text);
  }

  /** Takes over what another tab has stored for these records. */
  async reload(keys: readonly string[]): Promise<void> {
    const storageKeys = keys.flatMap((key) =>
      [OWN_FEED, ...this.feedNames().filter((name) => this.feed(name).has(key))].map(
        (name) => `${name}|${key}`,
      ),
    );
    await Promise.all(
      [...new Set(storageKeys)].map(async (key) => this.restore(key, await this.cache.read(key))),
    );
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
      newer.map(({ kind, record }) => [recordKey(kind, record.id), JSON.stringify(record)]),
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
    const isNewer = record.rev > (feed.get(key)?.rev ?? -1);
    if (isNewer) feed.set(key, record);
    return isNewer;
  }

  private restore(storageKey: string, text: string | null): void {
    const [feedName = '', key = ''] = storageKey.split('|');
    const kind = recordKindSchema.safeParse(splitRecordKey(key).kind).data;
    const record = kind && parseStored(kind, parseJson(text));
    if (record) this.keepIfNewer(feedName, key, record);
  }

  private publish(feedName: string, writes: StoreWrite[]): void {
    if (writes.length === 0) return;
    void this.cache.write(writes.map(([key, text]) => [`${feedName}|${key}`, text]));
    this.onChange(writes.map(([key]) => key));
  }
}

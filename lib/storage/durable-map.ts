import type * as z from 'zod';
import { type KeyValueStore, parseJson } from '@/lib/storage/key-value-store';
import { oneAtATime } from '@/utils/async';

interface Held<Value> {
  readonly text: string;
  readonly value: Value;
}

/**
 * A map with one storage key per entry, so that several tabs can share it. A change shows at once.
 * One that storage refuses stays in memory and is tried again with the next.
 */
export class DurableMap<Value> {
  private held = new Map<string, Held<Value> | null>();
  private readonly unwritten = new Map<string, Held<Value> | null>();
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly store: KeyValueStore,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** In the order of their keys. */
  values(): Value[] {
    return [...this.held.keys()].sort().flatMap((key) => this.held.get(key)?.value ?? []);
  }

  /** A null value removes its key. Rejects if storage refuses. */
  change(changes: readonly (readonly [string, Value | null])[]): Promise<void> {
    for (const [key, value] of changes) {
      const entry = value === null ? null : { text: JSON.stringify(value), value };
      this.held.set(key, entry);
      this.unwritten.set(key, entry);
    }
    return this.inTurn(async () => {
      const writing = [...this.unwritten];
      if (writing.length === 0) return;
      await this.store.write(writing.map(([key, entry]) => [key, entry?.text ?? null]));
      for (const [key, entry] of writing) {
        if (this.unwritten.get(key) === entry) this.unwritten.delete(key);
      }
    });
  }

  /** Picks up what other tabs have stored. An entry that doesn't parse is left where it is. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      const stored = (await this.store.entries('')).map(([key, text]) => {
        const known = this.held.get(key);
        if (known?.text === text) return [key, known] as const;
        const parsed = this.schema.safeParse(parseJson(text));
        return [key, parsed.success ? { text, value: parsed.data } : null] as const;
      });
      this.held = new Map([...stored, ...this.unwritten]);
    });
  }
}

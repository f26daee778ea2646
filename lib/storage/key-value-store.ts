/** Android's AsyncStorage writes a larger value, but then fails every read that includes it (2 MiB cursor window). */
export const MAX_VALUE_BYTES = 2_000_000;

/** A null value removes its key. */
export type StoreWrite = readonly [key: string, value: string | null];

/** Writes land in the order in which they are made. */
export interface KeyValueStore {
  read(key: string): Promise<string | null>;
  /** Returns the values in the order of `keys`. */
  readMany(keys: readonly string[]): Promise<(string | null)[]>;
  entries(prefix: string): Promise<(readonly [key: string, value: string])[]>;
  write(writes: readonly StoreWrite[]): Promise<void>;
  clear(prefix: string): Promise<void>;
}

/** The part of a store under one name. */
export function within(store: KeyValueStore, name: string): KeyValueStore {
  const scope = `${name}/`;
  return {
    read: (key) => store.read(scope + key),
    readMany: (keys) => store.readMany(keys.map((key) => scope + key)),
    entries: async (prefix) =>
      (await store.entries(scope + prefix)).map(([key, value]) => [key.slice(scope.length), value]),
    write: (writes) => store.write(writes.map(([key, value]) => [scope + key, value])),
    clear: (prefix) => store.clear(scope + prefix),
  };
}

/** Undefined when the stored text is missing or damaged. */
export function parseJson(stored: string | null): unknown {
  try {
    return JSON.parse(stored ?? '');
  } catch {
    return undefined;
  }
}

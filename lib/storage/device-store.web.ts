import { createStore, get, getMany, promisifyRequest } from 'idb-keyval';
import type { KeyValueStore } from '@/lib/storage/key-value-store';

// IndexedDB, because localStorage is full at about 1,900 plans.
const withStore = createStore('drillwright', 'entries');

const under = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function change(apply: (store: IDBObjectStore) => void): Promise<void> {
  return withStore('readwrite', (store) => {
    apply(store);
    // Committing now, and not when the page next idles, lets the write outlive a tab that is closing.
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
}

export const deviceStore: KeyValueStore = {
  read: async (key) => (await get<string>(key, withStore)) ?? null,
  readMany: async (keys) => (await getMany<string>([...keys], withStore)).map((value) => value ?? null),
  entries: (prefix) =>
    withStore('readonly', async (store) => {
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(under(prefix))),
        promisifyRequest<string[]>(store.getAll(under(prefix))),
      ]);
      return values.map((value, index) => [String(keys[index]), value] as const);
    }),
  write: (writes) =>
    change((store) =>
      writes.forEach(([key, value]) => (value === null ? store.delete(key) : store.put(value, key))),
    ),
  clear: (prefix) => change((store) => store.delete(under(prefix))),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { type KeyValueStore, MAX_VALUE_BYTES, type StoreWrite } from '@/lib/storage/key-value-store';
import { countUtf8Bytes } from '@/utils/byte-count';
import { splitIntoChunks } from '@/utils/lists';

/** `multiGet` deduplicates its keys in quadratic time. */
const MULTI_GET_CHUNK_SIZE = 250;

const hasValue = (entry: StoreWrite): entry is [string, string] => entry[1] !== null;

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readEntries(keys: readonly string[]): Promise<StoreWrite[]> {
  const entries: StoreWrite[] = [];
  for (const chunk of splitIntoChunks(keys, MULTI_GET_CHUNK_SIZE))
    entries.push(...(await AsyncStorage.multiGet(chunk)));
  return entries;
}

export const deviceStore: KeyValueStore = {
  read: (key) => AsyncStorage.getItem(key),
  readMany: async (keys) => (await readEntries(keys)).map(([, value]) => value),
  entries: async (prefix) => (await readEntries(await keysUnder(prefix))).filter(hasValue),
  async write(writes) {
    const kept = writes.filter(hasValue);
    for (const [key, value] of kept) {
      if (countUtf8Bytes(value) > MAX_VALUE_BYTES)
        throw new Error(`Value of ${key} exceeds ${MAX_VALUE_BYTES} bytes.`);
    }
    const removed = writes.filter((entry) => !hasValue(entry)).map(([key]) => key);
    // AsyncStorage rejects an empty list.
    await Promise.all([
      kept.length && AsyncStorage.multiSet(kept),
      removed.length && AsyncStorage.multiRemove(removed),
    ]);
  },
  clear: async (prefix) => deviceStore.write((await keysUnder(prefix)).map((key) => [key, null])),
};

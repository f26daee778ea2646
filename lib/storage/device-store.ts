import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore, StoreWrite } from '@/lib/storage/key-value-store';

const hasValue = (entry: StoreWrite): entry is [string, string] => entry[1] !== null;

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const deviceStore: KeyValueStore = {
  read: (key) => AsyncStorage.getItem(key),
  entries: async (prefix) => (await AsyncStorage.multiGet(await keysUnder(prefix))).filter(hasValue),
  async write(writes) {
    const kept = writes.filter(hasValue);
    const removed = writes.filter((entry) => !hasValue(entry)).map(([key]) => key);
    // AsyncStorage rejects an empty list.
    await Promise.all([
      kept.length && AsyncStorage.multiSet(kept),
      removed.length && AsyncStorage.multiRemove(removed),
    ]);
  },
  clear: async (prefix) => deviceStore.write((await keysUnder(prefix)).map((key) => [key, null])),
};

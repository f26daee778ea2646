/** Device storage in memory. Past `capacity` characters it refuses writes that would grow it. */
export function memoryStore(initial = {}) {
  const data = new Map(Object.entries(initial));
  const sizeOf = (entries) => [...entries].reduce((size, [, value]) => size + (value?.length ?? 0), 0);
  const store = {
    data,
    capacity: Infinity,
    read: async (key) => data.get(key) ?? null,
    readMany: async (keys) => keys.map((key) => data.get(key) ?? null),
    entries: async (prefix) => [...data].filter(([key]) => key.startsWith(prefix)),
    async write(writes) {
      const size = sizeOf(new Map([...data, ...writes]));
      if (size > store.capacity && size > sizeOf(data)) throw new Error('QuotaExceededError');
      writes.forEach(([key, value]) => (value === null ? data.delete(key) : data.set(key, value)));
    },
    clear: async (prefix) => [...data.keys()].forEach((key) => key.startsWith(prefix) && data.delete(key)),
    size: () => sizeOf(data),
  };
  return store;
}

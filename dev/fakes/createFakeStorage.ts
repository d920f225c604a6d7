export function createFakeStorage() {
  const items = new Map<string, string>();
  let remainingWriteCount = Infinity;

  function consumeWrite(key: string) {
    if (remainingWriteCount <= 0) {
      throw new Error(`failWrites() is active: cannot change key "${key}".`);
    }
    remainingWriteCount -= 1;
  }

  return {
    items,
    listKeys: async () => [...items.keys()],
    readItem: async (key: string) => items.get(key) ?? null,
    async writeItem(key: string, value: string) {
      consumeWrite(key);
      items.set(key, value);
    },
    async removeItem(key: string) {
      consumeWrite(key);
      items.delete(key);
    },
    /** Rejects every write and removal after the next `successCount`. */
    failWrites(successCount = 0) {
      remainingWriteCount = successCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
  };
}

import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export function createBrowserStorage(): KeyValueStorage {
  return {
    listKeys: async () => Object.keys(localStorage),
    readItem: async key => localStorage.getItem(key),
    writeItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  };
}

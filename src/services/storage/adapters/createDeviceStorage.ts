import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../KeyValueStorage';

/** Uses the library's default database, the only one that it excludes from iCloud backups. */
export function createDeviceStorage(): KeyValueStorage {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    readItem: key => AsyncStorage.getItem(key),
    writeItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
  };
}

import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/key-value-storage';

/**
 * Holds a home above the 5 MB of localStorage, which is AsyncStorage's backend in a browser.
 * It is not the default, because a page reload aborts the writes that are in flight.
 */
export function createLargeStorage(): KeyValueStorage {
  const store = createStore('hallway', 'values');

  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(storageKeys) {
      const values = await getMany<string>([...storageKeys], store);
      return storageKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (pairs) => setMany(pairs, store),
    multiRemove: (storageKeys) => delMany([...storageKeys], store),
  };
}

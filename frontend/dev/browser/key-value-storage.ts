import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/key-value-storage';

/** Uses IndexedDB, because AsyncStorage's browser backend, localStorage, holds only 5 MB. */
export function createBrowserStorage(): KeyValueStorage {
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

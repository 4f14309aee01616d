import { clear, createStore, del, get, set } from 'idb-keyval';
import type { SettingsStorage } from '../../src/platform/services';

export function createBrowserStorage(name: string): SettingsStorage {
  const store = createStore(name, 'items');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    clear: () => clear(store),
  };
}

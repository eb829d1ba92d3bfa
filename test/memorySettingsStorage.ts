import type { SettingsStorage } from '../src/services/settingsStorage/settingsStorage';

export function createMemorySettingsStorage(): SettingsStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}

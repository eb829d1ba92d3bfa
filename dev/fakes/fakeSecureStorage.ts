import type { SecureStorage } from '../../src/services/secureStorage/secureStorage';

/** The part of the browser's `Storage` that the fake needs. */
interface BackingStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

function createMemoryStorage(): BackingStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

/** Unencrypted. Pass `localStorage` to keep the values across a reload. */
export function createFakeSecureStorage(
  storage: BackingStorage = createMemoryStorage(),
): SecureStorage {
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async key => storage.removeItem(key),
  };
}

import type { CatalogueUpdates } from '../../src/services/catalogueUpdates/catalogueUpdates';

interface FakeCatalogueUpdates extends CatalogueUpdates {
  /** Acts as the server does after an import. */
  announceNewVersion(): void;
  isConnected(): boolean;
}

export function createFakeCatalogueUpdates(): FakeCatalogueUpdates {
  const listeners = new Set<(version: number) => void>();
  let version = 1;

  return {
    subscribeToVersion(listener) {
      listeners.add(listener);
      listener(version);
      return () => listeners.delete(listener);
    },
    announceNewVersion() {
      version += 1;
      listeners.forEach(listener => listener(version));
    },
    isConnected: () => listeners.size > 0,
  };
}

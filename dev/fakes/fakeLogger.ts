import type { Logger } from '../../src/services/logger/logger';

interface FakeLogger extends Logger {
  entries: { operation: string; error: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const entries: FakeLogger['entries'] = [];
  return {
    entries,
    logError: (operation, error) => entries.push({ operation, error }),
  };
}

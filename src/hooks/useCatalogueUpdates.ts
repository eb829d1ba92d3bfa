import { useEffect } from 'react';

import { startUpdateListener } from '../runtime/catalogueUpdates/updateListener';
import { useRuntime } from './useRuntime';

export function useCatalogueUpdates(): void {
  const runtime = useRuntime();
  useEffect(() => startUpdateListener(runtime), [runtime]);
}

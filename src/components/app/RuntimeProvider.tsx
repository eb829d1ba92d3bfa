import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { RuntimeContext } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { loadAppRuntime, type AppRuntime } from '../../runtime/appRuntime';
import { RecoveryView } from './RecoveryView';

/** Renders `children` once the stored data has loaded. */
export function RuntimeProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [runtime, setRuntime] = useState<AppRuntime>();
  const [hasFailed, setHasFailed] = useState(false);

  const loadRuntime = useCallback(() => {
    loadAppRuntime(services).then(setRuntime, () => setHasFailed(true));
  }, [services]);
  useEffect(loadRuntime, [loadRuntime]);

  if (!runtime) {
    return hasFailed ? <RecoveryView onRetry={loadRuntime} /> : null;
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}

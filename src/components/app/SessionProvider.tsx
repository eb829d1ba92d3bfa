import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SessionManager } from '../../store/session/sessionManager';
import { SessionContext } from '../../store/session/useSession';
import { hideToast } from '../../store/toast';
import { RecoveryView } from './RecoveryView';

interface SessionProviderProps {
  sessionManager: SessionManager;
  children: ReactNode;
}

/** Renders `children` while a session is loaded. An erase unmounts them, with all their state. */
export function SessionProvider({
  sessionManager,
  children,
}: SessionProviderProps) {
  const session = useStore(sessionManager.state);
  const [hasFailed, setHasFailed] = useState(false);

  const loadSession = useCallback(() => {
    sessionManager.loadSession().then(
      () => setHasFailed(false),
      error => {
        sessionManager.services.logger.logError('loadSession', error);
        setHasFailed(true);
      },
    );
  }, [sessionManager]);

  useEffect(() => {
    if (session) {
      session.signal.addEventListener('abort', hideToast);
    } else {
      loadSession();
    }
  }, [session, loadSession]);

  if (!session) {
    return hasFailed ? <RecoveryView onRetry={loadSession} /> : null;
  }
  return (
    <SessionContext key={session.id} value={session}>
      <QueryClientProvider client={session.queryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

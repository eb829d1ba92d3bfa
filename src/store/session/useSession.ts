import { createContext, useContext } from 'react';

import type { ViewerSession } from './viewerSession';

export const SessionContext = createContext<ViewerSession | null>(null);

export function useSession(): ViewerSession {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}

import { useCallback, useRef } from 'react';

import { prefetchConversation } from '../api/assistant';
import { getCachedWeatherSummary } from '../api/weather';
import { startConversation } from '../store/assistant/messaging';
import { useSession } from '../store/session/useSession';
import { reportSaveFailure } from '../store/toast';

/** Returns a function that starts a conversation with `text`, and resolves to whether it did. */
export function useStartConversation(
  onStarted: (conversationId: string) => void,
): (text: string) => Promise<boolean> {
  const session = useSession();
  const isStartingRef = useRef(false);

  return useCallback(
    async text => {
      async function openNewConversation(): Promise<void> {
        const conversationId = await startConversation(
          session,
          text,
          getCachedWeatherSummary(session),
        );
        await prefetchConversation(session, conversationId);
        onStarted(conversationId);
      }

      if (isStartingRef.current) {
        return false;
      }
      isStartingRef.current = true;
      const hasStarted = await reportSaveFailure(
        session,
        openNewConversation(),
      );
      isStartingRef.current = false;
      return hasStarted;
    },
    [session, onStarted],
  );
}

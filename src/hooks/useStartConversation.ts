import { useCallback, useRef } from 'react';

import { reportSaveFailure } from '../components/common/reportSaveFailure';
import { getConversationQuery } from '../runtime/ask/conversationQueries';
import { startConversation } from '../runtime/ask/messaging';
import { useRuntime } from './useRuntime';

/** Returns a function that starts a conversation with `text`, and resolves to whether it did. */
export function useStartConversation(
  onStarted: (conversationId: string) => void,
): (text: string) => Promise<boolean> {
  const runtime = useRuntime();
  const isStartingRef = useRef(false);

  return useCallback(
    async text => {
      async function openNewConversation(): Promise<void> {
        const conversationId = await startConversation(runtime, text);
        await runtime.queryClient.prefetchQuery(
          getConversationQuery(runtime, conversationId),
        );
        onStarted(conversationId);
      }

      if (isStartingRef.current) {
        return false;
      }
      isStartingRef.current = true;
      const hasStarted = await reportSaveFailure(openNewConversation());
      isStartingRef.current = false;
      return hasStarted;
    },
    [runtime, onStarted],
  );
}

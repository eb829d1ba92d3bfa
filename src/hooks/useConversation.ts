import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStoredConversation } from '../api/assistant';
import { useSession } from '../store/session/useSession';
import type { Conversation } from '../types/conversation';

interface ConversationResult {
  /** Undefined while it loads, and null when it no longer exists. */
  conversation: Conversation | null | undefined;
  isSending: boolean;
  isError: boolean;
  refetch: () => void;
}

/** Returns the stored conversation, in which a message that awaits its reply is `sending`. */
export function useConversation(conversationId: string): ConversationResult {
  const session = useSession();
  const { data, isError, refetch } = useStoredConversation(conversationId);
  const sendingId = useStore(
    session.sendingMessageIds,
    sendingIds => sendingIds[conversationId],
  );
  const conversation = useMemo(
    () =>
      data && {
        ...data,
        messages: data.messages.map(message =>
          message.id === sendingId && message.status === 'failed'
            ? { ...message, status: 'sending' as const }
            : message,
        ),
      },
    [data, sendingId],
  );
  return { conversation, isSending: sendingId !== undefined, isError, refetch };
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getConversationQuery } from '../runtime/ask/conversationQueries';
import { getSendingMessageIds } from '../runtime/ask/messaging';
import type { Conversation } from '../types/conversation';
import { useRuntime } from './useRuntime';

interface ConversationState {
  /** Undefined while it loads, and null when it no longer exists. */
  conversation: Conversation | null | undefined;
  isSending: boolean;
  isError: boolean;
  refetch: () => void;
}

/** Returns the stored conversation, in which a message that awaits its reply is `sending`. */
export function useConversation(conversationId: string): ConversationState {
  const runtime = useRuntime();
  const { data, isError, refetch } = useQuery(
    getConversationQuery(runtime, conversationId),
  );
  const sendingId = useStore(
    getSendingMessageIds(runtime),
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

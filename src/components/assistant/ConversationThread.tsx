import { useFocusEffect } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useConversation } from '../../hooks/useConversation';
import { useConversationActions } from '../../hooks/useConversationActions';
import { draftsSetting } from '../../store/assistant/assistantSettings';
import { saveDraft } from '../../store/assistant/conversationEdits';
import { useSession } from '../../store/session/useSession';
import type { Message } from '../../types/conversation';
import { StateView } from '../common/StateView';
import { ChatLayout } from './ChatLayout';
import { ConversationHeader } from './ConversationHeader';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

/** Reads a new reply, or its failure, to screen-reader users. */
function useReplyAnnouncement(lastMessage: Message | undefined): void {
  const wasSendingRef = useRef(false);
  useEffect(() => {
    const isSending = lastMessage?.status === 'sending';
    if (lastMessage && wasSendingRef.current && !isSending) {
      AccessibilityInfo.announceForAccessibility(
        lastMessage.status === 'done'
          ? lastMessage.text
          : 'No reply came through',
      );
    }
    wasSendingRef.current = isSending;
  }, [lastMessage]);
}

/** Holds the composer's text, and saves it when the screen loses focus. */
function useDraft(conversationId: string): RefObject<string> {
  const session = useSession();
  const draftRef = useRef(
    session.settings.getValue(draftsSetting)[conversationId] ?? '',
  );
  useFocusEffect(
    useCallback(
      () => () => {
        saveDraft(session, conversationId, draftRef.current).catch(error =>
          session.services.logger.logError('saveDraft', error),
        );
      },
      [session, conversationId],
    ),
  );
  return draftRef;
}

export function ConversationThread({
  conversationId,
}: {
  conversationId: string;
}) {
  const draftRef = useDraft(conversationId);
  const actions = useConversationActions(conversationId);
  const { conversation, isSending, isError, refetch } =
    useConversation(conversationId);
  const lastMessage = conversation?.messages.at(-1);
  useReplyAnnouncement(lastMessage);

  if (!conversation) {
    return (
      <>
        <ConversationHeader />
        {(isError || conversation === null) && (
          <StateView
            illustration={MessagesSquare}
            title="Couldn’t open this chat"
            message="Your other conversations are still here."
            action={{ label: 'Try again', onPress: () => refetch() }}
          />
        )}
      </>
    );
  }
  return (
    <>
      <ConversationHeader title={conversation.originalRequest} />
      <ChatLayout>
        <MessageList
          conversation={conversation}
          isSending={isSending}
          actions={actions}
        />
        <MessageComposer
          placeholder="Reply…"
          initialText={draftRef.current}
          isSendDisabled={isSending}
          onChangeText={text => (draftRef.current = text)}
          onSend={actions.sendText}
        />
      </ChatLayout>
    </>
  );
}

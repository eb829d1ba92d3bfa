import { useMemo } from 'react';

import { getCachedWeatherSummary } from '../api/weather';
import {
  removeConversation,
  skipTitle,
} from '../store/assistant/conversationEdits';
import {
  createRemovalMessage,
  createViewerMessage,
  sendMessage,
} from '../store/assistant/messaging';
import { useSession } from '../store/session/useSession';
import type { ViewerSession } from '../store/session/viewerSession';
import { offerUndo, reportSaveFailure } from '../store/toast';
import type { Criterion, Message } from '../types/conversation';

/** Each action resolves to whether it was saved, and shows an error toast when it was not. */
export interface ConversationActions {
  sendText(text: string): Promise<boolean>;
  removeCriterion(criterion: Criterion): Promise<boolean>;
  retryMessage(message: Message): Promise<boolean>;
  skipTitle(titleId: string): Promise<boolean>;
  removeConversation(): Promise<boolean>;
}

function createConversationActions(
  session: ViewerSession,
  id: string,
): ConversationActions {
  function submitMessage(message: Message): Promise<boolean> {
    return reportSaveFailure(
      session,
      sendMessage(session, id, message, getCachedWeatherSummary(session)),
    );
  }

  return {
    sendText: text => submitMessage(createViewerMessage(session, text)),
    removeCriterion: criterion =>
      submitMessage(createRemovalMessage(session, criterion)),
    retryMessage: submitMessage,
    skipTitle: titleId =>
      offerUndo(
        session,
        'Skipped for this chat',
        skipTitle(session, id, titleId),
      ),
    removeConversation: () =>
      offerUndo(
        session,
        'Conversation deleted',
        removeConversation(session, id),
      ),
  };
}

export function useConversationActions(
  conversationId: string,
): ConversationActions {
  const session = useSession();
  return useMemo(
    () => createConversationActions(session, conversationId),
    [session, conversationId],
  );
}

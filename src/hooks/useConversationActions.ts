import { useMemo } from 'react';

import { reportSaveFailure } from '../components/common/reportSaveFailure';
import { showToast } from '../components/common/toast';
import type { AppRuntime } from '../runtime/appRuntime';
import {
  removeConversation,
  skipTitle,
  type UndoEdit,
} from '../runtime/ask/conversationEdits';
import { createViewerMessage, sendMessage } from '../runtime/ask/messaging';
import type { Message } from '../types/conversation';
import { useRuntime } from './useRuntime';

/** Each action resolves to whether it was saved, and shows an error toast when it was not. */
export interface ConversationActions {
  sendText(text: string): Promise<boolean>;
  retryMessage(message: Message): Promise<boolean>;
  skipTitle(titleId: string): Promise<boolean>;
  removeConversation(): Promise<boolean>;
}

function offerUndo(message: string, edit: Promise<UndoEdit>): Promise<boolean> {
  return reportSaveFailure(
    edit.then(undoEdit =>
      showToast({
        message,
        action: { label: 'Undo', onPress: () => reportSaveFailure(undoEdit()) },
      }),
    ),
  );
}

function createConversationActions(
  runtime: AppRuntime,
  id: string,
): ConversationActions {
  return {
    sendText: text =>
      reportSaveFailure(
        sendMessage(runtime, id, createViewerMessage(runtime, text)),
      ),
    retryMessage: message =>
      reportSaveFailure(sendMessage(runtime, id, message)),
    skipTitle: titleId =>
      offerUndo('Skipped for this chat', skipTitle(runtime, id, titleId)),
    removeConversation: () =>
      offerUndo('Conversation deleted', removeConversation(runtime, id)),
  };
}

export function useConversationActions(
  conversationId: string,
): ConversationActions {
  const runtime = useRuntime();
  return useMemo(
    () => createConversationActions(runtime, conversationId),
    [runtime, conversationId],
  );
}

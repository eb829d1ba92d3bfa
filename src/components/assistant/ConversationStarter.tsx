import { useEffect, useState } from 'react';

import { useStartConversation } from '../../hooks/useStartConversation';
import { hasSentMessageSetting } from '../../store/assistant/assistantSettings';
import { useSetting } from '../../store/session/useSetting';
import { StateView } from '../common/StateView';
import { ChatLayout } from './ChatLayout';
import { ConversationHeader } from './ConversationHeader';
import { DataDisclosure } from './DataDisclosure';
import { MessageComposer } from './MessageComposer';

interface ConversationStarterProps {
  prompt: string;
  onStarted: (conversationId: string) => void;
}

/**
 * Sends `prompt` as a new conversation. A viewer's first message waits in the
 * composer instead, so that they read what it sends before it goes.
 */
export function ConversationStarter({
  prompt,
  onStarted,
}: ConversationStarterProps) {
  const startConversation = useStartConversation(onStarted);
  const hasSentMessage = useSetting(hasSentMessageSetting);
  const [isSentAutomatically, setIsSentAutomatically] = useState(
    hasSentMessage && prompt !== '',
  );

  useEffect(() => {
    if (isSentAutomatically) {
      void startConversation(prompt).then(setIsSentAutomatically);
    }
  }, [isSentAutomatically, prompt, startConversation]);

  if (isSentAutomatically) {
    return <ConversationHeader title={prompt} />;
  }
  return (
    <>
      <ConversationHeader title="New conversation" />
      <ChatLayout>
        <StateView
          illustration={['casablanca', 'bladeRunner', 'princessMononoke']}
          title="Ready when you are"
          message="Send your question, or put it your own way. I’m honest, and I never spoil."
        />
        <DataDisclosure />
        <MessageComposer
          placeholder="Ask me anything…"
          initialText={prompt}
          onSend={startConversation}
        />
      </ChatLayout>
    </>
  );
}

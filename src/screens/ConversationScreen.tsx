import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { ConversationStarter } from '../components/assistant/ConversationStarter';
import { ConversationThread } from '../components/assistant/ConversationThread';
import { Screen } from '../components/common/Screen';
import type { RootScreenProps } from '../routes/types';
import { useEntitlement } from '../store/billing/useEntitlement';

export function ConversationScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Conversation'>) {
  const { isPremium } = useEntitlement();
  const showConversation = useCallback(
    (conversationId: string) => navigation.replaceParams({ conversationId }),
    [navigation],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isPremium) {
        navigation.replace('Paywall', {
          destination: { screen: 'Conversation', params },
        });
      }
    }, [isPremium, navigation, params]),
  );

  const { conversationId, prompt = '' } = params;
  const content = conversationId ? (
    <ConversationThread key={conversationId} conversationId={conversationId} />
  ) : (
    <ConversationStarter prompt={prompt} onStarted={showConversation} />
  );
  return <Screen>{isPremium && content}</Screen>;
}

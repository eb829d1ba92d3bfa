import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { ConversationStarter } from '../components/ask/ConversationStarter';
import { ConversationThread } from '../components/ask/ConversationThread';
import { Screen } from '../components/common/Screen';
import { useEntitlement } from '../hooks/useEntitlement';
import type { RootScreenProps } from '../routes/types';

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

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { hasAnyPlatform } from '../../domain/catalogue/offers';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStartConversation } from '../../hooks/useStartConversation';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { ChoosePlatformsNotice } from '../title/ChoosePlatformsNotice';
import { PosterStack } from '../title/PosterStack';
import { ChatLayout } from './ChatLayout';
import { DataDisclosure } from './DataDisclosure';
import { Greeting } from './Greeting';
import { MessageComposer } from './MessageComposer';
import { StarterPrompts } from './StarterPrompts';

/** The width from which the full placeholder fits on one line, at normal text size. */
const FULL_PLACEHOLDER_WIDTH = 360;

export function AskWelcome() {
  const navigation = useNavigation();
  const hasPlatforms = hasAnyPlatform(useViewerAccess());
  const isShortWindow = useIsShortWindow();
  const { width, fontScale } = useWindowDimensions();
  const startConversation = useStartConversation(
    useCallback(
      conversationId => navigation.navigate('Conversation', { conversationId }),
      [navigation],
    ),
  );

  return (
    <ChatLayout>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          isShortWindow && styles.shortWindowContent,
        ]}
      >
        {!isShortWindow && (
          <PosterStack
            content={['casablanca', 'bladeRunner', 'princessMononoke']}
          />
        )}
        <Greeting />
        {hasPlatforms ? (
          <StarterPrompts onSelect={startConversation} />
        ) : (
          <ChoosePlatformsNotice
            title="Where do you watch?"
            message="I only suggest what you can play."
          />
        )}
      </ScrollView>
      <DataDisclosure />
      <MessageComposer
        placeholder={
          width >= FULL_PLACEHOLDER_WIDTH * fontScale
            ? 'Ask for a film, a mood, a scene…'
            : 'Ask me anything…'
        }
        onSend={startConversation}
      />
    </ChatLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.chatGutter,
    paddingVertical: spacing.sm,
  },
  shortWindowContent: { gap: spacing.md },
});

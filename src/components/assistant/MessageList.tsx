import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { findLatestReply } from '../../domain/assistant/assistantRequest';
import type { ConversationActions } from '../../hooks/useConversationActions';
import { useShownReplies } from '../../hooks/useShownReplies';
import type { Conversation, Message } from '../../types/conversation';
import { Button } from '../common/Button';
import { AssistantMessage } from './AssistantMessage';
import { FollowUpPrompts } from './FollowUpPrompts';
import { ReplyingIndicator } from './ReplyingIndicator';
import { ViewerMessage } from './ViewerMessage';

/** A long conversation opens with its last turns only, so that it renders at once. */
const TURNS_PER_PAGE = 6;

interface Turn {
  request: Message;
  reply?: Message;
}

function groupIntoTurns(messages: Message[]): Turn[] {
  return messages.flatMap((request, index) => {
    const reply = request.status === 'done' ? messages[index + 1] : undefined;
    return request.role === 'user' ? [{ request, reply }] : [];
  });
}

interface MessageListProps {
  conversation: Conversation;
  isSending: boolean;
  actions: ConversationActions;
}

export function MessageList({
  conversation,
  isSending,
  actions,
}: MessageListProps) {
  const turns = groupIntoTurns(conversation.messages);
  const [hiddenTurnCount, setHiddenTurnCount] = useState(
    Math.max(0, turns.length - TURNS_PER_PAGE),
  );
  const { findTitle, verifyReply } = useShownReplies(conversation);
  const latestReply = findLatestReply(conversation);
  const lastMessage = conversation.messages.at(-1);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledStateRef = useRef<string>(undefined);

  /** Scrolls to the start of the last turn, not to its end, so that a reply is read from the top. */
  function handleTurnLayout(turn: Turn, event: LayoutChangeEvent): void {
    const turnState = `${turn.request.id}:${turn.request.status}`;
    if (turn === turns.at(-1) && turnState !== scrolledStateRef.current) {
      scrollViewRef.current?.scrollTo({
        y: event.nativeEvent.layout.y,
        animated: scrolledStateRef.current !== undefined && !isMotionReduced,
      });
      scrollViewRef.current?.flashScrollIndicators();
      scrolledStateRef.current = turnState;
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {hiddenTurnCount > 0 && (
          <Button
            label="Show earlier messages"
            variant="link"
            size="compact"
            onPress={() =>
              setHiddenTurnCount(Math.max(0, hiddenTurnCount - TURNS_PER_PAGE))
            }
          />
        )}
        {turns.slice(hiddenTurnCount).map(turn => (
          <View
            key={turn.request.id}
            onLayout={event => handleTurnLayout(turn, event)}
            style={styles.turn}
          >
            <ViewerMessage
              message={turn.request}
              isRetryDisabled={isSending}
              onRetry={() => actions.retryMessage(turn.request)}
            />
            {turn.request.status === 'sending' && <ReplyingIndicator />}
            {turn.reply && (
              <AssistantMessage
                message={turn.reply}
                findTitle={findTitle}
                shownReply={verifyReply(turn.reply)}
                onSkip={actions.skipTitle}
                onRemoveCriterion={
                  turn.reply === latestReply && latestReply.state && !isSending
                    ? actions.removeCriterion
                    : undefined
                }
              />
            )}
          </View>
        ))}
      </ScrollView>
      <FollowUpPrompts
        prompts={lastMessage ? verifyReply(lastMessage).followUpPrompts : []}
        onSelect={actions.sendText}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.chatGutter, paddingBottom: spacing.md },
  turn: { gap: spacing.md, paddingTop: spacing.lg },
});

import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { StyleSheet } from 'react-native';

import { useConversationSummaries } from '../../api/assistant';
import { spacing } from '../../constants/theme';
import {
  buildConversationList,
  type ConversationListItem,
} from '../../domain/assistant/conversationList';
import { useOpenAsk } from '../../hooks/useOpenAsk';
import { useToday } from '../../store/session/useToday';
import { AppText } from '../common/AppText';
import { PinnedFooter } from '../common/PinnedFooter';
import { StateView } from '../common/StateView';
import { TitleRowsSkeleton } from '../title/TitleRowsSkeleton';
import { ConversationRow } from './ConversationRow';

function renderItem({ item }: ListRenderItemInfo<ConversationListItem>) {
  return item.type === 'heading' ? (
    <AppText
      variant="overline"
      color="textTertiary"
      role="heading"
      style={styles.heading}
    >
      {item.key}
    </AppText>
  ) : (
    <ConversationRow summary={item.summary} dateLabel={item.dateLabel} />
  );
}

export function ConversationList() {
  const today = useToday();
  const query = useConversationSummaries();
  const newConversationAction = {
    label: 'New conversation',
    icon: SquarePen,
    onPress: useOpenAsk(),
  };

  if (query.isPending) {
    return <TitleRowsSkeleton rowCount={4} />;
  }
  if (query.isError) {
    return (
      <StateView
        illustration={MessagesSquare}
        title="Couldn’t load your chats"
        message="They are stored on this phone, and nothing is lost."
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <StateView
        illustration={MessagesSquare}
        title="No conversations yet"
        message="Your chats are kept on this phone, ready to pick up where you left off."
        action={newConversationAction}
      />
    );
  }
  return (
    <>
      <FlashList
        data={buildConversationList(query.data, today)}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <PinnedFooter action={newConversationAction} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
});

import { ConversationList } from '../components/assistant/ConversationList';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import type { RootScreenProps } from '../routes/types';

export function ConversationsScreen({
  navigation,
}: RootScreenProps<'Conversations'>) {
  return (
    <Screen>
      <ScreenHeader title="Conversations" onBack={navigation.goBack} />
      <ConversationList />
    </Screen>
  );
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useCallback } from 'react';

import { AskLocked } from '../components/assistant/AskLocked';
import { AskWelcome } from '../components/assistant/AskWelcome';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { refreshEntitlement } from '../store/billing/entitlement';
import { useEntitlement } from '../store/billing/useEntitlement';
import { useSession } from '../store/session/useSession';

export function AskScreen() {
  const navigation = useNavigation();
  const session = useSession();
  const { isPremium } = useEntitlement();

  // The stores send no event when a subscription simply runs out.
  useFocusEffect(
    useCallback(() => {
      void refreshEntitlement(session);
    }, [session]),
  );

  return (
    <Screen edges={['top']} hasHeaderGradient>
      <ScreenHeader
        title="Ask"
        action={
          <IconButton
            icon={History}
            variant="overlay"
            accessibilityLabel="Conversations"
            onPress={() => navigation.navigate('Conversations')}
          />
        }
      />
      {isPremium ? <AskWelcome /> : <AskLocked />}
    </Screen>
  );
}

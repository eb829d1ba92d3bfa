import { useFocusEffect, useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useCallback } from 'react';

import { AskLocked } from '../components/ask/AskLocked';
import { AskWelcome } from '../components/ask/AskWelcome';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useEntitlement } from '../hooks/useEntitlement';
import { useRuntime } from '../hooks/useRuntime';
import { refreshEntitlement } from '../runtime/subscription/entitlement';

export function AskScreen() {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { isPremium } = useEntitlement();

  // The stores send no event when a subscription simply runs out.
  useFocusEffect(
    useCallback(() => {
      void refreshEntitlement(runtime);
    }, [runtime]),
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

import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { StateView } from '../common/StateView';

/** The Ask tab after a deep link or an expiry without Premium. It opens the paywall once. */
export function AskLocked() {
  const navigation = useNavigation();
  const openPaywall = useCallback(
    () => navigation.navigate('Paywall', { destination: { screen: 'Ask' } }),
    [navigation],
  );

  useEffect(() => {
    if (navigation.isFocused()) {
      openPaywall();
    }
  }, [navigation, openPaywall]);

  return (
    <StateView
      illustration={['casablanca', 'bladeRunner', 'princessMononoke']}
      title="Meet your film expert"
      message="Ask comes with Premium. Browsing and your lists stay free."
      action={{ label: 'See Premium', onPress: openPaywall }}
    />
  );
}

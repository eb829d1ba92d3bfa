import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CityScreen } from '../screens/CityScreen';
import { CloudSyncScreen } from '../screens/CloudSyncScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { ConversationsScreen } from '../screens/ConversationsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DigestHistoryScreen } from '../screens/DigestHistoryScreen';
import { DigestScreen } from '../screens/DigestScreen';
import { HomeRowScreen } from '../screens/HomeRowScreen';
import { ImportHistoryScreen } from '../screens/ImportHistoryScreen';
import { ListScreen } from '../screens/ListScreen';
import { MovieNightScreen } from '../screens/MovieNightScreen';
import { NotInterestedScreen } from '../screens/NotInterestedScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PersonScreen } from '../screens/PersonScreen';
import { PlatformsScreen } from '../screens/PlatformsScreen';
import { PlatformValueScreen } from '../screens/PlatformValueScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { TitleDetailScreen } from '../screens/TitleDetailScreen';
import { TonightScreen } from '../screens/TonightScreen';
import { YearScreen } from '../screens/YearScreen';
import { useIsOnboarded } from '../store/profile/useIsOnboarded';
import { OnboardingNavigator } from './OnboardingNavigator';
import { renderScreenLayout } from './renderScreenLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * The available screens follow the profile, so finishing onboarding, restoring and erasing
 * need no navigation call. `getComponent` defers a screen's module until it opens.
 */
export function RootNavigator() {
  const isOnboarded = useIsOnboarded();
  const screenOptions = useStackOptions('default');
  // These screens are pushed, because a native modal would cover toasts on iOS.
  const slideUpOptions = useStackOptions('slide_from_bottom');
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={screenOptions}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Screen
            name="TitleDetail"
            getComponent={() => TitleDetailScreen}
          />
          <Stack.Screen name="Person" getComponent={() => PersonScreen} />
          <Stack.Screen name="HomeRow" getComponent={() => HomeRowScreen} />
          <Stack.Screen
            name="Tonight"
            getComponent={() => TonightScreen}
            options={slideUpOptions}
          />
          <Stack.Screen
            name="MovieNight"
            getComponent={() => MovieNightScreen}
            options={slideUpOptions}
          />
          <Stack.Screen
            name="Conversation"
            getComponent={() => ConversationScreen}
          />
          <Stack.Screen
            name="Conversations"
            getComponent={() => ConversationsScreen}
          />
          <Stack.Screen
            name="Paywall"
            getComponent={() => PaywallScreen}
            options={slideUpOptions}
          />
          <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
          <Stack.Screen name="Digest" getComponent={() => DigestScreen} />
          <Stack.Screen
            name="DigestHistory"
            getComponent={() => DigestHistoryScreen}
          />
          <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
          <Stack.Screen name="Platforms" getComponent={() => PlatformsScreen} />
          <Stack.Screen name="City" getComponent={() => CityScreen} />
          <Stack.Screen
            name="NotInterested"
            getComponent={() => NotInterestedScreen}
          />
          <Stack.Screen
            name="PlatformValue"
            getComponent={() => PlatformValueScreen}
          />
          <Stack.Screen name="List" getComponent={() => ListScreen} />
          <Stack.Screen name="Year" getComponent={() => YearScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
        </>
      ) : (
        <Stack.Screen
          name="Onboarding"
          getComponent={() => OnboardingNavigator}
        />
      )}
      <Stack.Group navigationKey={isOnboarded ? 'main' : 'onboarding'}>
        <Stack.Screen name="CloudSync" getComponent={() => CloudSyncScreen} />
        <Stack.Screen
          name="ImportHistory"
          getComponent={() => ImportHistoryScreen}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSetting } from '../hooks/useSetting';
import { CityScreen } from '../screens/CityScreen';
import { CloudSyncScreen } from '../screens/CloudSyncScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { ConversationsScreen } from '../screens/ConversationsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DigestScreen } from '../screens/DigestScreen';
import { DigestHistoryScreen } from '../screens/DigestHistoryScreen';
import { HomeRowScreen } from '../screens/HomeRowScreen';
import { ImportHistoryScreen } from '../screens/ImportHistoryScreen';
import { MovieNightScreen } from '../screens/MovieNightScreen';
import { NotInterestedScreen } from '../screens/NotInterestedScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlatformValueScreen } from '../screens/PlatformValueScreen';
import { PlatformsScreen } from '../screens/PlatformsScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { TitleDetailScreen } from '../screens/TitleDetailScreen';
import { TonightScreen } from '../screens/TonightScreen';
import { profileSetting } from '../store/viewerSettings';
import { OnboardingNavigator } from './OnboardingNavigator';
import { renderScreenLayout } from './renderScreenLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** These screens are pushed, because a native modal would cover toasts on iOS. */
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;

/** The available screens follow the profile, so finishing onboarding, restoring and erasing need no navigation call. */
export function RootNavigator() {
  const isOnboarded = useSetting(profileSetting) !== null;
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TitleDetail" component={TitleDetailScreen} />
          <Stack.Screen name="HomeRow" component={HomeRowScreen} />
          <Stack.Screen
            name="Tonight"
            component={TonightScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen
            name="MovieNight"
            component={MovieNightScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Conversations" component={ConversationsScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Digest" component={DigestScreen} />
          <Stack.Screen name="DigestHistory" component={DigestHistoryScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Platforms" component={PlatformsScreen} />
          <Stack.Screen name="City" component={CityScreen} />
          <Stack.Screen name="NotInterested" component={NotInterestedScreen} />
          <Stack.Screen name="PlatformValue" component={PlatformValueScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingNavigator} />
      )}
      <Stack.Group navigationKey={isOnboarded ? 'main' : 'onboarding'}>
        <Stack.Screen name="CloudSync" component={CloudSyncScreen} />
        <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

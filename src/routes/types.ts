import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type LibrarySegment = 'watchlist' | 'watching' | 'watched' | 'lists';

export type TabParamList = {
  Home: undefined;
  /** `descriptor` replaces the filters and the search. */
  Browse: { descriptor?: string } | undefined;
  Ask: undefined;
  Library: { segment?: LibrarySegment } | undefined;
  Settings: undefined;
};

export type OnboardingParamList = {
  OnboardingName: undefined;
  OnboardingPlatforms: undefined;
  OnboardingCity: undefined;
  OnboardingLikes: undefined;
};

/** The premium screen that opens after a purchase. */
export type PaywallDestination =
  | { screen: 'Ask' }
  | { screen: 'Conversation'; params: RootStackParamList['Conversation'] }
  | { screen: 'Digest'; params: RootStackParamList['Digest'] };

export type RootStackParamList = {
  Onboarding: NavigatorScreenParams<OnboardingParamList> | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TitleDetail: { titleId: string };
  Person: { name: string };
  List: { listId: string };
  /** `null` is all time. */
  Year: { year: number | null };
  HomeRow: { rowId: string; heading: string };
  Tonight: undefined;
  MovieNight: undefined;
  /** `conversationId` resumes a conversation; `prompt` starts one. */
  Conversation: { conversationId?: string; prompt?: string };
  Conversations: undefined;
  Paywall: { destination?: PaywallDestination } | undefined;
  Terms: undefined;
  Digest: { date?: string } | undefined;
  DigestHistory: undefined;
  Profile: undefined;
  Platforms: undefined;
  City: undefined;
  NotInterested: undefined;
  CloudSync: undefined;
  ImportHistory: undefined;
  PlatformValue: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;

export type OnboardingScreenProps<Name extends keyof OnboardingParamList> =
  NativeStackScreenProps<OnboardingParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

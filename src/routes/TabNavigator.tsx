import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { TabBar } from '../components/common/TabBar';
import { AskScreen } from '../screens/AskScreen';
import { BrowseScreen } from '../screens/BrowseScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { isPremiumActive } from '../store/billing/entitlement';
import { useSession } from '../store/session/useSession';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Home: House,
  Browse: Search,
  Ask: Sparkles,
  Library: Bookmark,
  Settings,
};

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} icons={TAB_ICONS} />;
}

export function TabNavigator() {
  const session = useSession();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Browse" getComponent={() => BrowseScreen} />
      <Tab.Screen
        name="Ask"
        getComponent={() => AskScreen}
        listeners={({ navigation }) => ({
          tabPress(event) {
            if (!isPremiumActive(session)) {
              event.preventDefault();
              navigation
                .getParent()
                ?.navigate('Paywall', { destination: { screen: 'Ask' } });
            }
          },
        })}
      />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

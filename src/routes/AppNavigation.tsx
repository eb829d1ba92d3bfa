import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';

import { AppSchedules } from '../components/app/AppSchedules';
import { ToastHost } from '../components/common/toast';
import { RatingSheetProvider } from '../components/rating/RatingSheetProvider';
import { colors } from '../constants/theme';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

export function AppNavigation() {
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <RatingSheetProvider>
        <RootNavigator />
      </RatingSheetProvider>
      <AppSchedules />
      <ToastHost />
    </NavigationContainer>
  );
}

import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';

import { AppSchedules } from '../components/app/AppSchedules';
import { ToastHost } from '../components/common/toast';
import { RatingSheetProvider } from '../components/rating/RatingSheetProvider';
import { colors } from '../constants/theme';
import { useRuntime } from '../hooks/useRuntime';
import { isOnboardingComplete } from '../runtime/viewer';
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
  const runtime = useRuntime();
  // The screens that links lead to exist only after onboarding.
  const canOpenLinks = () => isOnboardingComplete(runtime);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={{ ...linking, filter: canOpenLinks }}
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

import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';

import { AppSchedules } from '../components/app/AppSchedules';
import { SheetProvider } from '../components/common/Sheet';
import { RatingSheetProvider } from '../components/rating/RatingSheetProvider';
import { colors } from '../constants/theme';
import { isOnboardingComplete } from '../store/profile/viewer';
import { useSession } from '../store/session/useSession';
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
  const session = useSession();
  // The screens that links lead to exist only after onboarding.
  const canOpenLinks = () => isOnboardingComplete(session);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={{ ...linking, filter: canOpenLinks }}
      documentTitle={{ enabled: false }}
    >
      <SheetProvider>
        <RatingSheetProvider>
          <RootNavigator />
        </RatingSheetProvider>
      </SheetProvider>
      <AppSchedules />
    </NavigationContainer>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider, useForm } from 'react-hook-form';

import { OnboardingCityScreen } from '../screens/OnboardingCityScreen';
import { OnboardingLikesScreen } from '../screens/OnboardingLikesScreen';
import { OnboardingNameScreen } from '../screens/OnboardingNameScreen';
import { OnboardingPlatformsScreen } from '../screens/OnboardingPlatformsScreen';
import type { OnboardingAnswers } from '../store/onboarding/completeOnboarding';
import { useServices } from '../store/session/useServices';
import { useUnsavedInput } from '../store/unsavedInput';
import type { OnboardingParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** The four steps share one form, and nothing is saved before the last. */
export function OnboardingNavigator() {
  const { deviceRegion } = useServices();
  const screenOptions = useStackOptions('default');
  useUnsavedInput(true);
  const form = useForm<OnboardingAnswers>({
    defaultValues: {
      firstName: '',
      selection: { region: deviceRegion, platformIds: [], bundleRoute: false },
      city: null,
      likedTitles: [],
    },
  });
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="OnboardingName" component={OnboardingNameScreen} />
        <Stack.Screen
          name="OnboardingPlatforms"
          component={OnboardingPlatformsScreen}
        />
        <Stack.Screen name="OnboardingCity" component={OnboardingCityScreen} />
        <Stack.Screen
          name="OnboardingLikes"
          component={OnboardingLikesScreen}
        />
      </Stack.Navigator>
    </FormProvider>
  );
}

import { useController, useWatch } from 'react-hook-form';

import { ScrollContent } from '../components/common/ScrollContent';
import { OnboardingHeading } from '../components/onboarding/OnboardingHeading';
import { OnboardingStep } from '../components/onboarding/OnboardingStep';
import { CityPicker } from '../components/profile/CityPicker';
import type { OnboardingScreenProps } from '../routes/types';
import type { OnboardingAnswers } from '../store/onboarding/completeOnboarding';

export function OnboardingCityScreen({
  navigation,
}: OnboardingScreenProps<'OnboardingCity'>) {
  const { field } = useController<OnboardingAnswers, 'city'>({ name: 'city' });
  const { region } = useWatch<OnboardingAnswers, 'selection'>({
    name: 'selection',
  });
  const openNextStep = () => navigation.navigate('OnboardingLikes');

  function skipStep() {
    field.onChange(null);
    openNextStep();
  }

  return (
    <OnboardingStep
      stepNumber={3}
      action={{ label: 'Continue', onPress: openNextStep }}
      onSkip={skipStep}
    >
      <ScrollContent>
        <OnboardingHeading
          title="Rainy night or heatwave?"
          message="Add your city for picks that suit the weather."
        />
        <CityPicker
          city={field.value}
          region={region}
          onChange={field.onChange}
        />
      </ScrollContent>
    </OnboardingStep>
  );
}

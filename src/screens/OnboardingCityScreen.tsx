import { useController, useWatch } from 'react-hook-form';

import { useCitySearch } from '../api/cities';
import { ScrollContent } from '../components/common/ScrollContent';
import { OnboardingHeading } from '../components/onboarding/OnboardingHeading';
import { OnboardingStep } from '../components/onboarding/OnboardingStep';
import { CityPicker } from '../components/profile/CityPicker';
import type { OnboardingScreenProps } from '../routes/types';
import type { OnboardingAnswers } from '../store/onboarding/completeOnboarding';
import type { City } from '../types/city';

export function OnboardingCityScreen({
  navigation,
}: OnboardingScreenProps<'OnboardingCity'>) {
  const { field } = useController<OnboardingAnswers, 'city'>({ name: 'city' });
  const { region } = useWatch<OnboardingAnswers, 'selection'>({
    name: 'selection',
  });
  const search = useCitySearch(region);
  const typedCity = search.cities?.[0];

  function openNextStep(city: City | null) {
    field.onChange(city);
    search.setText('');
    navigation.navigate('OnboardingLikes');
  }

  return (
    <OnboardingStep
      stepNumber={3}
      status={typedCity && `We’ll use ${typedCity.name}, ${typedCity.area}`}
      action={{
        label: 'Continue',
        disabled: search.isSearching && !typedCity,
        onPress: () => openNextStep(typedCity ?? field.value),
      }}
      onSkip={() => openNextStep(null)}
    >
      <ScrollContent>
        <OnboardingHeading
          title="Rainy night or heatwave?"
          message="Add your city for picks that suit the weather."
        />
        <CityPicker
          city={field.value}
          search={search}
          onChange={field.onChange}
        />
      </ScrollContent>
    </OnboardingStep>
  );
}

import { useController } from 'react-hook-form';

import { usePlatforms } from '../api/platforms';
import { ScrollContent } from '../components/common/ScrollContent';
import { OnboardingHeading } from '../components/onboarding/OnboardingHeading';
import { OnboardingStep } from '../components/onboarding/OnboardingStep';
import { PlatformPicker } from '../components/profile/PlatformPicker';
import type { PlatformSelection } from '../domain/profile/platformSelection';
import type { OnboardingScreenProps } from '../routes/types';
import type { OnboardingAnswers } from '../store/onboarding/completeOnboarding';
import { formatCount } from '../utils/text';

function formatStatus({ platformIds, bundleRoute }: PlatformSelection): string {
  if (platformIds.length > 0) {
    return `${formatCount(platformIds.length, 'platform')} selected`;
  }
  return bundleRoute
    ? 'Bundle selected'
    : 'You can also add them later, in Settings.';
}

export function OnboardingPlatformsScreen({
  navigation,
}: OnboardingScreenProps<'OnboardingPlatforms'>) {
  const { field } = useController<OnboardingAnswers, 'selection'>({
    name: 'selection',
  });
  const selection = field.value;
  const isRegionSupported = Boolean(
    usePlatforms(selection.region).data?.items.length,
  );

  return (
    <OnboardingStep
      stepNumber={2}
      status={isRegionSupported ? formatStatus(selection) : undefined}
      action={{
        label: 'Continue',
        disabled: !isRegionSupported,
        onPress: () => navigation.navigate('OnboardingCity'),
      }}
    >
      <ScrollContent>
        <OnboardingHeading
          title="Where do you watch?"
          message="Pick what you pay for, and any free ones. We only suggest what you can play tonight."
        />
        <PlatformPicker
          selection={selection}
          onChange={update => field.onChange(update(selection))}
        />
      </ScrollContent>
    </OnboardingStep>
  );
}

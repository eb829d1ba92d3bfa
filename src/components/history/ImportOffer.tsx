import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import { useFormContext } from 'react-hook-form';

import { useRuntime } from '../../hooks/useRuntime';
import type { OnboardingAnswers } from '../../runtime/completeOnboarding';
import { citySetting } from '../../store/viewerSettings';
import { Button } from '../common/Button';
import { reportSaveFailure } from '../common/reportSaveFailure';

export function ImportOffer() {
  const navigation = useNavigation();
  const { settings } = useRuntime();
  const { getValues } = useFormContext<OnboardingAnswers>();

  function openImport(): void {
    // Restoring a backup ends onboarding without its answers, and a backup has no city.
    void reportSaveFailure(settings.setValue(citySetting, getValues('city')));
    navigation.navigate('ImportHistory');
  }

  return (
    <Button
      label="Import from Letterboxd and more"
      icon={Import}
      variant="link"
      size="compact"
      onPress={openImport}
    />
  );
}

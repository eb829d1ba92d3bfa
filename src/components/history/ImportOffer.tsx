import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import { useFormContext } from 'react-hook-form';

import type { OnboardingAnswers } from '../../store/onboarding/completeOnboarding';
import { citySetting } from '../../store/profile/profileSettings';
import { useSession } from '../../store/session/useSession';
import { reportSaveFailure } from '../../store/toast';
import { Button } from '../common/Button';

export function ImportOffer() {
  const navigation = useNavigation();
  const session = useSession();
  const { settings } = session;
  const { getValues } = useFormContext<OnboardingAnswers>();

  function openImport(): void {
    // Restoring a backup ends onboarding without its answers, and a backup has no city.
    void reportSaveFailure(
      session,
      settings.setValue(citySetting, getValues('city')),
    );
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

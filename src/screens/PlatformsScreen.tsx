import { AppText } from '../components/common/AppText';
import { PlatformPicker } from '../components/profile/PlatformPicker';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useProfile } from '../hooks/useProfile';
import { useUpdateProfile } from '../hooks/useUpdateProfile';

export function PlatformsScreen() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <SettingsPage title="Platforms">
      <AppText color="textSecondary">
        Pick where you watch. Home, Tonight and Ask follow straight away.
      </AppText>
      <PlatformPicker selection={profile} onChange={updateProfile} />
    </SettingsPage>
  );
}

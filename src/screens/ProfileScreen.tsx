import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../components/common/Avatar';
import { Button } from '../components/common/Button';
import { FirstNameField } from '../components/profile/FirstNameField';
import { SettingsPage } from '../components/settings/SettingsPage';
import { spacing } from '../constants/theme';
import { useProfile } from '../hooks/useProfile';
import { useUpdateProfile } from '../hooks/useUpdateProfile';
import type { RootScreenProps } from '../routes/types';

/** Every edit is saved as it is typed, so leaving by any route loses nothing. */
export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const [firstName, setFirstName] = useState(useProfile().firstName);
  const updateProfile = useUpdateProfile();

  function saveFirstName(text: string) {
    setFirstName(text);
    updateProfile(() => ({ firstName: text }));
  }

  return (
    <SettingsPage title="Your name">
      <Avatar name={firstName} size={88} style={styles.avatar} />
      <FirstNameField
        value={firstName}
        onChangeText={saveFirstName}
        hint="Used to greet you in Ask and at movie night."
        returnKeyType="done"
        onSubmitEditing={() => navigation.goBack()}
      />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', marginVertical: spacing.lg },
});

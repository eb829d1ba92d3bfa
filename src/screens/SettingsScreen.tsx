import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { useIsSampleCatalogue } from '../api/catalogueStatus';
import { SubscriptionSettingsRows } from '../components/billing/SubscriptionSettingsRows';
import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { SettingsGroup } from '../components/common/SettingsGroup';
import { SettingsRow } from '../components/common/SettingsRow';
import { Wordmark } from '../components/common/Wordmark';
import { DigestSettingsGroup } from '../components/digest/DigestSettingsGroup';
import { HistorySettingsRows } from '../components/history/HistorySettingsRows';
import { EraseDataRow } from '../components/settings/EraseDataRow';
import { ContactRow } from '../components/settings/OperatorRows';
import { ProfileCard } from '../components/settings/ProfileCard';
import { WatchingSettingsGroup } from '../components/settings/WatchingSettingsGroup';
import { SyncSettingsRow } from '../components/sync/SyncSettingsRow';
import { spacing } from '../constants/theme';

export function SettingsScreen() {
  const navigation = useNavigation();
  const isSampleCatalogue = useIsSampleCatalogue();

  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <ProfileCard />
        <WatchingSettingsGroup />
        <DigestSettingsGroup />
        <SubscriptionSettingsRows />
        <SettingsGroup title="Your data">
          <SyncSettingsRow />
          <HistorySettingsRows />
          <EraseDataRow />
        </SettingsGroup>
        <SettingsGroup title="About">
          <SettingsRow
            icon={ShieldCheck}
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingsRow
            icon={FileText}
            label="Terms"
            onPress={() => navigation.navigate('Terms')}
          />
          <ContactRow />
          <SettingsRow
            icon={Palette}
            label="Credits"
            onPress={() => navigation.navigate('Credits')}
          />
          {isSampleCatalogue && (
            <SettingsRow
              icon={FlaskConical}
              label="Sample catalogue"
              description="The titles are real, but where they stream is made up."
            />
          )}
        </SettingsGroup>
        <View style={styles.signature}>
          <Wordmark size={20} />
          <AppText variant="caption" color="textTertiary" align="center">
            No account. No ads. No trackers.
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signature: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
});

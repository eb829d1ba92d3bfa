import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CloudAccountGroup } from '../components/sync/CloudAccountGroup';
import { CloudSetup } from '../components/sync/CloudSetup';
import { NothingToRestore } from '../components/sync/NothingToRestore';
import { PendingEraseNotice } from '../components/sync/PendingEraseNotice';
import { SyncedDataGroup } from '../components/sync/SyncedDataGroup';
import { SyncStatusPanel } from '../components/sync/SyncStatusPanel';
import { spacing } from '../constants/theme';
import { useSetting } from '../hooks/useSetting';
import { useSyncStatus } from '../hooks/useSyncStatus';
import type { RootScreenProps } from '../routes/types';
import { syncStateSetting } from '../store/syncSettings';
import { profileSetting } from '../store/viewerSettings';

/** Keeps a field's message and the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/** Before onboarding is complete, this is the restore screen. */
export function CloudSyncScreen({ navigation }: RootScreenProps<'CloudSync'>) {
  const isRestoring = useSetting(profileSetting) === null;
  const { activeCloud, pendingErases } = useSetting(syncStateSetting);
  const { status } = useSyncStatus();
  const account = activeCloud?.account;
  const isCloudEmpty = isRestoring && status.kind === 'synced';

  return (
    <Screen hasHeaderGradient>
      <ScreenHeader
        title={isRestoring ? 'Restore' : 'Cloud sync'}
        onBack={navigation.goBack}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {pendingErases.length > 0 && <PendingEraseNotice />}
        {!account && <CloudSetup isRestoring={isRestoring} />}
        {isCloudEmpty && <NothingToRestore />}
        {account && !isCloudEmpty && (
          <SyncStatusPanel account={account} isRestoring={isRestoring} />
        )}
        {account && <CloudAccountGroup account={account} />}
        {!isRestoring && <SyncedDataGroup />}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xxl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
});

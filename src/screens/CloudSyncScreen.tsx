import { SettingsPage } from '../components/settings/SettingsPage';
import { CloudAccountGroup } from '../components/sync/CloudAccountGroup';
import { CloudSetup } from '../components/sync/CloudSetup';
import { NothingToRestore } from '../components/sync/NothingToRestore';
import { PendingEraseNotice } from '../components/sync/PendingEraseNotice';
import { SyncedDataGroup } from '../components/sync/SyncedDataGroup';
import { SyncStatusPanel } from '../components/sync/SyncStatusPanel';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useIsOnboarded } from '../store/profile/useIsOnboarded';
import { useSetting } from '../store/session/useSetting';
import { syncStateSetting } from '../store/sync/syncSettings';

/** Before onboarding is complete, this is the restore screen. */
export function CloudSyncScreen() {
  const isRestoring = !useIsOnboarded();
  const { activeCloud, pendingErases } = useSetting(syncStateSetting);
  const { status } = useSyncStatus();
  const account = activeCloud?.account;
  const isCloudEmpty = isRestoring && status.kind === 'synced';

  return (
    <SettingsPage title={isRestoring ? 'Restore' : 'Cloud sync'}>
      {pendingErases.length > 0 && <PendingEraseNotice />}
      {!account && <CloudSetup isRestoring={isRestoring} />}
      {isCloudEmpty && <NothingToRestore />}
      {account && !isCloudEmpty && (
        <SyncStatusPanel account={account} isRestoring={isRestoring} />
      )}
      {account && <CloudAccountGroup account={account} />}
      {!isRestoring && <SyncedDataGroup />}
    </SettingsPage>
  );
}

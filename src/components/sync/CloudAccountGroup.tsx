import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';

import type { SyncAccount } from '../../domain/sync/syncConnection';
import { PROVIDER_NAMES } from '../../domain/sync/syncStatusText';
import { useSession } from '../../store/session/useSession';
import { reportSaveFailure } from '../../store/toast';
import { AlertDialog } from '../common/AlertDialog';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';

function describeAccount(account: SyncAccount): string {
  return account.provider === 'icloud'
    ? 'This phone’s Apple Account'
    : `${account.username} on ${new URL(account.url).host}`;
}

export function CloudAccountGroup({ account }: { account: SyncAccount }) {
  const session = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function disconnectCloud(): void {
    setIsDialogVisible(false);
    void reportSaveFailure(session, session.syncEngine.disconnectCloud());
  }

  return (
    <>
      <SettingsGroup title="Your cloud">
        <SettingsRow
          icon={account.provider === 'icloud' ? Cloud : Server}
          label={PROVIDER_NAMES[account.provider]}
          description={describeAccount(account)}
        />
        <SettingsRow
          icon={CloudOff}
          label="Turn off sync"
          isDestructive
          onPress={() => setIsDialogVisible(true)}
        />
      </SettingsGroup>
      <AlertDialog
        visible={isDialogVisible}
        icon={CloudOff}
        title="Turn off sync?"
        message="This phone and your cloud each keep their copy. To remove both, use Erase my data while sync is on."
        cancelLabel="Keep it on"
        confirmLabel="Turn off"
        onConfirm={disconnectCloud}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

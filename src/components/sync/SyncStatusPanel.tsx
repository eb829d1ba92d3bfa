import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { SyncAccount } from '../../domain/sync/syncConnection';
import type { SyncStatus } from '../../domain/sync/syncStatus';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useSession } from '../../store/session/useSession';
import { Button } from '../common/Button';
import { StatusHero, type StatusHeroProps } from '../common/StatusHero';
import { RemoveDamagedFileButton } from './RemoveDamagedFileButton';
import { SYNC_STATUS_ICONS } from './syncStatusIcons';
import { WebDavForm } from './WebDavForm';

const TONES: Partial<Record<SyncStatus['kind'], StatusHeroProps['tone']>> = {
  synced: 'success',
  problem: 'warning',
};

interface SyncStatusPanelProps {
  account: SyncAccount;
  isRestoring: boolean;
}

/** The status of a connected cloud, and the action that it calls for. */
export function SyncStatusPanel({
  account,
  isRestoring,
}: SyncStatusPanelProps) {
  const engine = useSession().syncEngine;
  const { status, text } = useSyncStatus();
  const [isSyncRequested, setIsSyncRequested] = useState(false);
  const problem = status.kind === 'problem' ? status.problem : null;
  const isLoginNeeded =
    account.provider === 'webdav' &&
    (problem === 'unauthorized' || problem === 'invalid-address');

  async function runSync(): Promise<void> {
    setIsSyncRequested(true);
    await engine.runSync();
    setIsSyncRequested(false);
  }

  return (
    <>
      <StatusHero
        icon={SYNC_STATUS_ICONS[status.kind]}
        tone={TONES[status.kind] ?? 'accent'}
        title={text.title}
        message={
          problem && !isRestoring
            ? `${text.message} Everything on this phone is safe.`
            : text.message
        }
      />
      {isLoginNeeded ? (
        <WebDavForm account={account} submitLabel="Reconnect" />
      ) : (
        <View style={styles.actions}>
          <Button
            label={problem ? 'Try again' : 'Sync now'}
            icon={RefreshCw}
            variant={problem ? 'primary' : 'secondary'}
            disabled={status.kind === 'offline'}
            isLoading={isSyncRequested}
            onPress={runSync}
          />
          {problem === 'damaged-file' && <RemoveDamagedFileButton />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.gridGap },
});

import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROVIDER_NAMES } from '../../domain/sync/syncStatusText';
import { useServices } from '../../store/session/useServices';
import { SegmentedControl } from '../common/SegmentedControl';
import { StatusHero } from '../common/StatusHero';
import { ICloudSetup } from './ICloudSetup';
import { WebDavForm } from './WebDavForm';

const SYNC_CONTENT = {
  hero: {
    icon: CloudSync,
    title: 'Your lists on every device',
    message:
      'Sync through a cloud of your own. There’s no account, and we never see the files.',
  },
  iCloudLabel: 'Sync with iCloud',
  webDavLabel: 'Connect',
};

const RESTORE_CONTENT = {
  hero: {
    icon: CloudDownload,
    title: 'Pick up where you left off',
    message:
      'Connect the cloud that you synced with, and your lists and ratings come back.',
  },
  iCloudLabel: 'Restore from iCloud',
  webDavLabel: 'Connect and restore',
};

export function CloudSetup({ isRestoring }: { isRestoring: boolean }) {
  const { providers } = useServices().syncStores;
  const [provider, setProvider] = useState(providers[0] ?? 'webdav');
  const content = isRestoring ? RESTORE_CONTENT : SYNC_CONTENT;

  return (
    <>
      <StatusHero tone="accent" {...content.hero} />
      {providers.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Your cloud"
          options={providers.map(value => ({
            value,
            label: PROVIDER_NAMES[value],
          }))}
          value={provider}
          onChange={setProvider}
        />
      )}
      {provider === 'icloud' && (
        <ICloudSetup submitLabel={content.iCloudLabel} />
      )}
      {/* Stays mounted, so that switching providers keeps the typed login. */}
      <View style={provider !== 'webdav' && styles.hidden}>
        <WebDavForm submitLabel={content.webDavLabel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

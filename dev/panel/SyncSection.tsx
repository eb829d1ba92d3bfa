import type { ReactElement } from 'react';

import type { DevControls } from '../devControls';
import { WEBDAV_TEST_LOGIN } from '../fakes/webDavTestLogin';
import { PanelButton } from './PanelButton';
import { PanelChoice } from './PanelChoice';
import { PanelSection } from './PanelSection';

const CLOUD_STATES = [
  'working',
  'unreachable',
  'unauthorized',
  'storage-full',
  'signed-out',
] as const;

type CloudState = (typeof CLOUD_STATES)[number];

export function SyncSection({
  controls: { services, runSync },
}: {
  controls: DevControls;
}): ReactElement {
  const { syncStores } = services;

  function getCloudState(): CloudState {
    const fault = syncStores.getFault();
    return CLOUD_STATES.find(state => state === fault) ?? 'working';
  }

  function setCloudState(state: CloudState): void {
    syncStores.setFault(state === 'working' ? null : state);
    void runSync();
  }

  return (
    <PanelSection
      title="Cloud sync"
      description={`A private window is a second device. WebDAV accepts any address and username with the password “${WEBDAV_TEST_LOGIN.password}”.`}
    >
      <PanelChoice
        label="Cloud"
        options={CLOUD_STATES}
        getValue={getCloudState}
        onSelect={setCloudState}
      />
      <PanelButton label="Run a sync" onPress={runSync} />
    </PanelSection>
  );
}

import type { ReactElement } from 'react';

import type { DevControls } from '../devControls';
import { SERVICE_MODES, type ServiceMode } from '../serviceSwitch';
import { NETWORK_STATES } from '../simulatedNetwork';
import { PanelChoice } from './PanelChoice';
import { PanelSection } from './PanelSection';

export function ServerSection({
  controls: { network, switches, loadSession },
}: {
  controls: DevControls;
}): ReactElement {
  async function selectCatalogue(mode: ServiceMode): Promise<void> {
    switches.catalogue.setMode(mode);
    switches.recommendations.setMode(mode);
    await (await loadSession()).queryClient.resetQueries();
  }

  return (
    <PanelSection title="Server">
      <PanelChoice
        label="Connection"
        options={NETWORK_STATES}
        getValue={network.getState}
        onSelect={network.setState}
      />
      <PanelChoice
        label="Catalogue"
        options={SERVICE_MODES}
        getValue={switches.catalogue.getMode}
        onSelect={selectCatalogue}
      />
    </PanelSection>
  );
}

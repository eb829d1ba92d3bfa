import type { ReactElement } from 'react';

import type { DevControls } from '../devControls';
import { NETWORK_STATES } from '../simulatedNetwork';
import { PanelChoice } from './PanelChoice';
import { PanelSection } from './PanelSection';

export function ServerSection({
  controls: { network },
}: {
  controls: DevControls;
}): ReactElement {
  return (
    <PanelSection title="Server">
      <PanelChoice
        label="Connection"
        options={NETWORK_STATES}
        getValue={network.getState}
        onSelect={network.setState}
      />
    </PanelSection>
  );
}

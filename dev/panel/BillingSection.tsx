import type { ReactElement } from 'react';

import type { DevControls } from '../devControls';
import {
  FAKE_BILLING_STATES,
  FAKE_PURCHASE_OUTCOMES,
} from '../fakes/fakeBilling';
import { PanelButton } from './PanelButton';
import { PanelChoice } from './PanelChoice';
import { PanelSection } from './PanelSection';
import { usePolledValue } from './usePolledValue';

export function BillingSection({
  controls,
}: {
  controls: DevControls;
}): ReactElement {
  const { billing } = controls.services;
  const pendingPlan = usePolledValue(() => billing.getAccount().pendingPlan);
  return (
    <PanelSection title="Store" description="Purchases are simulated and free.">
      <PanelChoice
        label="Account"
        options={FAKE_BILLING_STATES}
        getValue={() => billing.getAccount().state}
        onSelect={billing.setState}
      />
      <PanelChoice
        label="Next purchase"
        options={FAKE_PURCHASE_OUTCOMES}
        getValue={() => billing.getAccount().purchaseOutcome}
        onSelect={billing.setPurchaseOutcome}
      />
      <PanelChoice
        label="Store connection"
        options={['reachable', 'unreachable']}
        getValue={() =>
          billing.getAccount().isReachable ? 'reachable' : 'unreachable'
        }
        onSelect={option => billing.setIsReachable(option === 'reachable')}
      />
      {pendingPlan && (
        <PanelButton
          label="Approve the pending purchase"
          onPress={billing.approvePendingPurchase}
        />
      )}
    </PanelSection>
  );
}

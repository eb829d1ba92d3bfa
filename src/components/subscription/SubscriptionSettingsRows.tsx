import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useRuntime } from '../../hooks/useRuntime';
import { refreshEntitlement } from '../../runtime/subscription/entitlement';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { showToast } from '../common/toast';
import { PLAN_LABELS } from './planLabels';

export function SubscriptionSettingsRows() {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { entitlement, isPremium } = useEntitlement();
  const { startRestore, isRestoring } = useRestorePurchases();
  const plan = entitlement?.plan;

  async function manageSubscription(): Promise<void> {
    try {
      await runtime.services.billing.openSubscriptionManagement();
    } catch {
      showToast({ tone: 'error', message: 'Couldn’t open the store.' });
    }
    // On iOS the store's sheet closes without the app leaving the foreground.
    await refreshEntitlement(runtime);
  }

  return (
    <SettingsGroup title="Premium">
      {isPremium ? (
        <SettingsRow
          icon={Crown}
          label="Manage subscription"
          value={plan ? PLAN_LABELS[plan].name : undefined}
          onPress={manageSubscription}
        />
      ) : (
        <SettingsRow
          icon={Crown}
          label="Get Premium"
          description="The film expert and the evening digest"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <SettingsRow
        icon={RotateCcw}
        label="Restore purchases"
        value={isRestoring ? 'Checking…' : undefined}
        disabled={isRestoring}
        onPress={startRestore}
      />
    </SettingsGroup>
  );
}

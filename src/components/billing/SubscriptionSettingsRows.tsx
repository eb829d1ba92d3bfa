import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { useRestorePurchases } from '../../api/billing';
import { refreshEntitlement } from '../../store/billing/entitlement';
import { useEntitlement } from '../../store/billing/useEntitlement';
import { useSession } from '../../store/session/useSession';
import { showToast } from '../../store/toast';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { PLAN_LABELS } from './planLabels';

export function SubscriptionSettingsRows() {
  const navigation = useNavigation();
  const session = useSession();
  const { entitlement, isPremium } = useEntitlement();
  const { startRestore, isRestoring } = useRestorePurchases();
  const plan = entitlement?.plan;

  async function manageSubscription(): Promise<void> {
    try {
      await session.services.billing.openSubscriptionManagement();
    } catch {
      showToast({ tone: 'error', message: 'Couldn’t open the store.' });
    }
    // On iOS the store's sheet closes without the app leaving the foreground.
    await refreshEntitlement(session);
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

import Clock from 'lucide-react-native/icons/clock';

import { useDigestSettings } from '../../hooks/useDigestSettings';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useEntitlement } from '../../store/billing/useEntitlement';
import { showToast } from '../../store/toast';
import { formatTimeOfDay } from '../../utils/formatTime';
import { NotificationsOffNotice } from '../alerts/NotificationsOffNotice';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Offers the daily notification to a subscriber who does not get one. */
export function DeliveryOffer() {
  const { isPremium } = useEntitlement();
  const { isGranted } = useNotificationPermission();
  const { settings, saveFrequency } = useDigestSettings();
  const time = formatTimeOfDay(settings);

  async function enableDailyDigest() {
    if (await saveFrequency('daily')) {
      showToast({ message: `Digest set for ${time} daily` });
    }
  }

  if (!isPremium) {
    return null;
  }
  if (settings.frequency !== 'off') {
    return isGranted ? null : <NotificationsOffNotice />;
  }
  return (
    <Notice
      icon={Clock}
      tone="info"
      title="Get this every evening"
      message={`One notification, at ${time}`}
      trailing={
        <Button
          label="Turn on"
          variant="tinted"
          size="compact"
          onPress={enableDailyDigest}
        />
      }
    />
  );
}

import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { useAlertToggle } from '../../hooks/useAlertToggle';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { Title } from '../../types/catalogue';
import { Button } from '../common/Button';
import { NotificationsOffNotice } from './NotificationsOffNotice';

/** Takes the place of Watch. Turning it on also adds `title` to the watchlist. */
export function ArrivalAlertButton({ title }: { title: Title }) {
  const { isOn, toggleAlert } = useAlertToggle(title);
  const { isGranted } = useNotificationPermission();

  return (
    <>
      <Button
        label={
          isOn ? 'We’ll tell you when it arrives' : 'Tell me when it arrives'
        }
        accessibilityHint={isOn ? 'Turns the alert off' : undefined}
        icon={isOn ? BellRing : Bell}
        variant={isOn ? 'tinted' : 'primary'}
        onPress={toggleAlert}
      />
      {isOn && !isGranted && <NotificationsOffNotice />}
    </>
  );
}

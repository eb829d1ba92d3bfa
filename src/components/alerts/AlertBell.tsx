import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';

import { isEpisodic } from '../../domain/catalogue/titleLength';
import { useAlertToggle } from '../../hooks/useAlertToggle';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { Title } from '../../types/catalogue';
import { AlertDialog } from '../common/AlertDialog';
import { IconButton } from '../common/IconButton';

export function AlertBell({ title }: { title: Title }) {
  const { isOn, toggleAlert } = useAlertToggle(title);
  const { enableNotifications } = useNotificationPermission();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function handlePress() {
    setIsDialogOpen((await toggleAlert()) === 'blocked');
  }

  return (
    <>
      <IconButton
        role="switch"
        aria-checked={isOn}
        accessibilityLabel={`Alerts for ${title.name}`}
        accessibilityHint={`Tells you when it ${isEpisodic(title) ? 'has a new season, ' : ''}arrives on your platforms or leaves`}
        icon={isOn ? BellRing : Bell}
        variant={isOn ? 'tinted' : 'filled'}
        iconColor={isOn ? 'accentText' : 'textTertiary'}
        onPress={handlePress}
      />
      {isDialogOpen && (
        <AlertDialog
          visible
          icon={BellOff}
          title="Notifications are off"
          message="The alert is saved, but it can’t reach you yet."
          confirmLabel="Enable in system settings"
          cancelLabel="Not now"
          onConfirm={() => {
            setIsDialogOpen(false);
            enableNotifications();
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

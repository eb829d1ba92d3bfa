import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { hasRequestedPermissionSetting } from '../../store/notifications/notificationSettings';
import { useSetting } from '../../store/session/useSetting';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface NotificationsOffNoticeProps {
  isEmbedded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NotificationsOffNotice(props: NotificationsOffNoticeProps) {
  const { enableNotifications } = useNotificationPermission();
  // An alert synced from another device can be enabled before this one has requested permission.
  const hasRequested = useSetting(hasRequestedPermissionSetting);

  return (
    <Notice
      {...props}
      icon={BellOff}
      title="Notifications are off"
      message="Your digest and alerts can’t reach you."
    >
      <Button
        label={
          hasRequested ? 'Enable in system settings' : 'Allow notifications'
        }
        variant="tinted"
        size="compact"
        onPress={enableNotifications}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: sizes.icon + spacing.md },
});

import type { StyleProp, ViewStyle } from 'react-native';

import { useHasAlerts } from '../../hooks/useHasAlerts';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { NotificationsOffNotice } from './NotificationsOffNotice';

/** Renders nothing unless an alert is enabled and notifications are denied. */
export function BlockedAlertsNotice({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const hasAlerts = useHasAlerts();
  const { isGranted } = useNotificationPermission();
  return hasAlerts && !isGranted ? (
    <NotificationsOffNotice style={style} />
  ) : null;
}

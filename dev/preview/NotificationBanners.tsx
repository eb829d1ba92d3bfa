import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/common/AppText';
import { IconButton } from '../../src/components/common/IconButton';
import { LogoMark } from '../../src/components/common/LogoMark';
import { colors, radii, shadows, spacing } from '../../src/constants/theme';
import type { FakeNotifier } from '../fakes/fakeNotifier';
import { resumeApp } from './resumeApp';

const DELIVERY_INTERVAL_MS = 250;
const MAX_BANNER_COUNT = 3;

/** Stands in for the system: delivers notifications on the app's clock and draws the latest. */
export function NotificationBanners({
  notifier,
}: {
  notifier: FakeNotifier;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  const delivered = useStore(notifier.state, state => state.delivered);

  useEffect(() => {
    const timer = setInterval(
      notifier.deliverDueNotifications,
      DELIVERY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [notifier]);

  return (
    <View style={[styles.banners, { top }]}>
      {delivered.slice(-MAX_BANNER_COUNT).map((notification, index) => (
        <View key={`${index}-${notification.id}`} style={styles.banner}>
          <Pressable
            role="button"
            testID="notification"
            style={styles.content}
            onPress={() => {
              resumeApp();
              notifier.pressNotification(notification);
            }}
          >
            <View style={styles.appIcon}>
              <LogoMark size={26} />
            </View>
            <View style={styles.text}>
              <AppText variant="label">{notification.title}</AppText>
              <AppText variant="caption" color="textBody" numberOfLines={3}>
                {notification.body}
              </AppText>
            </View>
          </Pressable>
          <IconButton
            icon={X}
            variant="plain"
            iconColor="textSecondary"
            accessibilityLabel="Dismiss notification"
            onPress={() => notifier.dismissNotification(notification)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.dialog,
    backgroundColor: colors.controlBackgroundRaised,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  appIcon: {
    padding: 6,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { Message } from '../../types/conversation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

interface ViewerMessageProps {
  message: Message;
  isRetryDisabled: boolean;
  onRetry: () => void;
}

export function ViewerMessage({
  message,
  isRetryDisabled,
  onRetry,
}: ViewerMessageProps) {
  return (
    <View style={styles.message}>
      <View style={styles.bubble}>
        <AppText selectable>{message.text}</AppText>
      </View>
      {message.status === 'failed' && (
        <View style={styles.failure}>
          <Icon icon={CircleAlert} size={sizes.iconSmall} color="dangerText" />
          <AppText
            role="alert"
            variant="caption"
            color="dangerText"
            style={styles.failureText}
          >
            No reply came through
          </AppText>
          <Button
            label="Retry"
            icon={RefreshCw}
            variant="tinted"
            size="compact"
            disabled={isRetryDisabled}
            onPress={onRetry}
            style={styles.retryButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: spacing.sm },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: spacing.gridGap,
    borderRadius: radii.dialog,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accentSelected,
  },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  failureText: { flexShrink: 1 },
  retryButton: { marginLeft: 6, paddingHorizontal: 14 },
});

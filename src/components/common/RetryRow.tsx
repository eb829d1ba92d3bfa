import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { Notice } from './Notice';

interface RetryRowProps {
  title: string;
  isRetrying?: boolean;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline failure, for a part of a screen that could not load. */
export function RetryRow({ title, isRetrying, onRetry, style }: RetryRowProps) {
  useAnnouncement(title);
  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      title={title}
      message="Check your connection."
      style={[styles.row, style]}
      trailing={
        <Button
          label="Retry"
          icon={RefreshCw}
          variant="tinted"
          size="compact"
          isLoading={isRetrying}
          onPress={() => onRetry()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.gridGap, paddingRight: spacing.gridGap },
});

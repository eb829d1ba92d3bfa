import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title: string;
  overline?: string;
  leading?: ReactNode;
  action?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  overline,
  leading,
  action,
  onClose,
}: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        {overline !== undefined && (
          <AppText variant="overline" color="accentText">
            {overline}
          </AppText>
        )}
        <AppText variant="heading" role="heading" numberOfLines={3}>
          {title}
        </AppText>
      </View>
      {action}
      <IconButton
        icon={X}
        accessibilityLabel="Close"
        onPress={() => onClose()}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  closeButton: { backgroundColor: colors.controlBackground },
});

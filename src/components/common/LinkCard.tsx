import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface LinkCardProps {
  leading: ReactNode;
  label: string;
  caption: string;
  tone?: ComponentProps<typeof Card>['tone'];
  onPress: () => void;
}

export function LinkCard({
  leading,
  label,
  caption,
  tone,
  onPress,
}: LinkCardProps) {
  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textTertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

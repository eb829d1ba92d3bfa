import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  accent: { icon: 'accentText', surface: 'accentSelected' },
  success: { icon: 'success', surface: 'successSurface' },
  warning: { icon: 'rating', surface: 'warningSurface' },
} as const;

export interface StatusHeroProps {
  icon: LucideIcon;
  tone: keyof typeof TONES;
  title: string;
  message: string;
}

export function StatusHero({ icon, tone, title, message }: StatusHeroProps) {
  const backgroundColor = colors[TONES[tone].surface];
  useAnnouncement(title);
  return (
    <View style={styles.hero}>
      <View style={[styles.icon, { backgroundColor }]}>
        <Icon icon={icon} size={32} color={TONES[tone].icon} />
      </View>
      <AppText variant="titleSmall" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  icon: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.full,
  },
  message: { maxWidth: 330 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { PosterStack } from '../title/PosterStack';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface StateViewProps {
  /** An icon on blank cards, or three bundled posters. */
  illustration: ComponentProps<typeof PosterStack>['content'];
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: { label: string; icon?: LucideIcon; onPress: () => void };
}

const MAX_MESSAGE_WIDTH = 310;

/** An empty or failed screen. It fills its parent and scrolls if it must. */
export function StateView({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: StateViewProps) {
  useAnnouncement(title);
  const isShortWindow = useIsShortWindow();
  const { fontScale } = useWindowDimensions();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <View style={styles.topSpace} />
      <PosterStack content={illustration} width={isShortWindow ? 64 : 108} />
      <AppText
        variant="titleSmall"
        role="heading"
        align="center"
        style={isShortWindow ? styles.shortWindowTitle : styles.title}
      >
        {title}
      </AppText>
      <AppText
        color="textSecondary"
        align="center"
        style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}
      >
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && (
        <Button {...secondaryAction} variant="link" size="compact" />
      )}
      <View style={styles.bottomSpace} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  topSpace: { flexGrow: 2 },
  bottomSpace: { flexGrow: 3, minHeight: spacing.sm },
  title: { marginTop: spacing.lg },
  shortWindowTitle: { marginTop: spacing.xs },
  action: {
    minWidth: 160,
    marginTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});

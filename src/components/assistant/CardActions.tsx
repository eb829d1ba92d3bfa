import type { LucideIcon } from 'lucide-react-native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../constants/theme';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import { useWatchlistToggle } from '../../hooks/useWatchlistToggle';
import type { Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

interface CardActionProps {
  icon: LucideIcon;
  label: string;
  /** Names the title for screen readers, since every card has the same actions. */
  titleName: string;
  isActive?: boolean;
  onPress: () => void;
}

function CardAction({
  icon,
  label,
  titleName,
  isActive = false,
  onPress,
}: CardActionProps) {
  const color = isActive ? 'accentText' : 'textSecondary';
  return (
    <ScalePressable
      aria-label={`${label}: ${titleName}`}
      onPress={onPress}
      style={styles.action}
    >
      <Icon icon={icon} size={18} color={color} />
      <AppText variant="micro" color={color}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

interface CardActionsProps {
  title: Title;
  onSkip?: () => void;
  /** Leads the row: the Watch button, or why there is none. */
  children: ReactNode;
}

export function CardActions({ title, onSkip, children }: CardActionsProps) {
  const { logViewing } = useRatingSheet();
  const { isSaved, toggleSaved } = useWatchlistToggle(title);

  return (
    <View style={styles.actions}>
      <View style={styles.primaryAction}>{children}</View>
      <View style={styles.secondaryActions}>
        <CardAction
          icon={Eye}
          label="Watched"
          titleName={title.name}
          onPress={() => logViewing(title)}
        />
        <CardAction
          icon={isSaved ? BookmarkCheck : Plus}
          label={isSaved ? 'Saved' : 'Watchlist'}
          titleName={title.name}
          isActive={isSaved}
          onPress={toggleSaved}
        />
        {onSkip && (
          <CardAction
            icon={SkipForward}
            label="Skip"
            titleName={title.name}
            onPress={onSkip}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  primaryAction: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
  secondaryActions: { flexDirection: 'row', flexGrow: 4 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: 54,
    minHeight: sizes.touchTarget,
  },
});

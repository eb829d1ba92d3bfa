import type { LucideIcon } from 'lucide-react-native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import { useWatchlistToggle } from '../../hooks/useWatchlistToggle';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { PlatformLine } from '../title/PlatformLine';
import { Poster } from '../title/Poster';
import { TitleMeta } from '../title/TitleMeta';
import { WatchButton } from '../title/WatchButton';

export const SUGGESTION_POSTER_WIDTH = 84;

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

interface SuggestionCardProps {
  title: Title;
  reason: string;
  onSkip: () => void;
}

export function SuggestionCard({ title, reason, onSkip }: SuggestionCardProps) {
  const openTitle = useOpenTitle();
  const { logViewing } = useRatingSheet();
  const { isSaved, toggleSaved } = useWatchlistToggle(title);
  const { platform } = usePlayableOffer(title);

  return (
    <Card testID="suggestion-card" style={styles.card}>
      <ScalePressable
        aria-label={`${describeTitle(title, platform?.name)}. ${reason}`}
        onPress={() => openTitle(title)}
        style={styles.summary}
      >
        <Poster title={title} width={SUGGESTION_POSTER_WIDTH} />
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={3}>
            {title.name}
          </AppText>
          <TitleMeta title={title} />
          <PlatformLine title={title} />
          <AppText variant="caption" color="textBody">
            {reason}
          </AppText>
        </View>
      </ScalePressable>
      <View style={styles.actions}>
        <WatchButton
          title={title}
          size="compact"
          isPlatformHidden
          style={styles.watchButton}
        />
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
          <CardAction
            icon={SkipForward}
            label="Skip"
            titleName={title.name}
            onPress={onSkip}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gridGap, paddingBottom: spacing.gridGap },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  watchButton: { flexGrow: 1 },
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

import { useNavigation } from '@react-navigation/native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { PlatformValue } from '../../domain/platformValue/platformValue';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PlatformBadge } from '../title/PlatformBadge';
import { usePlatformValue } from './usePlatformValue';

const MAX_BADGE_COUNT = 4;
const BADGE_SIZE = 24;

function describeFinding(
  value: PlatformValue | null,
  watchlistCount: number,
): string {
  if (!value || watchlistCount === 0 || value.unused.length === 0) {
    return 'See what each one has for you';
  }
  const [onlyPlatform] = value.unused;
  return value.unused.length === 1
    ? `${onlyPlatform!.name} could take a rest`
    : `${value.unused.length} of yours could take a rest`;
}

/** The Library's link to "Which platforms earn their price". */
export function PlatformValueCard() {
  const navigation = useNavigation();
  const { platformIds } = useViewerAccess();
  const { value, watchlistCount, platformList } = usePlatformValue();
  const platforms = (platformList?.items ?? [])
    .filter(({ id }) => platformIds.includes(id))
    .slice(0, MAX_BADGE_COUNT);

  return (
    <Card
      tone="accent"
      onPress={() => navigation.navigate('PlatformValue')}
      style={styles.card}
    >
      {platforms.length > 0 ? (
        <View style={styles.badges}>
          {platforms.map(platform => (
            <PlatformBadge
              key={platform.id}
              platform={platform}
              size={BADGE_SIZE}
            />
          ))}
        </View>
      ) : (
        <Icon icon={ChartBar} color="accentText" />
      )}
      <View style={styles.text}>
        <AppText variant="label">Which platforms earn their price</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeFinding(value, watchlistCount)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 84,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    maxWidth: 2 * BADGE_SIZE + spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});

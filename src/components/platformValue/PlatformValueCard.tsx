import { useNavigation } from '@react-navigation/native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlatformValue } from '../../domain/platformValue/platformValue';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { Icon } from '../common/Icon';
import { LinkCard } from '../common/LinkCard';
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
    <LinkCard
      tone="accent"
      label="Which platforms earn their price"
      caption={describeFinding(value, watchlistCount)}
      onPress={() => navigation.navigate('PlatformValue')}
      leading={
        platforms.length > 0 ? (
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
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    maxWidth: 2 * BADGE_SIZE + spacing.xs,
  },
});

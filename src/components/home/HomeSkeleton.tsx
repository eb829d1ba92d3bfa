import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { LoadingView } from '../common/LoadingView';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { PosterRailSkeleton } from '../title/PosterRailSkeleton';
import { HomeHeader } from './HomeHeader';
import { HomeShortcuts } from './HomeShortcuts';
import { useFeaturedHeight } from './useFeaturedHeight';

export function HomeSkeleton() {
  const insets = useSafeAreaInsets();
  const height = useFeaturedHeight() - insets.top - sizes.headerHeight;

  return (
    <Screen edges={['top']} hasHeaderGradient style={styles.screen}>
      <HomeHeader />
      <LoadingView label="Loading Home" style={[styles.featured, { height }]}>
        <Skeleton width={130} height={26} radius={radii.full} />
        <Skeleton width={220} height={38} />
        <Skeleton width={180} height={14} />
        <View style={styles.buttons}>
          <Skeleton width={135} height={44} radius={radii.control} />
          <Skeleton width={135} height={44} radius={radii.control} />
        </View>
      </LoadingView>
      <HomeShortcuts />
      <PosterRailSkeleton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  featured: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.gridGap,
    paddingBottom: sizes.touchTarget,
  },
  buttons: { flexDirection: 'row', gap: spacing.gridGap },
});

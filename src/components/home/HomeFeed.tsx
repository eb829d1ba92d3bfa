import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  type FlatList,
  type ListRenderItemInfo,
} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, sizes, spacing } from '../../constants/theme';
import { useFrozenValue } from '../../hooks/useFrozenValue';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { HomeRow, HomeRows } from '../../types/catalogue';
import { OverlayHeader } from '../common/OverlayHeader';
import { Screen } from '../common/Screen';
import { DigestHomeCard } from '../digest/DigestHomeCard';
import { ContinueWatchingRail } from '../series/ContinueWatchingRail';
import { FeaturedCarousel } from './FeaturedCarousel';
import { HomeHeader } from './HomeHeader';
import { HomeRail } from './HomeRail';
import { HomeShortcuts } from './HomeShortcuts';
import { useVerifiedHomeRows } from './useVerifiedHomeRows';
import { WatchlistRail } from './WatchlistRail';

interface HomeFeedProps {
  homeRows: HomeRows;
  banner?: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** Past this offset the viewer is reading the rails, and a response must not move them. */
const SCROLLED_OFFSET = 80;
const FEATURED_OPAQUE_OFFSET = 200;

function renderRow({ item }: ListRenderItemInfo<HomeRow>) {
  return <HomeRail row={item} />;
}

export function HomeFeed({ homeRows, banner, onRefresh }: HomeFeedProps) {
  const headerHeight = useSafeAreaInsets().top + sizes.headerHeight;
  const listRef = useAnimatedRef<FlatList<HomeRow>>();
  const scrollOffset = useSharedValue(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isFocused = useIsFocused();
  const isShortWindow = useIsShortWindow();
  const { featured, rows } = useVerifiedHomeRows(
    useFrozenValue(homeRows, isScrolled && isFocused),
  );
  const hasFeatured = featured.length > 0;

  useScrollToTop(listRef);
  const trackScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  useAnimatedReaction(
    () => scrollOffset.get() > SCROLLED_OFFSET,
    (isPastOffset, wasPastOffset) => {
      if (isPastOffset !== (wasPastOffset ?? false)) {
        scheduleOnRN(setIsScrolled, isPastOffset);
      }
    },
  );

  async function refreshRows() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  // The banner floats over the carousel, so that a failed refresh moves nothing,
  // unless a small window or large text would make it cover the title's name.
  const isBannerFloating = hasFeatured && !isShortWindow;
  const listHeader = (
    <>
      {hasFeatured && (
        <FeaturedCarousel
          key={featured.map(title => title.id).join()}
          titles={featured}
          isPaused={isScrolled}
        />
      )}
      <View
        style={[
          styles.bannerArea,
          isBannerFloating && styles.floatingBannerArea,
          (isBannerFloating || !hasFeatured) && { marginTop: headerHeight },
        ]}
      >
        {banner}
      </View>
      <HomeShortcuts />
      <ContinueWatchingRail />
      <WatchlistRail />
      <DigestHomeCard style={styles.digest} />
    </>
  );

  return (
    <Screen edges={[]} testID="home-feed">
      <OverlayHeader
        scrollOffset={scrollOffset}
        opaqueOffset={hasFeatured ? FEATURED_OPAQUE_OFFSET : spacing.sm}
      >
        <HomeHeader onRefresh={refreshRows} />
      </OverlayHeader>
      <Animated.FlatList
        ref={listRef}
        testID="home-rows"
        data={rows}
        renderItem={renderRow}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        ListHeaderComponent={listHeader}
        onScroll={trackScroll}
        showsVerticalScrollIndicator={false}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshRows}
            progressViewOffset={headerHeight}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bannerArea: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  floatingBannerArea: { position: 'absolute', top: 0, left: 0, right: 0 },
  digest: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});

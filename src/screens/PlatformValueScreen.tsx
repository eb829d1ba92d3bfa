import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { usePlatforms } from '../api/platforms';
import { useCachedTitles } from '../api/titles';
import { ErrorView } from '../components/common/ErrorView';
import { LoadingView } from '../components/common/LoadingView';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { Skeleton } from '../components/common/Skeleton';
import { StateView } from '../components/common/StateView';
import { PlatformValueReport } from '../components/platformValue/PlatformValueReport';
import { radii, spacing } from '../constants/theme';
import { computePlatformValue } from '../domain/platformValue/platformValue';
import { useLibrary } from '../hooks/useLibrary';
import { AVAILABILITY_MAX_AGE_MS } from '../hooks/useListTitles';
import type { RootScreenProps } from '../routes/types';
import { useViewerAccess } from '../store/profile/useViewerAccess';

const SKELETON_HEIGHTS = [116, 76, 76, 76, 76];

export function PlatformValueScreen({
  navigation,
}: RootScreenProps<'PlatformValue'>) {
  const access = useViewerAccess();
  const watchlist = useLibrary(library => library.watchlist);
  const titleIds = useMemo(() => [...watchlist.keys()], [watchlist]);
  const titlesQuery = useCachedTitles(titleIds, AVAILABILITY_MAX_AGE_MS);
  const platformsQuery = usePlatforms(access.region);
  const { cachedTitles } = titlesQuery;
  const platformList = platformsQuery.data;
  const isError = titlesQuery.isError || platformsQuery.isError;
  const isLoaded = !titlesQuery.isPending && !titlesQuery.isError;

  const value = useMemo(() => {
    const titles = titleIds
      .flatMap(id => cachedTitles.get(id) ?? [])
      .filter(({ region }) => region === access.region)
      .map(({ title }) => title);
    // A partial watchlist could advise pausing a platform that holds the rest.
    if (!platformList || !(isLoaded || titles.length === titleIds.length)) {
      return null;
    }
    const { items, bundle } = platformList;
    return computePlatformValue(
      titles,
      items,
      bundle?.platformIds ?? [],
      access,
    );
  }, [access, cachedTitles, isLoaded, platformList, titleIds]);

  function refetchQueries(): void {
    titlesQuery.refetch();
    void platformsQuery.refetch();
  }

  function renderContent() {
    if (titleIds.length === 0) {
      return (
        <StateView
          illustration={ChartBar}
          title="Start with a watchlist"
          message="Save a few titles and we’ll show which subscriptions earn their price."
          action={{
            label: 'Browse titles',
            onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
          }}
          secondaryAction={{
            label: 'Import a watchlist',
            onPress: () => navigation.navigate('ImportHistory'),
          }}
        />
      );
    }
    if (value) {
      return (
        <ScrollContent>
          {isError && <OfflineBanner onRetry={refetchQueries} />}
          <PlatformValueReport
            value={value}
            watchlistCount={titleIds.length}
            bundleName={platformList?.bundle?.name}
          />
        </ScrollContent>
      );
    }
    return isError ? (
      <ErrorView onRetry={refetchQueries} />
    ) : (
      <LoadingView label="Checking your platforms" style={styles.skeleton}>
        {SKELETON_HEIGHTS.map((height, index) => (
          <Skeleton key={index} height={height} radius={radii.card} />
        ))}
      </LoadingView>
    );
  }

  return (
    <Screen testID="platform-value">
      <ScreenHeader title="Your platforms" onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});

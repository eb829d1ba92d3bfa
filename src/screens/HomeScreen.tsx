import { useHomeRows } from '../api/home';
import { usePlatforms } from '../api/platforms';
import { recommendationKeys } from '../api/recommendations';
import { ErrorView } from '../components/common/ErrorView';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { RetryRow } from '../components/common/RetryRow';
import { HomeFeed } from '../components/home/HomeFeed';
import { HomeMessage } from '../components/home/HomeMessage';
import { HomeSkeleton } from '../components/home/HomeSkeleton';
import { ChoosePlatformsView } from '../components/title/ChoosePlatformsView';
import { hasAnyPlatform } from '../domain/catalogue/offers';
import { useLibrary } from '../hooks/useLibrary';
import { useVerifyTitle } from '../hooks/useVerifyTitle';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { formatSavedTime } from '../utils/formatTime';

const NO_ROWS = { featured: [], rows: [] };

export function HomeScreen() {
  const access = useViewerAccess();
  const verifyTitle = useVerifyTitle();
  const platforms = usePlatforms(access.region);
  const { data, dataUpdatedAt, isError, isFetching, refetch } = useHomeRows();
  // With `isError` in the selector, a first watchlist title does not re-render a loaded Home.
  const hasOnlyPersonalRows = useLibrary(
    ({ watchlist, progress }) => isError && watchlist.size + progress.size > 0,
  );

  function refreshHome() {
    return Promise.all([refetch(), platforms.isError && platforms.refetch()]);
  }

  if (!hasAnyPlatform(access)) {
    return (
      <HomeMessage>
        <ChoosePlatformsView />
      </HomeMessage>
    );
  }
  const hasSuggestions =
    data?.featured.some(verifyTitle) ||
    data?.rows.some(row => row.items.some(verifyTitle));

  if (data && hasSuggestions) {
    return (
      <HomeFeed
        key={recommendationKeys.getKey('home', access).join()}
        homeRows={data}
        onRefresh={refreshHome}
        banner={
          isError ? (
            <OfflineBanner
              message={`Showing what we saved ${formatSavedTime(dataUpdatedAt, access.date)}`}
              isRetrying={isFetching}
              onRetry={refreshHome}
            />
          ) : undefined
        }
      />
    );
  }
  if (hasOnlyPersonalRows) {
    return (
      <HomeFeed
        homeRows={NO_ROWS}
        onRefresh={refreshHome}
        banner={
          <RetryRow
            title="Suggestions didn’t load"
            isRetrying={isFetching}
            onRetry={refreshHome}
          />
        }
      />
    );
  }
  if (isError) {
    return (
      <HomeMessage>
        <ErrorView isRetrying={isFetching} onRetry={refreshHome} />
      </HomeMessage>
    );
  }
  if (!data || isFetching) {
    return <HomeSkeleton />;
  }
  return (
    <HomeMessage>
      <ChoosePlatformsView />
    </HomeMessage>
  );
}

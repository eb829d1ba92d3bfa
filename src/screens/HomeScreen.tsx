import { useNavigation } from '@react-navigation/native';

import { useHomeRows } from '../api/home';
import { usePlatforms } from '../api/platforms';
import { recommendationKeys } from '../api/recommendationKeys';
import { ErrorView } from '../components/common/ErrorView';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { StateView } from '../components/common/StateView';
import { HomeFeed } from '../components/home/HomeFeed';
import { HomeMessage } from '../components/home/HomeMessage';
import { HomeSkeleton } from '../components/home/HomeSkeleton';
import { hasAnyPlatform } from '../domain/offers';
import { useVerifyTitle } from '../hooks/useVerifyTitle';
import { useViewerAccess } from '../hooks/useViewerAccess';
import { formatSavedTime } from '../utils/formatSavedTime';

export function HomeScreen() {
  const navigation = useNavigation();
  const access = useViewerAccess();
  const verifyTitle = useVerifyTitle();
  const platforms = usePlatforms(access.region);
  const { data, dataUpdatedAt, isError, isFetching, refetch } = useHomeRows();
  const choosePlatforms = {
    label: 'Choose platforms',
    onPress: () => navigation.navigate('Platforms'),
  };

  function refreshHome() {
    return Promise.all([refetch(), platforms.isError && platforms.refetch()]);
  }

  if (!hasAnyPlatform(access)) {
    return (
      <HomeMessage>
        <StateView
          illustration={['jaws', 'dune', 'stopMakingSense']}
          title="Where do you watch?"
          message="Choose your platforms and this page fills with things you can play right now."
          action={choosePlatforms}
        />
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
      <StateView
        illustration={['casablanca', 'whiplash', 'alien']}
        title="Nothing new to suggest"
        message="There’s nothing unseen on your platforms just now. Add another to widen the choice."
        action={choosePlatforms}
      />
    </HomeMessage>
  );
}

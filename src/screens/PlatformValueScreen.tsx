import ChartBar from 'lucide-react-native/icons/chart-bar';
import { StyleSheet } from 'react-native';

import { ErrorView } from '../components/common/ErrorView';
import { LoadingView } from '../components/common/LoadingView';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { Skeleton } from '../components/common/Skeleton';
import { StateView } from '../components/common/StateView';
import { PlatformValueReport } from '../components/platformValue/PlatformValueReport';
import { usePlatformValue } from '../components/platformValue/usePlatformValue';
import { radii, spacing } from '../constants/theme';
import type { RootScreenProps } from '../routes/types';

const SKELETON_HEIGHTS = [116, 76, 76, 76, 76];

export function PlatformValueScreen({
  navigation,
}: RootScreenProps<'PlatformValue'>) {
  const { value, watchlistCount, platformList, isError, refetch } =
    usePlatformValue();

  function renderContent() {
    if (watchlistCount === 0) {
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
          {isError && <OfflineBanner onRetry={refetch} />}
          <PlatformValueReport
            value={value}
            watchlistCount={watchlistCount}
            bundleName={platformList?.bundle?.name}
          />
        </ScrollContent>
      );
    }
    return isError ? (
      <ErrorView onRetry={refetch} />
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

import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../components/common/OfflineBanner';
import { Screen } from '../components/common/Screen';
import { TonightHeader } from '../components/tonight/TonightHeader';
import { TonightPick } from '../components/tonight/TonightPick';
import { TonightStatus } from '../components/tonight/TonightStatus';
import { useTonight } from '../components/tonight/useTonight';
import { spacing } from '../constants/theme';

export function TonightScreen() {
  const tonight = useTonight();

  if (!tonight.pick) {
    return (
      <Screen hasHeaderGradient>
        <TonightHeader />
        <TonightStatus tonight={tonight} />
      </Screen>
    );
  }
  return (
    <TonightPick
      pick={tonight.pick}
      nextPick={tonight.nextPick}
      onSkip={tonight.skipPick}
      banner={
        tonight.isError && (
          <OfflineBanner
            message="Using our saved picks"
            isRetrying={tonight.isFetching}
            onRetry={tonight.refetch}
            style={styles.banner}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../components/common/OfflineBanner';
import { Screen } from '../components/common/Screen';
import { TonightFilterSheet } from '../components/tonight/TonightFilterSheet';
import { TonightHeader } from '../components/tonight/TonightHeader';
import { TonightPick } from '../components/tonight/TonightPick';
import { TonightStatus } from '../components/tonight/TonightStatus';
import { useTonight } from '../components/tonight/useTonight';
import { spacing } from '../constants/theme';
import { useSetting } from '../store/session/useSetting';
import { tonightFiltersSetting } from '../store/sessionFilters/sessionFilterSettings';

export function TonightScreen() {
  const filters = useSetting(tonightFiltersSetting);
  const tonight = useTonight(filters);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openFilters = () => setIsSheetVisible(true);
  const header = (
    <TonightHeader filters={filters} onOpenFilters={openFilters} />
  );

  return (
    <>
      {tonight.pick ? (
        <TonightPick
          pick={tonight.pick}
          nextPick={tonight.nextPick}
          onSkip={tonight.skipPick}
        >
          {header}
          {tonight.isError && (
            <OfflineBanner
              message="Using our saved picks"
              isRetrying={tonight.isFetching}
              onRetry={tonight.refetch}
              style={styles.banner}
            />
          )}
        </TonightPick>
      ) : (
        <Screen hasHeaderGradient>
          {header}
          <TonightStatus
            tonight={tonight}
            filters={filters}
            onOpenFilters={openFilters}
          />
        </Screen>
      )}
      <TonightFilterSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
});

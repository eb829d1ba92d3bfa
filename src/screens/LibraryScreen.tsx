import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { Journal } from '../components/library/Journal';
import { Watchlist } from '../components/library/Watchlist';
import { SyncStatusButton } from '../components/sync/SyncStatusButton';
import { spacing } from '../constants/theme';
import { countEntries } from '../domain/library/library';
import { useLibrary } from '../hooks/useLibrary';
import { joinMeta } from '../utils/formatTitle';
import { formatNumber } from '../utils/text';

function formatTabLabel(name: string, titleCount: number): string {
  return joinMeta([name, titleCount && formatNumber(titleCount)]);
}

export function LibraryScreen() {
  const [list, setList] = useState<'watchlist' | 'watched'>('watchlist');
  const watchlistCount = useLibrary(library =>
    countEntries(library, 'watchlist'),
  );
  const watchedCount = useLibrary(library => countEntries(library, 'watched'));

  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Library" action={<SyncStatusButton />} />
      <SegmentedControl
        accessibilityLabel="Your lists"
        options={[
          {
            value: 'watchlist',
            label: formatTabLabel('Watchlist', watchlistCount),
          },
          { value: 'watched', label: formatTabLabel('Watched', watchedCount) },
        ]}
        value={list}
        onChange={setList}
        style={styles.tabs}
      />
      {list === 'watchlist' ? <Watchlist /> : <Journal />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});

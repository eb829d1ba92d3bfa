import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { Journal } from '../components/library/Journal';
import { Watchlist } from '../components/library/Watchlist';
import { Lists } from '../components/lists/Lists';
import { Watching } from '../components/series/Watching';
import { SyncStatusButton } from '../components/sync/SyncStatusButton';
import { spacing } from '../constants/theme';
import type { LibrarySegment, TabParamList } from '../routes/types';

const SEGMENTS: {
  value: LibrarySegment;
  label: string;
  Content: ComponentType;
}[] = [
  { value: 'watchlist', label: 'Watchlist', Content: Watchlist },
  { value: 'watching', label: 'Watching', Content: Watching },
  { value: 'watched', label: 'Watched', Content: Journal },
  { value: 'lists', label: 'Lists', Content: Lists },
];

export function LibraryScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Library'>) {
  // A deep link can hold any text.
  const { value, Content } =
    SEGMENTS.find(segment => segment.value === route.params?.segment) ??
    SEGMENTS[0]!;

  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Library" action={<SyncStatusButton />} />
      <SegmentedControl
        accessibilityLabel="Your library"
        options={SEGMENTS}
        value={value}
        onChange={segment => navigation.setParams({ segment })}
        style={styles.tabs}
      />
      <Content />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});

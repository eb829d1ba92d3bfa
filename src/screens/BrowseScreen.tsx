import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BrowseResults } from '../components/browse/BrowseResults';
import { DebouncedSearchField } from '../components/common/DebouncedSearchField';
import { SearchResults } from '../components/browse/SearchResults';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { spacing } from '../constants/theme';
import type { TabScreenProps } from '../routes/types';
import type { BrowseSelection } from '../types/browse';

/** Below this window width, at normal text size, the full placeholder is cut off. */
const MIN_WINDOW_WIDTH_FOR_PLACEHOLDER = 350;

export function BrowseScreen({ route, navigation }: TabScreenProps<'Browse'>) {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<BrowseSelection>({});
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WINDOW_WIDTH_FOR_PLACEHOLDER;
  const descriptor = route.params?.descriptor;

  // Clearing the parameter lets the same descriptor apply again later.
  useEffect(() => {
    if (descriptor) {
      setFilters({ descriptor });
      setSearchFieldKey(key => key + 1);
      navigation.setParams({ descriptor: undefined });
    }
  }, [descriptor, navigation]);

  return (
    <Screen edges={['top']} testID="browse-screen">
      <ScreenHeader title="Browse" />
      <DebouncedSearchField
        key={searchFieldKey}
        placeholder={
          isNarrow ? 'Titles and people' : 'Search films, series and people'
        }
        onSearch={setSearchText}
        style={styles.search}
      />
      {searchText === '' ? (
        <BrowseResults filters={filters} onChangeFilters={setFilters} />
      ) : (
        <SearchResults text={searchText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});

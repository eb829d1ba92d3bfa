import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BrowseResults } from '../components/browse/BrowseResults';
import { DebouncedSearchField } from '../components/common/DebouncedSearchField';
import { SearchResults } from '../components/browse/SearchResults';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { spacing } from '../constants/theme';
import type { TabScreenProps } from '../routes/types';
import type { BrowseSelection } from '../types/browse';

export function BrowseScreen({ route, navigation }: TabScreenProps<'Browse'>) {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<BrowseSelection>({});
  const [searchFieldKey, setSearchFieldKey] = useState(0);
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
        placeholder="Search films, series and people"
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

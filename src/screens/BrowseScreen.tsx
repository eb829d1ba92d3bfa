import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BrowseResults } from '../components/browse/BrowseResults';
import { DebouncedSearchField } from '../components/common/DebouncedSearchField';
import { SearchResults } from '../components/browse/SearchResults';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { spacing } from '../constants/theme';
import type { BrowseFilters } from '../types/catalogue';

export function BrowseScreen() {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<BrowseFilters>({});

  return (
    <Screen edges={['top']} testID="browse-screen">
      <ScreenHeader title="Browse" />
      <DebouncedSearchField onSearch={setSearchText} style={styles.search} />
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

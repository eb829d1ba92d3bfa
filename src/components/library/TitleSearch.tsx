import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPagedTitles } from '../../api/pagination';
import { MAX_SEARCH_TEXT_LENGTH, useSearchTitles } from '../../api/search';
import { spacing } from '../../constants/theme';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { Title } from '../../types/catalogue';
import { joinMeta, KIND_LABELS } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { RetryRow } from '../common/RetryRow';
import { TitleRow } from '../title/TitleRow';
import { TitleRowsSkeleton } from '../title/TitleRowsSkeleton';

const CREDIT_COUNT = 2;
const SKELETON_ROW_COUNT = 3;

interface TitleSearchProps {
  /** Searched for until the viewer types. It may be empty. */
  name: string;
  /** Shown in place of the results for `name`. */
  candidates?: readonly Title[];
  onChoose: (title: Title) => void;
}

function ResultRow({ title, onPress }: { title: Title; onPress: () => void }) {
  const details = joinMeta([title.year, KIND_LABELS[title.kind]]);
  const credits = [...title.directors.slice(0, 1), ...title.cast]
    .slice(0, CREDIT_COUNT)
    .join(', ');

  return (
    <TitleRow
      title={title}
      accessibilityLabel={joinMeta([title.name, details, credits])}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="caption" color="textBody">
        {details}
      </AppText>
      {credits !== '' && (
        <AppText variant="caption" color="textSecondary">
          {credits}
        </AppText>
      )}
    </TitleRow>
  );
}

/** The content of a sheet in which the viewer picks a title from the catalogue. */
export function TitleSearch({
  name,
  candidates = [],
  onChoose,
}: TitleSearchProps) {
  const [text, setText] = useState('');
  const showsCandidates = text === '' && candidates.length > 0;
  const searchText = showsCandidates
    ? ''
    : text || name.slice(0, MAX_SEARCH_TEXT_LENGTH);
  const search = useSearchTitles(searchText, useViewerAccess().region);
  const titles = showsCandidates ? candidates : getPagedTitles(search.data);

  function renderResults() {
    if (!showsCandidates && search.isError) {
      return (
        <RetryRow
          title="We couldn’t search"
          isRetrying={search.isFetching}
          onRetry={search.refetch}
        />
      );
    }
    if (titles.length > 0) {
      return titles.map(title => (
        <ResultRow
          key={title.id}
          title={title}
          onPress={() => onChoose(title)}
        />
      ));
    }
    if (searchText.trim() === '') {
      return (
        <AppText color="textSecondary" align="center" style={styles.message}>
          Type the name of a film or series.
        </AppText>
      );
    }
    return search.isFetching ? (
      <View style={styles.skeleton}>
        <TitleRowsSkeleton rowCount={SKELETON_ROW_COUNT} />
      </View>
    ) : (
      <AppText color="textSecondary" align="center" style={styles.message}>
        Nothing in the catalogue by that name. Try another spelling, or its
        original title.
      </AppText>
    );
  }

  return (
    <>
      <DebouncedSearchField
        isOnSheet
        autoFocus={name === ''}
        placeholder="Search for the title"
        onSearch={setText}
      />
      <View>{renderResults()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
  skeleton: { marginHorizontal: -spacing.gutter },
  message: { paddingVertical: spacing.xxl },
});

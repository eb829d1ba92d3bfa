import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFilterOptions } from '../../api/browse';
import { spacing } from '../../constants/theme';
import { useIsInProgress } from '../../hooks/useIsInProgress';
import type { Title } from '../../types/catalogue';
import { formatGenre, joinMeta, KIND_LABELS } from '../../utils/formatTitle';
import { getNameVariant } from '../../utils/getNameVariant';
import { AppText } from '../common/AppText';
import { Poster } from '../title/Poster';
import { SummaryMeta } from './SummaryMeta';

const MAX_GENRE_COUNT = 3;
/** Below this window width, at normal text size, the details go under the poster. */
const MIN_WINDOW_WIDTH_FOR_COLUMN = 360;

export function TitleSummary({ title }: { title: Title }) {
  const isStarted = useIsInProgress(title);
  const languages = useFilterOptions().data?.languages;
  const genresAndLanguage = joinMeta([
    ...title.genres.slice(0, MAX_GENRE_COUNT).map(formatGenre),
    languages?.find(({ code }) => code === title.language)?.name,
  ]);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WINDOW_WIDTH_FOR_COLUMN;
  const details = (
    <View style={styles.details}>
      <SummaryMeta title={title} />
      {genresAndLanguage !== '' && (
        <AppText variant="caption" color="textSecondary">
          {genresAndLanguage}
        </AppText>
      )}
    </View>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Poster title={title} width={92} />
        <View style={styles.text}>
          <AppText variant="overline" color="accentText">
            {joinMeta([KIND_LABELS[title.kind], isStarted ? 'Watching' : null])}
          </AppText>
          <AppText variant={getNameVariant(title.name)} role="heading">
            {title.name}
          </AppText>
          {!isNarrow && details}
        </View>
      </View>
      {isNarrow && details}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  text: { flex: 1, gap: 5 },
  details: { gap: 5 },
});

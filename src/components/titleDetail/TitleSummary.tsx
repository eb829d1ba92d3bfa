import { StyleSheet, View } from 'react-native';

import { useFilterOptions } from '../../api/browse';
import { spacing } from '../../constants/theme';
import { useIsInProgress } from '../../hooks/useIsInProgress';
import type { Title } from '../../types/catalogue';
import { formatGenre, joinMeta, KIND_LABELS } from '../../utils/formatTitle';
import { getNameVariant } from '../../utils/getNameVariant';
import { AppText } from '../common/AppText';
import { Poster } from '../title/Poster';
import { TitleMeta } from '../title/TitleMeta';

const MAX_GENRE_COUNT = 3;

export function TitleSummary({ title }: { title: Title }) {
  const isStarted = useIsInProgress(title);
  const languages = useFilterOptions().data?.languages;
  const genresAndLanguage = joinMeta([
    ...title.genres.slice(0, MAX_GENRE_COUNT).map(formatGenre),
    languages?.find(({ code }) => code === title.language)?.name,
  ]);

  return (
    <View style={styles.summary}>
      <Poster title={title} width={92} />
      <View style={styles.text}>
        <AppText variant="overline" color="accentText">
          {joinMeta([KIND_LABELS[title.kind], isStarted ? 'Watching' : null])}
        </AppText>
        <AppText variant={getNameVariant(title.name)} role="heading">
          {title.name}
        </AppText>
        <TitleMeta title={title} fields={['year', 'length', 'ageRating']} />
        {genresAndLanguage !== '' && (
          <AppText variant="caption" color="textSecondary">
            {genresAndLanguage}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  text: { flex: 1, gap: 5 },
});

import { StyleSheet, View } from 'react-native';

import { useFilterOptions } from '../../api/browse';
import { spacing, type TextVariant } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { formatGenre, joinMeta, KIND_LABELS } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Poster } from '../title/Poster';
import { TitleMeta } from '../title/TitleMeta';

const MAX_GENRE_COUNT = 3;

/** Steps down for a long name, or a long word, which the narrow column would break. */
function getNameVariant(name: string): TextVariant {
  const longestWordLength = Math.max(
    ...name.split(' ').map(word => word.length),
  );
  if (name.length > 44 || longestWordLength > 13) {
    return 'heading';
  }
  return name.length > 24 || longestWordLength > 10 ? 'titleSmall' : 'title';
}

export function TitleSummary({ title }: { title: Title }) {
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
          {KIND_LABELS[title.kind]}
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

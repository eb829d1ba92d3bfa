import { StyleSheet, View } from 'react-native';

import type { Title } from '../../types/catalogue';
import {
  formatAgeRating,
  formatLength,
  META_SEPARATOR,
} from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { TitleMeta } from '../title/TitleMeta';

/** The age rating is its own flex item, because a text line can break at the hyphen of "TV-MA". */
export function SummaryMeta({ title }: { title: Title }) {
  const ageRating = formatAgeRating(title);
  const hasLeadingFields =
    title.rating !== null || Boolean(title.year ?? formatLength(title));

  return (
    <View accessible style={styles.line}>
      <TitleMeta title={title} fields={['year', 'length']} />
      {ageRating && hasLeadingFields && (
        <AppText variant="caption" color="textSecondary">
          {META_SEPARATOR}
        </AppText>
      )}
      {ageRating && (
        <AppText variant="caption" color="textSecondary">
          {ageRating}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
});

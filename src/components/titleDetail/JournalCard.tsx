import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import { useToday } from '../../store/session/useToday';
import type { Title } from '../../types/catalogue';
import { formatShortDate } from '../../utils/calendarDate';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Stars } from '../common/Stars';

/** The viewer's own rating, date and note. Renders nothing for an unwatched title. */
export function JournalCard({ title }: { title: Title }) {
  const entry = useLibrary(library => library.watched.get(title.id));
  const openRatingSheet = useRatingSheet();
  const today = useToday();

  if (!entry) {
    return null;
  }
  return (
    <Card
      tone="accent"
      onPress={() => openRatingSheet(title)}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="overline" color="accentText">
          Your rating
        </AppText>
        <View style={styles.ratingLine}>
          {entry.stars === null ? (
            <AppText variant="label">Not rated yet</AppText>
          ) : (
            <Stars count={entry.stars} size={18} />
          )}
          {entry.watchedOn !== null && (
            <AppText variant="caption" color="textSecondary">
              Watched {formatShortDate(entry.watchedOn, today)}
            </AppText>
          )}
        </View>
        {entry.note !== null && (
          <AppText variant="caption" color="textBody" numberOfLines={4}>
            {entry.note}
          </AppText>
        )}
      </View>
      <Icon icon={Pencil} size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  text: { flex: 1, gap: 6 },
  ratingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gridGap,
  },
});

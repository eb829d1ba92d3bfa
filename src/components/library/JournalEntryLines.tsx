import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useToday } from '../../store/session/useToday';
import type { WatchedEntry } from '../../types/records';
import { formatShortDate } from '../../utils/calendarDate';
import { joinMeta } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Stars } from '../common/Stars';

export function JournalEntryLines({ entry }: { entry: WatchedEntry }) {
  const today = useToday();
  const { stars, watchedOn, note } = entry;

  return (
    <>
      <View style={styles.ratingLine}>
        {stars !== null && <Stars count={stars} />}
        <AppText variant="caption" color="textSecondary">
          {joinMeta([
            stars === null ? 'Not rated' : null,
            watchedOn && formatShortDate(watchedOn, today),
          ])}
        </AppText>
      </View>
      {note !== null && (
        <AppText variant="caption" color="textTertiary" numberOfLines={1}>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ratingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 18,
  },
});

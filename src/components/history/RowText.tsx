import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlannedGroup } from '../../domain/history/groupPlan';
import { useToday } from '../../store/session/useToday';
import { formatShortDate } from '../../utils/calendarDate';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Stars } from '../common/Stars';
import { describeEffect, formatGroupName } from './importText';

/** The file's own name, stars and date for a group of rows, and what importing them changes. */
export function RowText({ planned }: { planned: PlannedGroup }) {
  const today = useToday();
  const { rows } = planned.group;
  const stars = rows.find(row => row.stars !== null)?.stars;
  const watchedOn = rows.find(row => row.watchedOn !== null)?.watchedOn;
  const details = joinMeta([
    watchedOn && formatShortDate(watchedOn, today),
    rows.length > 1 ? formatCount(rows.length, 'row') : null,
  ]);
  const unreadValue = rows.flatMap(row => row.unreadValues)[0];
  const effect = describeEffect(planned);

  return (
    <View style={styles.text}>
      <AppText variant="label">{formatGroupName(planned.group)}</AppText>
      {(stars || details !== '') && (
        <View style={styles.details}>
          {stars && <Stars count={stars} size={12} />}
          <AppText variant="captionSmall" color="textSecondary">
            {details}
          </AppText>
        </View>
      )}
      <AppText variant="captionSmall" color="textTertiary">
        {effect}
      </AppText>
      {unreadValue !== undefined && (
        <AppText variant="captionSmall" color="rating">
          We couldn’t read “{unreadValue}”, so it’s left blank
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { PlannedEntry } from '../../domain/history/importPlan';
import type { RowGroup } from '../../domain/history/rowGroups';
import { useToday } from '../../store/session/useToday';
import { formatShortDate } from '../../utils/calendarDate';
import { joinMeta, KIND_LABELS } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { SettingsRow } from '../common/SettingsRow';
import { Stars } from '../common/Stars';
import { RowDivider } from '../library/RowDivider';
import { TitleRow } from '../title/TitleRow';
import { formatQuery, SKIP_REASON_LABELS } from './importText';
import type { PreviewItem } from './previewSections';

const POSTER_WIDTH = 44;
/** Aligns the text of a `SettingsRow`, which has its own padding, with the gutter. */
const TEXT_ROW_MARGIN = 6;

function describeOutcome(
  { outcome, list, fields }: PlannedEntry,
  today: string,
): string {
  const isWatched = list === 'watched';
  switch (outcome) {
    case 'present':
      return isWatched
        ? 'Already in your journal'
        : 'Already on your watchlist';
    case 'removed':
      return 'You removed it. Tap to bring it back';
    case 'updated':
      return 'Updates your entry';
    case 'added':
      if (fields.watchedOn) {
        return `Watched ${formatShortDate(fields.watchedOn, today)}`;
      }
      return isWatched ? 'Watched' : 'For your watchlist';
  }
}

function EntryRow({
  entry,
  onPress,
}: {
  entry: PlannedEntry;
  onPress: () => void;
}) {
  const { title, fields, changes } = entry;
  const outcome = describeOutcome(entry, useToday());
  const stars = changes.length > 0 ? fields.stars : null;
  const details = joinMeta([title.year, KIND_LABELS[title.kind]]);

  return (
    <>
      <TitleRow
        title={title}
        posterWidth={POSTER_WIDTH}
        accessibilityLabel={joinMeta([
          title.name,
          details,
          stars && formatCount(stars, 'star'),
          outcome,
        ])}
        onPress={onPress}
      >
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
        <View style={styles.outcome}>
          {stars !== null && <Stars count={stars} size={13} />}
          <AppText variant="caption" color="textBody" style={styles.shrinking}>
            {outcome}
          </AppText>
        </View>
      </TitleRow>
      <RowDivider posterWidth={POSTER_WIDTH} />
    </>
  );
}

interface PreviewRowProps {
  item: PreviewItem;
  /** Opens the choice of a title for the groups behind the row. */
  onOpen: (groups: RowGroup[]) => void;
}

export function PreviewRow({ item, onOpen }: PreviewRowProps) {
  if (item.type === 'entry') {
    return (
      <EntryRow entry={item.entry} onPress={() => onOpen(item.entry.groups)} />
    );
  }
  if (item.type === 'skipped') {
    return (
      <View style={styles.textRow}>
        <SettingsRow
          label={item.row.name}
          description={SKIP_REASON_LABELS[item.row.reason]}
        />
      </View>
    );
  }
  const { group } = item;
  const candidateCount = group.candidates.length;
  return (
    <View style={styles.textRow}>
      <SettingsRow
        label={formatQuery(group.query)}
        description={
          candidateCount > 0
            ? formatCount(candidateCount, 'possible match', 'possible matches')
            : 'Not in our catalogue'
        }
        onPress={candidateCount > 0 ? () => onOpen([group]) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  shrinking: { flexShrink: 1 },
  textRow: {
    paddingHorizontal: TEXT_ROW_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});

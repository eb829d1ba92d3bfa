import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getTitleKey } from '../../domain/library/titleReference';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import { useToday } from '../../store/session/useToday';
import type { WatchedEntry } from '../../types/library';
import { formatShortDate } from '../../utils/calendarDate';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScalePressable } from '../common/ScalePressable';
import { Stars } from '../common/Stars';
import { ReferencePoster } from './ReferencePoster';
import { RowDivider } from './RowDivider';
import { SwipeableRow } from './SwipeableRow';
import { useOpenWatchedEntry } from './useOpenWatchedEntry';
import { describeWatchedEntry, formatReferenceName } from './viewingText';

const POSTER_WIDTH = 54;

/** Shows the entry's own title reference, so it waits for no title to load. */
export const JournalRow = memo(function MemoizedJournalRow({
  entry,
}: {
  entry: WatchedEntry;
}) {
  const { removeWatchedEntry } = useLibraryActions();
  const { openViewing } = useRatingSheet();
  const openEntry = useOpenWatchedEntry();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { title, viewings, viewingCount, stars, watchedOn, note } = entry;
  const titleKey = getTitleKey(title);
  const name = formatReferenceName(title);

  return (
    <SwipeableRow
      titleId={titleKey}
      onRemove={() => removeWatchedEntry(titleKey)}
    >
      {({ onPress, ...accessibilityProps }) => (
        <View testID="title-row" style={styles.row}>
          <ScalePressable
            {...accessibilityProps}
            accessibilityLabel={describeWatchedEntry(entry, today)}
            onPress={onPress ?? (() => openEntry(entry))}
            style={styles.target}
          >
            <ReferencePoster title={title} width={POSTER_WIDTH} />
            <View style={styles.text}>
              <AppText
                variant="subheading"
                numberOfLines={Math.max(2, Math.round(2 * fontScale))}
              >
                {name}
              </AppText>
              <View style={styles.ratingLine}>
                {stars !== null && <Stars count={stars} />}
                <AppText
                  variant="caption"
                  color="textSecondary"
                  style={styles.details}
                >
                  {joinMeta([
                    stars === null ? 'Not rated' : null,
                    watchedOn && formatShortDate(watchedOn, today),
                    viewingCount > 1
                      ? formatCount(viewingCount, 'viewing')
                      : null,
                    title.id === null ? 'Imported' : null,
                  ])}
                </AppText>
              </View>
              {note !== null && (
                <AppText
                  variant="caption"
                  color="textTertiary"
                  numberOfLines={1}
                >
                  {note}
                </AppText>
              )}
            </View>
          </ScalePressable>
          <IconButton
            icon={Pencil}
            variant="plain"
            iconColor="textTertiary"
            accessibilityLabel={`Edit ${name}`}
            onPress={() => openViewing(viewings[0]!)}
          />
          <RowDivider posterWidth={POSTER_WIDTH} />
        </View>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 9.5,
  },
  text: { flex: 1, gap: spacing.xs },
  ratingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 18,
  },
  details: { flexShrink: 1 },
});

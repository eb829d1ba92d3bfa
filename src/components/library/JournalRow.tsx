import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { Stars } from '../common/Stars';
import { PosterRow } from '../title/PosterRow';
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
  const { title, viewings, viewingCount, stars, watchedOn, note } = entry;
  const titleKey = getTitleKey(title);
  const name = formatReferenceName(title);

  return (
    <SwipeableRow
      titleId={titleKey}
      onRemove={() => removeWatchedEntry(titleKey)}
    >
      {({ onPress, ...accessibilityProps }) => (
        <>
          <PosterRow
            {...accessibilityProps}
            accessibilityLabel={describeWatchedEntry(entry, today)}
            poster={<ReferencePoster title={title} width={POSTER_WIDTH} />}
            name={name}
            onPress={onPress ?? (() => openEntry(entry))}
            trailing={
              <IconButton
                icon={Pencil}
                variant="plain"
                iconColor="textTertiary"
                accessibilityLabel={`Edit ${name}`}
                onPress={() => openViewing(viewings[0]!)}
              />
            }
          >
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
              <AppText variant="caption" color="textTertiary" numberOfLines={1}>
                {note}
              </AppText>
            )}
          </PosterRow>
          <RowDivider posterWidth={POSTER_WIDTH} />
        </>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  ratingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 18,
  },
  details: { flexShrink: 1 },
});

import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';

import { useLibraryActions } from '../../hooks/useLibraryActions';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import { useToday } from '../../store/session/useToday';
import type { Title } from '../../types/catalogue';
import type { WatchedEntry } from '../../types/records';
import { formatShortDate } from '../../utils/calendarDate';
import { formatCount } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { TitleRow } from '../title/TitleRow';
import { JournalEntryLines } from './JournalEntryLines';
import { RowDivider } from './RowDivider';
import { SwipeableRow } from './SwipeableRow';

export const JOURNAL_POSTER_WIDTH = 54;

interface JournalRowProps {
  title: Title;
  entry: WatchedEntry;
}

function describeEntry({ title, entry }: JournalRowProps, today: string) {
  return [
    title.name,
    title.year,
    entry.stars === null ? 'not rated' : formatCount(entry.stars, 'star'),
    entry.watchedOn && `watched ${formatShortDate(entry.watchedOn, today)}`,
    entry.note,
  ]
    .filter(Boolean)
    .join(', ');
}

export const JournalRow = memo(function MemoizedJournalRow({
  title,
  entry,
}: JournalRowProps) {
  const { removeWatchedEntry } = useLibraryActions();
  const openRatingSheet = useRatingSheet();
  const today = useToday();

  return (
    <SwipeableRow
      titleId={title.id}
      onRemove={() => removeWatchedEntry(title.id)}
    >
      {actionProps => (
        <>
          <TitleRow
            {...actionProps}
            title={title}
            posterWidth={JOURNAL_POSTER_WIDTH}
            accessibilityLabel={describeEntry({ title, entry }, today)}
            trailing={
              <IconButton
                icon={Pencil}
                variant="plain"
                iconColor="textTertiary"
                accessibilityLabel={`Edit ${title.name}`}
                onPress={() => openRatingSheet(title)}
              />
            }
          >
            <JournalEntryLines entry={entry} />
          </TitleRow>
          <RowDivider posterWidth={JOURNAL_POSTER_WIDTH} />
        </>
      )}
    </SwipeableRow>
  );
});

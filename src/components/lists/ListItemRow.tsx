import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';

import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { RowDivider } from '../library/RowDivider';
import { SwipeableRow } from '../library/SwipeableRow';
import { PlatformLine } from '../title/PlatformLine';
import { TitleMeta } from '../title/TitleMeta';
import { TitleRow } from '../title/TitleRow';

interface ListItemRowProps {
  listId: string;
  title: Title;
  note: string | null;
  onOpenOptions: (title: Title) => void;
}

export const LIST_POSTER_WIDTH = 54;

export const ListItemRow = memo(function MemoizedListItemRow({
  listId,
  title,
  note,
  onOpenOptions,
}: ListItemRowProps) {
  const { removeFromList } = useLibraryActions();
  const isWatched = useLibrary(({ watched }) => watched.has(title.id));
  const { platform } = usePlayableOffer(title);

  return (
    <SwipeableRow
      titleId={title.id}
      onRemove={() => removeFromList(listId, title.id)}
    >
      {actionProps => (
        <>
          <TitleRow
            {...actionProps}
            title={title}
            posterWidth={LIST_POSTER_WIDTH}
            accessibilityLabel={[
              describeTitle(title, platform?.name),
              isWatched && 'watched',
              note,
            ]
              .filter(Boolean)
              .join(', ')}
            trailing={
              <IconButton
                icon={Ellipsis}
                variant="plain"
                iconColor="textSecondary"
                accessibilityLabel={`Options for ${title.name}`}
                onPress={() => onOpenOptions(title)}
              />
            }
          >
            <TitleMeta title={title} fields={['year', 'length']} />
            <PlatformLine title={title}>
              {isWatched && <Badge label="Watched" />}
            </PlatformLine>
            {note !== null && (
              <AppText variant="caption" color="textBody" numberOfLines={3}>
                {note}
              </AppText>
            )}
          </TitleRow>
          <RowDivider posterWidth={LIST_POSTER_WIDTH} />
        </>
      )}
    </SwipeableRow>
  );
});

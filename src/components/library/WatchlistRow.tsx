import { memo } from 'react';

import { getAvailabilityBadge } from '../../domain/catalogue/availabilityWindow';
import { useNoOfferLabel } from '../../hooks/useIsAvailabilityKnown';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { AlertBell } from '../alerts/AlertBell';
import { Badge } from '../common/Badge';
import { PlatformLine } from '../title/PlatformLine';
import { TitleMeta } from '../title/TitleMeta';
import { TitleRow } from '../title/TitleRow';
import { RowDivider } from './RowDivider';
import { SwipeableRow } from './SwipeableRow';

export const WATCHLIST_POSTER_WIDTH = 62;

export const WatchlistRow = memo(function MemoizedWatchlistRow({
  title,
}: {
  title: Title;
}) {
  const { removeFromWatchlist } = useLibraryActions();
  const { logViewing } = useRatingSheet();
  const { offer, platform } = usePlayableOffer(title);
  const badge = getAvailabilityBadge(title, useViewerAccess());
  const noOfferLabel = useNoOfferLabel(title);
  const status = offer ? badge?.label : noOfferLabel;
  const description = describeTitle(title, platform?.name);

  return (
    <SwipeableRow
      titleId={title.id}
      onRemove={() => removeFromWatchlist(title.id)}
      onMarkWatched={() => logViewing(title)}
    >
      {actionProps => (
        <>
          <TitleRow
            {...actionProps}
            title={title}
            posterWidth={WATCHLIST_POSTER_WIDTH}
            accessibilityLabel={
              status ? `${description}. ${status}` : description
            }
            trailing={<AlertBell title={title} />}
          >
            <TitleMeta title={title} fields={['year', 'length']} />
            <PlatformLine title={title}>
              {badge && <Badge {...badge} />}
            </PlatformLine>
          </TitleRow>
          <RowDivider posterWidth={WATCHLIST_POSTER_WIDTH} />
        </>
      )}
    </SwipeableRow>
  );
});

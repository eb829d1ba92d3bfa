import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';

import {
  getBrowseAccess,
  WHOLE_CATALOGUE,
} from '../../domain/browse/browseAccess';
import { hasAnyPlatform } from '../../domain/catalogue/offers';
import { hideSeenSetting } from '../../store/browse/browseSettings';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { useSession } from '../../store/session/useSession';
import { reportSaveFailure } from '../../store/toast';
import type { BrowseSelection } from '../../types/browse';
import { hasActiveFilter } from '../../utils/hasActiveFilter';
import { StateView } from '../common/StateView';
import { ChoosePlatformsView } from '../title/ChoosePlatformsView';

interface BrowseEmptyViewProps {
  filters: BrowseSelection;
  hasHiddenTitles: boolean;
  onChangeFilters: (filters: BrowseSelection) => void;
}

export function BrowseEmptyView({
  filters,
  hasHiddenTitles,
  onChangeFilters,
}: BrowseEmptyViewProps) {
  const session = useSession();
  const access = getBrowseAccess(useViewerAccess(), filters.platformId);

  if (hasHiddenTitles) {
    return (
      <StateView
        illustration={CircleCheck}
        title="You’ve seen them all"
        message="Everything here is already in your journal."
        action={{
          label: 'Show seen titles',
          onPress: () =>
            reportSaveFailure(
              session,
              session.settings.setValue(hideSeenSetting, false),
            ),
        }}
      />
    );
  }
  if (!hasActiveFilter(filters)) {
    return <ChoosePlatformsView />;
  }
  return (
    <StateView
      illustration={SearchX}
      title="Nothing fits all of that"
      message="Try dropping a filter or two."
      action={{ label: 'Clear filters', onPress: () => onChangeFilters({}) }}
      secondaryAction={
        hasAnyPlatform(access)
          ? {
              label: 'Look in the whole catalogue',
              onPress: () =>
                onChangeFilters({ ...filters, platformId: WHOLE_CATALOGUE }),
            }
          : undefined
      }
    />
  );
}

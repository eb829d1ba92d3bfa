import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { hasAnyPlatform } from '../../domain/catalogue/offers';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { SessionFilters } from '../../types/sessionFilters';
import { hasActiveFilter } from '../../utils/hasActiveFilter';
import { formatCount } from '../../utils/text';
import { ErrorView } from '../common/ErrorView';
import { StateView } from '../common/StateView';
import { NothingFitsView } from '../sessionFilters/NothingFitsView';
import { ChoosePlatformsView } from '../title/ChoosePlatformsView';
import { TonightSkeleton } from './TonightSkeleton';
import type { Tonight } from './useTonight';

interface TonightStatusProps {
  tonight: Tonight;
  filters: SessionFilters;
  onOpenFilters: () => void;
}

/** What Tonight shows while it has no pick. */
export function TonightStatus({
  tonight,
  filters,
  onOpenFilters,
}: TonightStatusProps) {
  const { candidateCount, isLoading, isError, isFetching } = tonight;

  if (!hasAnyPlatform(useViewerAccess())) {
    return <ChoosePlatformsView />;
  }
  if (isLoading) {
    return <TonightSkeleton />;
  }
  if (candidateCount > 0) {
    return (
      <StateView
        illustration={['bladeRunner', 'princessMononoke', 'casablanca']}
        title="That’s all for tonight"
        message={`We had ${formatCount(candidateCount, 'pick')} for you, and that was the last. Fancy a second look?`}
        action={{
          label: 'Start over',
          icon: RotateCcw,
          onPress: () => tonight.startOver(),
        }}
      />
    );
  }
  if (isError) {
    return <ErrorView isRetrying={isFetching} onRetry={tonight.refetch} />;
  }
  return hasActiveFilter(filters) ? (
    <NothingFitsView filters={filters} onChangeFilters={onOpenFilters} />
  ) : (
    <ChoosePlatformsView />
  );
}

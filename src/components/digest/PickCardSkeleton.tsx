import { radii } from '../../constants/theme';
import { Skeleton } from '../common/Skeleton';
import { usePickArtworkHeight } from './usePickArtworkHeight';

const TEXT_AND_BUTTONS_HEIGHT = 140;

export function PickCardSkeleton() {
  const height = usePickArtworkHeight() + TEXT_AND_BUTTONS_HEIGHT;
  return <Skeleton height={height} radius={radii.card} />;
}

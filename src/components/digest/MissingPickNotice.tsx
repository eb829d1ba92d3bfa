import { hasAnyPlatform } from '../../domain/catalogue/offers';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { ChoosePlatformsNotice } from '../title/ChoosePlatformsNotice';

export function MissingPickNotice() {
  const hasPlatform = hasAnyPlatform(useViewerAccess());

  return (
    <ChoosePlatformsNotice
      title={hasPlatform ? 'No pick this time' : 'Where do you watch?'}
      message={
        hasPlatform
          ? 'You’ve seen our picks, or they’re not on your platforms.'
          : 'Choose your platforms and each digest brings a pick you can play.'
      }
    />
  );
}

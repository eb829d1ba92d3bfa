import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Globe from 'lucide-react-native/icons/globe';

import type { PlatformOffer } from '../../domain/catalogue/titleOffers';
import { useIsAvailabilityKnown } from '../../hooks/useIsAvailabilityKnown';
import type { Title } from '../../types/catalogue';
import { ArrivalAlertButton } from '../alerts/ArrivalAlertButton';
import { Notice } from '../common/Notice';
import { OfferChips } from './OfferChips';

interface UnavailableNoticeProps {
  title: Title;
  offers: PlatformOffer[];
}

export function UnavailableNotice({ title, offers }: UnavailableNoticeProps) {
  const hasOffers = offers.length > 0;
  if (!useIsAvailabilityKnown(title)) {
    return (
      <Notice
        icon={Globe}
        tone="info"
        title="Not checked for your region yet"
        message="We’ll show where it streams as soon as we reach the catalogue."
      />
    );
  }
  return (
    <>
      <Notice
        icon={CircleSlash}
        title="Not on your platforms"
        message={
          hasOffers
            ? 'In your region it’s on:'
            : 'It isn’t streaming in your region right now.'
        }
      >
        {hasOffers && <OfferChips offers={offers} />}
      </Notice>
      <ArrivalAlertButton title={title} />
    </>
  );
}

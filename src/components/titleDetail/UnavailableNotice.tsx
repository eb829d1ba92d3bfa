import CircleSlash from 'lucide-react-native/icons/circle-slash';

import type { PlatformOffer } from '../../domain/catalogue/titleOffers';
import { Notice } from '../common/Notice';
import { OfferChips } from './OfferChips';

export function UnavailableNotice({ offers }: { offers: PlatformOffer[] }) {
  const hasOffers = offers.length > 0;

  return (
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
  );
}

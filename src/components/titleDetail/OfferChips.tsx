import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlatformOffer } from '../../domain/catalogue/titleOffers';
import { OfferChip } from './OfferChip';

export function OfferChips({ offers }: { offers: PlatformOffer[] }) {
  return (
    <View style={styles.chips}>
      {offers.map(platformOffer => (
        <OfferChip
          key={platformOffer.offer.platformId}
          platformOffer={platformOffer}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../api/platforms';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatLeavingDate } from '../../domain/catalogue/availabilityWindow';
import type { PlatformOffer } from '../../domain/catalogue/titleOffers';
import { useBundleName } from '../../hooks/useBundleName';
import { useOpenOffer } from '../../hooks/useOpenOffer';
import { useToday } from '../../store/session/useToday';
import { joinMeta } from '../../utils/formatTitle';
import { capitalizeText } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { PlatformBadge } from '../title/PlatformBadge';

function getPaymentLabel({ offer, offerTypes }: PlatformOffer): string | null {
  if (offer.offerType === 'subscription') {
    return null;
  }
  if (offer.offerType === 'free') {
    return 'Free';
  }
  return offerTypes.includes('rent') && offerTypes.includes('buy')
    ? 'Rent or buy'
    : capitalizeText(offer.offerType);
}

export function OfferChip({ platformOffer }: { platformOffer: PlatformOffer }) {
  const { offer, isPlayable } = platformOffer;
  const platform = usePlatform(offer.platformId);
  const bundleName = useBundleName(isPlayable ? offer : undefined);
  const openOffer = useOpenOffer();
  const today = useToday();

  const name =
    platform?.name ?? offer.platformId.split('-').map(capitalizeText).join(' ');
  const terms = joinMeta([
    getPaymentLabel(platformOffer),
    bundleName && `via ${bundleName}`,
    offer.leavingOn && `Leaves ${formatLeavingDate(offer.leavingOn, today)}`,
  ]);

  return (
    <ScalePressable
      role="link"
      aria-label={[name, terms, isPlayable && 'included for you']
        .filter(Boolean)
        .join(', ')}
      onPress={() => openOffer(offer)}
      style={[styles.chip, isPlayable && styles.playableChip]}
    >
      {platform && <PlatformBadge platform={platform} size={28} />}
      <View style={styles.text}>
        <AppText variant="label">{name}</AppText>
        {terms !== '' && (
          <AppText
            variant="captionSmall"
            color={offer.leavingOn ? 'rating' : 'textSecondary'}
          >
            {terms}
          </AppText>
        )}
      </View>
      {isPlayable && (
        <Icon icon={Check} size={sizes.iconSmall} color="accentText" />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  playableChip: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
});

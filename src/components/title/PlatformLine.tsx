import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { useBundleName } from '../../hooks/useBundleName';
import { useNoOfferLabel } from '../../hooks/useIsAvailabilityKnown';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { PlatformBadge } from './PlatformBadge';

interface PlatformLineProps {
  title: Title;
  style?: StyleProp<ViewStyle>;
  /** Follows the platform's name, for example a `Badge`. */
  children?: ReactNode;
}

/** The platform on which the viewer can play `title`, or why there is none. */
export function PlatformLine({ title, style, children }: PlatformLineProps) {
  const { offer, platform } = usePlayableOffer(title);
  const bundleName = useBundleName(offer);
  const noOfferLabel = useNoOfferLabel(title);

  return (
    <View style={[styles.line, style]}>
      {!offer && (
        <AppText variant="caption" color="textTertiary" style={styles.text}>
          {noOfferLabel}
        </AppText>
      )}
      {platform && (
        <View style={styles.platform}>
          <PlatformBadge platform={platform} />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {bundleName ? `${platform.name} via ${bundleName}` : platform.name}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  platform: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});

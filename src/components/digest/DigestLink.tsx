import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useCachedTitle } from '../../api/titles';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatHeadline } from '../../domain/digest/digestContent';
import type { DigestSection } from '../../types/digest';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Poster } from '../title/Poster';

const POSTER_WIDTH = 44;

interface DigestLinkProps {
  label: string;
  /** Gives the poster and the headline. */
  anniversary: DigestSection | null | undefined;
  description?: string;
  tone?: 'plain' | 'accent';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A card that leads to a digest, on Home and in the history. */
export function DigestLink({
  label,
  anniversary,
  description,
  style,
  ...cardProps
}: DigestLinkProps) {
  const title = useCachedTitle(anniversary?.titleId);
  const headline = anniversary?.headline ?? 'A pick, an anniversary, a story';

  return (
    <Card
      {...cardProps}
      accessibilityLabel={`${label}: ${headline}`}
      style={[styles.card, style]}
    >
      {title ? (
        <Poster title={title} width={POSTER_WIDTH} radius={radii.badge} />
      ) : (
        <View style={styles.iconTile}>
          <Icon icon={Newspaper} color="accentText" />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="overline" color="accentText">
          {label}
        </AppText>
        <AppText variant="subheading" numberOfLines={3}>
          {formatHeadline(headline)}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
      <View>
        <Icon icon={ChevronRight} size={sizes.iconSmall} color="textTertiary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: POSTER_WIDTH,
    aspectRatio: sizes.posterAspectRatio,
    borderRadius: radii.badge,
    backgroundColor: colors.accentSelected,
  },
  text: { flex: 1, gap: spacing.xs },
});

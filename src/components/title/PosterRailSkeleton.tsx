import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { Skeleton } from '../common/Skeleton';

const CARD_KEYS = [0, 1, 2, 3];

export function PosterRailSkeleton() {
  return (
    <View style={styles.rail}>
      <Skeleton width={210} height={20} style={styles.heading} />
      <View style={styles.cards}>
        {CARD_KEYS.map(key => (
          <View key={key} style={styles.card}>
            <Skeleton
              width={sizes.railPosterWidth}
              height={sizes.railPosterWidth / sizes.posterAspectRatio}
              radius={radii.poster}
            />
            <Skeleton width={90} height={12} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    overflow: 'hidden',
    paddingLeft: spacing.gutter,
    paddingBottom: spacing.xl,
  },
  heading: { marginVertical: spacing.md },
  cards: { flexDirection: 'row', gap: spacing.md },
  card: { gap: spacing.md },
});

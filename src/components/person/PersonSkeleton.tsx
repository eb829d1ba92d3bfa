import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { LoadingView } from '../common/LoadingView';
import { Skeleton } from '../common/Skeleton';
import { PosterRailSkeleton } from '../title/PosterRailSkeleton';
import {
  PERSON_AVATAR_SIZE,
  PERSON_BACKDROP_HEIGHT,
  PERSON_NAME_OVERLAP,
} from './PersonSummary';

/** Sits under a `ScreenHeader`. */
export function PersonSkeleton() {
  const headerHeight = useSafeAreaInsets().top + sizes.headerHeight;
  const paddingTop =
    PERSON_BACKDROP_HEIGHT - PERSON_NAME_OVERLAP - headerHeight;

  return (
    <LoadingView
      label="Loading their titles"
      style={[styles.body, { paddingTop }]}
    >
      <View style={styles.summary}>
        <View style={styles.nameLine}>
          <Skeleton
            width={PERSON_AVATAR_SIZE}
            height={PERSON_AVATAR_SIZE}
            radius={radii.full}
          />
          <Skeleton width="60%" height={28} />
        </View>
        <Skeleton width="35%" height={16} />
        <Skeleton height={6} />
      </View>
      <PosterRailSkeleton />
      <PosterRailSkeleton />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  summary: {
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { LoadingView } from '../common/LoadingView';
import { Skeleton } from '../common/Skeleton';
import { useCardWidth } from './usePosterWidth';

export function CardSkeleton({ label }: { label: string }) {
  const width = useCardWidth();

  return (
    <LoadingView label={label} style={styles.skeleton}>
      <Skeleton
        width={width}
        height={width / sizes.posterAspectRatio}
        radius={radii.dialog}
      />
      <AppText variant="subheading" color="textSecondary" align="center">
        {label}
      </AppText>
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
});

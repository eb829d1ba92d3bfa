import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useToday } from '../../store/session/useToday';
import type { StoredDigest } from '../../types/digest';
import { formatWeekdayDate } from '../../utils/calendarDate';
import { AppText } from '../common/AppText';
import { LoadingView } from '../common/LoadingView';
import { OfflineBanner } from '../common/OfflineBanner';
import { DeliveryOffer } from './DeliveryOffer';
import { MissingPickNotice } from './MissingPickNotice';
import { PickCard } from './PickCard';
import { PickCardSkeleton } from './PickCardSkeleton';
import { SectionCard } from './SectionCard';
import { useDigestPick } from './useDigestPick';

export function DigestContent({ digest }: { digest: StoredDigest }) {
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  const { pick, isLoading, isOffline, retryLoading } = useDigestPick(digest);

  function renderPick() {
    if (pick) {
      return <PickCard {...pick} />;
    }
    if (isOffline) {
      return null;
    }
    return isLoading ? (
      <LoadingView label="Finding your pick">
        <PickCardSkeleton />
      </LoadingView>
    ) : (
      <MissingPickNotice />
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText variant={isShortWindow ? 'titleSmall' : 'title'} role="heading">
        {formatWeekdayDate(digest.date, today)}
      </AppText>
      {isOffline && (
        <OfflineBanner
          message={pick ? undefined : 'Your pick needs a connection'}
          isRetrying={isLoading}
          onRetry={retryLoading}
        />
      )}
      {renderPick()}
      {digest.anniversary && (
        <SectionCard section={digest.anniversary} testID="digest-anniversary" />
      )}
      {digest.story && (
        <SectionCard section={digest.story} testID="digest-story" />
      )}
      <DeliveryOffer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});

import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { getPlatformOffers } from '../../domain/catalogue/titleOffers';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { OverlayHeader } from '../common/OverlayHeader';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ViewingsSection } from '../library/ViewingsSection';
import { Backdrop } from '../title/Backdrop';
import { WatchButton } from '../title/WatchButton';
import { LibraryButtons } from './LibraryButtons';
import { NotInterestedButton } from './NotInterestedButton';
import { OfferChips } from './OfferChips';
import { AskOpinionCard } from './AskOpinionCard';
import { SimilarTitles } from './SimilarTitles';
import { Synopsis } from './Synopsis';
import { TitleFacts } from './TitleFacts';
import { TitleSummary } from './TitleSummary';
import { UnavailableNotice } from './UnavailableNotice';
import { SUMMARY_OVERLAP, useBackdropHeight } from './useBackdropHeight';

interface TitleDetailsProps {
  title: Title;
  onBack: () => void;
}

export function TitleDetails({ title, onBack }: TitleDetailsProps) {
  const insets = useSafeAreaInsets();
  const offers = getPlatformOffers(title, useViewerAccess());
  const isPlayable = offers.some(offer => offer.isPlayable);
  const backdropHeight = useBackdropHeight();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );

  return (
    <Screen edges={[]} testID="title-detail">
      <OverlayHeader
        scrollOffset={scrollOffset}
        opaqueOffset={backdropHeight - SUMMARY_OVERLAP - insets.top}
        title={title.name}
      >
        <ScreenHeader onBack={onBack} buttonVariant="overlay" />
      </OverlayHeader>
      <Animated.ScrollView
        onScroll={trackScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Backdrop
          title={title}
          height={backdropHeight}
          bottomScrimHeight={2 * SUMMARY_OVERLAP}
        />
        <View style={styles.body}>
          <TitleSummary title={title} />
          <View style={styles.group}>
            {isPlayable ? (
              <WatchButton title={title} />
            ) : (
              <UnavailableNotice title={title} offers={offers} />
            )}
            <LibraryButtons title={title} />
          </View>
          <ViewingsSection title={title} />
          {title.overview !== null && <Synopsis text={title.overview} />}
          {isPlayable && (
            <View style={styles.group}>
              <AppText variant="subheading" role="heading">
                Where to watch
              </AppText>
              <OfferChips offers={offers} />
            </View>
          )}
          <AskOpinionCard title={title} />
          <TitleFacts title={title} />
          <NotInterestedButton title={title} />
        </View>
        <SimilarTitles titleId={title.id} />
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: 18,
    marginTop: -SUMMARY_OVERLAP,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  group: { gap: spacing.gridGap },
});

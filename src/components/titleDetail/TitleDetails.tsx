import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { getPlatformOffers } from '../../domain/catalogue/titleOffers';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { TitleWithDetails } from '../../types/catalogue';
import { OverlayHeader } from '../common/OverlayHeader';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionHeading } from '../common/SectionHeading';
import { ViewingsSection } from '../library/ViewingsSection';
import { Backdrop } from '../title/Backdrop';
import { PosterRail } from '../title/PosterRail';
import { AskOpinionCard } from './AskOpinionCard';
import { ContentAdvisories } from './ContentAdvisories';
import { DescriptorChips } from './DescriptorChips';
import { OfferChips } from './OfferChips';
import { PeopleRow } from './PeopleRow';
import { PitchCard } from './PitchCard';
import { SimilarTitles } from './SimilarTitles';
import { Synopsis } from './Synopsis';
import { TitleActions } from './TitleActions';
import { TitleFacts } from './TitleFacts';
import {
  TITLE_HEADER_ACTION_COUNT,
  TitleHeaderActions,
} from './TitleHeaderActions';
import { TitleSummary } from './TitleSummary';
import { TitleTint } from './TitleTint';
import { SUMMARY_OVERLAP, useBackdropHeight } from './useBackdropHeight';

interface TitleDetailsProps {
  title: TitleWithDetails;
  onBack: () => void;
}

const SCRIM_HEIGHT_RATIO = 0.65;

export function TitleDetails({ title, onBack }: TitleDetailsProps) {
  const { descriptors = [], franchiseTitles = [] } = title;
  const insets = useSafeAreaInsets();
  const offers = getPlatformOffers(title, useViewerAccess());
  const isPlayable = offers.some(offer => offer.isPlayable);
  const backdropHeight = useBackdropHeight();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  // The backdrop ends in black, so the tint starts once it is behind the header.
  const tint = (
    <TitleTint
      title={title}
      scrollOffset={scrollOffset}
      startOffset={backdropHeight - insets.top - sizes.headerHeight}
    />
  );

  return (
    <Screen edges={[]} testID="title-detail">
      {tint}
      <OverlayHeader
        scrollOffset={scrollOffset}
        opaqueOffset={backdropHeight - SUMMARY_OVERLAP - insets.top}
        title={title.name}
        background={tint}
        actionCount={TITLE_HEADER_ACTION_COUNT}
      >
        <ScreenHeader
          onBack={onBack}
          buttonVariant="overlay"
          action={<TitleHeaderActions title={title} />}
        />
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
          bottomScrimHeight={backdropHeight * SCRIM_HEIGHT_RATIO}
        />
        <View style={styles.body}>
          <TitleSummary title={title} />
          <TitleActions title={title} offers={offers} />
          {(Boolean(title.pitch) || descriptors.length > 0) && (
            <View style={styles.pitch}>
              <PitchCard title={title} />
              <DescriptorChips descriptors={descriptors} />
            </View>
          )}
          {title.advisories && (
            <ContentAdvisories
              advisories={title.advisories}
              minAge={title.minAge}
            />
          )}
          <PeopleRow title={title} />
          <ViewingsSection title={title} />
          {title.overview !== null && <Synopsis text={title.overview} />}
          {isPlayable && (
            <View>
              <SectionHeading heading="Where to watch" />
              <OfferChips offers={offers} />
            </View>
          )}
          <AskOpinionCard title={title} />
          <TitleFacts title={title} />
        </View>
        {franchiseTitles.length > 0 && (
          <PosterRail
            heading="In the same franchise"
            titles={franchiseTitles}
          />
        )}
        <SimilarTitles title={title} />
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
  pitch: { gap: 6 },
});

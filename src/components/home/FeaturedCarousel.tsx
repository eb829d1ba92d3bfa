import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { motion, sizes, spacing } from '../../constants/theme';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import type { Title } from '../../types/catalogue';
import { WatchButton } from '../title/WatchButton';
import { WatchlistButton } from '../title/WatchlistButton';
import { CarouselDots } from './CarouselDots';
import { FeaturedSlide } from './FeaturedSlide';
import { useFeaturedHeight } from './useFeaturedHeight';

interface FeaturedCarouselProps {
  titles: Title[];
  isPaused: boolean;
}

const SWIPE_THRESHOLD = 10;
/** How long the release velocity is projected before the nearest slide is chosen. */
const SNAP_MOMENTUM_SECONDS = 0.15;
/** The largest distance from a slide, in slides, at which the carousel counts as at rest. */
const REST_TOLERANCE = 0.02;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.config.touchAction = 'pan-y';
}

export function FeaturedCarousel({ titles, isPaused }: FeaturedCarouselProps) {
  const { width } = useWindowDimensions();
  const height = useFeaturedHeight();
  const openTitle = useOpenTitle();
  const carouselRef = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(2 * sizes.touchTarget);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  const hasManySlides = titles.length > 1;
  const canAdvance =
    hasManySlides && isFocused && !isMotionReduced && !isScreenReaderEnabled;
  const activeTitle = titles[activeIndex];

  function updateActiveIndex(position: number) {
    const index = Math.round(position) % titles.length;
    setActiveIndex(index < 0 ? index + titles.length : index);
  }

  function openTitleAtRest(title: Title) {
    const position = progress.get();
    if (Math.abs(position - Math.round(position)) < REST_TOLERANCE) {
      openTitle(title);
    }
  }

  return (
    <View
      testID="featured-carousel"
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
    >
      <Carousel
        ref={carouselRef}
        data={titles}
        style={{ width, height }}
        loop={hasManySlides}
        scrollEnabled={hasManySlides}
        // The "page" mode springs back from any drag that ends without velocity.
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_SECONDS}
        autoplay={canAdvance && !isPaused && !isTouched}
        autoplayInterval={motion.carouselIntervalMs}
        progress={progress}
        onProgressChange={updateActiveIndex}
        onConfigurePanGesture={configurePanGesture}
        renderItem={({ item, index }) => (
          <FeaturedSlide
            title={item}
            height={height}
            bottomInset={controlsHeight + spacing.md}
            isActive={index === activeIndex}
            onPress={() => openTitleAtRest(item)}
          />
        )}
      />
      <View
        onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}
        style={styles.controls}
      >
        {activeTitle && (
          <View style={styles.buttons}>
            <WatchButton
              title={activeTitle}
              variant="light"
              size="compact"
              isPlatformHidden
              style={styles.button}
            />
            <WatchlistButton
              title={activeTitle}
              size="compact"
              style={styles.button}
            />
          </View>
        )}
        {hasManySlides ? (
          <CarouselDots
            count={titles.length}
            activeIndex={activeIndex}
            onNext={() => carouselRef.current?.next()}
          />
        ) : (
          <View style={styles.dotsSpace} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    bottom: 0,
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.gridGap,
    maxWidth: '100%',
  },
  button: { minWidth: 135 },
  dotsSpace: { height: spacing.xxl },
});

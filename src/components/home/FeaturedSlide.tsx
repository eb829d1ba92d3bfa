import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fonts, radii, spacing } from '../../constants/theme';
import { isNewArrival } from '../../domain/catalogue/availabilityWindow';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Backdrop } from '../title/Backdrop';
import { PlatformBadge } from '../title/PlatformBadge';
import { TitleMeta } from '../title/TitleMeta';

interface FeaturedSlideProps {
  title: Title;
  height: number;
  /** The space kept clear for the carousel's buttons. */
  bottomInset: number;
  isActive: boolean;
  onPress: () => void;
}

const MAX_DISPLAY_NAME_LENGTH = 22;
/** The scrim's height above the buttons. */
const SCRIM_EXTRA_HEIGHT = 200;

export function FeaturedSlide({
  title,
  height,
  bottomInset,
  isActive,
  onPress,
}: FeaturedSlideProps) {
  const { platform } = usePlayableOffer(title);
  const access = useViewerAccess();
  const { fontScale } = useWindowDimensions();
  const isNameLong = title.name.length > MAX_DISPLAY_NAME_LENGTH;

  return (
    <Pressable
      role="button"
      aria-label={`Featured: ${describeTitle(title, platform?.name)}`}
      tabIndex={isActive ? 0 : -1}
      onPress={onPress}
      style={[styles.slide, { height, paddingBottom: bottomInset }]}
    >
      <Backdrop
        title={title}
        height={height}
        bottomScrimHeight={
          bottomInset + SCRIM_EXTRA_HEIGHT * Math.max(1, fontScale)
        }
        style={styles.backdrop}
      />
      {platform && (
        <View style={styles.platform}>
          <PlatformBadge platform={platform} />
          <AppText variant="captionSmall" style={styles.platformName}>
            {isNewArrival(title, access) ? 'New on' : 'On'} {platform.name}
          </AppText>
        </View>
      )}
      <AppText
        variant={isNameLong ? 'title' : 'display'}
        align="center"
        numberOfLines={2}
        style={isNameLong ? styles.longName : styles.name}
      >
        {title.name}
      </AppText>
      <TitleMeta
        title={title}
        fields={['year', 'genre', 'length']}
        isCentered
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slide: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: spacing.gutter,
  },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  platform: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    paddingRight: spacing.gridGap,
    paddingLeft: 7,
    borderRadius: radii.full,
    backgroundColor: colors.artworkOverlay,
  },
  // A line limit clips the text's box, so these leave room for descenders.
  name: { lineHeight: 47, marginVertical: -2 },
  longName: { lineHeight: 36 },
  platformName: { fontFamily: fonts.semiBold },
});

import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../constants/theme';
import type { MovieNightMatch } from '../../domain/movieNight/movieNight';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useServices } from '../../store/session/useServices';
import type { MovieNight } from '../../types/movieNight';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { ToastClearance } from '../common/ToastClearance';
import { Poster } from '../title/Poster';
import { TitleMeta } from '../title/TitleMeta';
import { WatchButton } from '../title/WatchButton';
import { Confetti } from './Confetti';
import { TintedScreen } from './TintedScreen';
import { TitleCaption } from './TitleCaption';
import type { MovieNightControl } from './useMovieNight';
import { useMatchPosterWidth } from './usePosterWidth';

interface MatchViewProps {
  match: MovieNightMatch;
  playerNames: MovieNight['playerNames'];
  control: MovieNightControl;
}

const ENTRY_SCALE = 0.8;
const SPRING = { damping: 11, stiffness: 180, mass: 1 };

export function MatchView({
  match: { titleId, playedCardCount },
  playerNames: [firstName, secondName],
  control: { findTitle, dispatchAction, undoChoice },
}: MatchViewProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const title = findTitle(titleId)!;
  const isShortWindow = useIsShortWindow();
  const buttonSize = isShortWindow ? 'compact' : 'regular';
  const avatarSize = isShortWindow ? 36 : 46;
  const posterWidth = useMatchPosterWidth();
  const scale = useSharedValue(ENTRY_SCALE);
  const posterStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, SPRING));
    haptics.playFeedback('success');
  }, [scale, haptics, title.id]);
  useAnnouncement(`It’s a match: ${title.name}`);

  return (
    <TintedScreen title={title}>
      <Confetti />
      <ScreenHeader
        onClose={navigation.goBack}
        buttonVariant="overlay"
        action={
          <IconButton
            icon={Undo}
            variant="overlay"
            accessibilityLabel="Undo"
            onPress={() => undoChoice?.()}
          />
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        <View style={styles.heading}>
          <AppText
            variant={isShortWindow ? 'title' : 'display'}
            role="heading"
            align="center"
          >
            It’s a match
          </AppText>
          <AppText color="textBody" align="center">
            {firstName} and {secondName} agree,{' '}
            {playedCardCount === 1
              ? 'on the first card.'
              : `after ${playedCardCount} cards.`}
          </AppText>
        </View>
        <Animated.View style={[styles.poster, posterStyle]}>
          <Poster title={title} width={posterWidth} radius={radii.card} />
          <View
            style={[styles.players, isShortWindow && styles.overlappingPlayers]}
          >
            <Avatar name={firstName} size={avatarSize} color="playerOne" />
            <View style={styles.heart}>
              <Icon icon={Heart} size={16} color="accent" isFilled />
            </View>
            <Avatar name={secondName} size={avatarSize} color="playerTwo" />
          </View>
        </Animated.View>
        <TitleCaption title={title}>
          <TitleMeta
            title={title}
            fields={['ageRating', 'year', 'genre', 'length']}
            isCentered
          />
        </TitleCaption>
      </ScrollView>
      <ToastClearance style={styles.buttons}>
        <WatchButton title={title} size={buttonSize} />
        <Button
          label="Keep playing"
          variant="secondary"
          size={buttonSize}
          onPress={() =>
            dispatchAction({ type: 'continue', matchTitleId: titleId })
          }
        />
      </ToastClearance>
    </TintedScreen>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  heading: { gap: spacing.xs },
  poster: { alignItems: 'center' },
  players: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
  },
  overlappingPlayers: { marginTop: -spacing.md },
  heart: {
    zIndex: 1,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
  buttons: {
    gap: spacing.gridGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});

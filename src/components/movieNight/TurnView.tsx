import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { MovieNightTurn } from '../../domain/movieNight/movieNight';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ScreenHeader } from '../common/ScreenHeader';
import { PlatformLine } from '../title/PlatformLine';
import { TitleMeta } from '../title/TitleMeta';
import { CardStack } from './CardStack';
import { ChoiceButtons } from './ChoiceButtons';
import { PLAYER_COLORS } from './playerColors';
import { TintedScreen } from './TintedScreen';
import { TitleCaption } from './TitleCaption';
import { useCardSwipe } from './useCardSwipe';
import type { MovieNightControl } from './useMovieNight';
import { useCardWidth } from './usePosterWidth';

interface TurnViewProps {
  turn: MovieNightTurn;
  playerName: string;
  control: MovieNightControl;
}

/** One player's turn on one card. Give each turn its own `key`. */
export function TurnView({
  turn: { player, titleId, nextTitleId, cardNumber, batchSize },
  playerName,
  control: { findTitle, dispatchAction, undoChoice },
}: TurnViewProps) {
  const navigation = useNavigation();
  const title = findTitle(titleId)!;
  const isShortWindow = useIsShortWindow();
  const cardWidth = useCardWidth();
  const swipe = useCardSwipe(accepted =>
    dispatchAction({ type: 'choose', choice: { player, titleId, accepted } }),
  );
  const heading = `${playerName}’s turn`;
  const playerColor = PLAYER_COLORS[player];

  useAnnouncement(`${heading}: ${title.name}`);

  return (
    <TintedScreen title={title}>
      <ScreenHeader
        onClose={navigation.goBack}
        buttonVariant="overlay"
        action={
          <AppText
            variant="caption"
            color="textBody"
            maxFontSizeMultiplier={1.3}
            accessibilityLabel={`Card ${cardNumber} of ${batchSize}`}
          >
            {cardNumber} / {batchSize}
          </AppText>
        }
      >
        <View style={[styles.pill, { borderColor: colors[playerColor] }]}>
          <Avatar name={playerName} size={28} color={playerColor} />
          <AppText
            variant="subheading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.playerName}
          >
            {heading}
          </AppText>
        </View>
      </ScreenHeader>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.body}
      >
        <CardStack
          title={title}
          nextTitle={nextTitleId === null ? undefined : findTitle(nextTitleId)}
          width={cardWidth}
          swipe={swipe}
        />
        <TitleCaption title={title}>
          <View style={styles.details}>
            <TitleMeta
              title={title}
              fields={['ageRating', 'year', 'genre', 'length']}
              isCentered
            />
            <PlatformLine title={title} />
          </View>
          {title.overview !== null && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={isShortWindow ? 2 : 3}
            >
              {title.overview}
            </AppText>
          )}
        </TitleCaption>
      </ScrollView>
      <ChoiceButtons
        onChoose={swipe.commitChoice}
        onUndo={undoChoice && (() => swipe.isCommitting() || undoChoice())}
      />
    </TintedScreen>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: 5,
    paddingRight: 14,
    borderRadius: radii.full,
    borderWidth: 1.5,
    backgroundColor: colors.artworkOverlay,
  },
  playerName: { flexShrink: 1 },
  scroll: { flex: 1 },
  body: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

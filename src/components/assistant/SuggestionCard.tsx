import { StyleSheet, View } from 'react-native';

import { fonts, spacing } from '../../constants/theme';
import { splitReason } from '../../domain/assistant/highlights';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import type { ReplyCard } from '../../types/conversation';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ScalePressable } from '../common/ScalePressable';
import { PlatformLine } from '../title/PlatformLine';
import { Poster } from '../title/Poster';
import { TitleMeta } from '../title/TitleMeta';
import { WatchButton } from '../title/WatchButton';
import { CardActions } from './CardActions';

export const SUGGESTION_POSTER_WIDTH = 84;

interface SuggestionCardProps {
  title: Title;
  card: ReplyCard;
  onSkip: () => void;
}

export function SuggestionCard({ title, card, onSkip }: SuggestionCardProps) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);

  return (
    <Card testID="suggestion-card" style={styles.card}>
      <ScalePressable
        aria-label={`${describeTitle(title, platform?.name)}. ${card.reason}`}
        onPress={() => openTitle(title)}
        style={styles.summary}
      >
        <Poster title={title} width={SUGGESTION_POSTER_WIDTH} />
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={3}>
            {title.name}
          </AppText>
          <TitleMeta title={title} />
          <PlatformLine title={title} />
          <AppText variant="caption" color="textBody">
            {splitReason(card).map(({ text, isHighlighted }, index) =>
              isHighlighted ? (
                <AppText key={index} variant="caption" style={styles.highlight}>
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        </View>
      </ScalePressable>
      <CardActions title={title} onSkip={onSkip}>
        <WatchButton title={title} size="compact" isPlatformHidden />
      </CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gridGap, paddingBottom: spacing.gridGap },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 6 },
  highlight: { fontFamily: fonts.semiBold },
});

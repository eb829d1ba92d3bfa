import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCachedTitles } from '../../api/titles';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { useConversationActions } from '../../hooks/useConversationActions';
import type { ConversationSummary } from '../../types/conversation';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { LogoMark } from '../common/LogoMark';
import { ScalePressable } from '../common/ScalePressable';
import { Poster } from '../title/Poster';
import { PosterFrame } from '../title/PosterFrame';

const POSTER_WIDTH = 44;
const POSTERS_WIDTH = 66;

function ConversationPosters({ titleIds }: { titleIds: string[] }) {
  const posterIds = titleIds.slice(0, 2);
  const { findTitle } = useCachedTitles(posterIds);
  const [front, back] = posterIds.map(findTitle);

  return (
    <View style={styles.posters}>
      {back && (
        <Poster title={back} width={POSTER_WIDTH} style={styles.backPoster} />
      )}
      {front ? (
        <Poster
          title={front}
          width={POSTER_WIDTH}
          style={back && styles.frontPoster}
        />
      ) : (
        <PosterFrame width={POSTER_WIDTH} style={styles.logoFrame}>
          <LogoMark />
        </PosterFrame>
      )}
    </View>
  );
}

interface ConversationRowProps {
  summary: ConversationSummary;
  dateLabel: string;
}

export function ConversationRow({ summary, dateLabel }: ConversationRowProps) {
  const { id, originalRequest, titleIds } = summary;
  const navigation = useNavigation();
  const { removeConversation } = useConversationActions(id);
  const hasPosters = useWindowDimensions().fontScale <= MAX_BAR_FONT_SCALE;
  const titleCount =
    titleIds.length > 0 ? formatCount(titleIds.length, 'title') : null;

  return (
    <View testID="conversation-row" style={styles.row}>
      <ScalePressable
        onPress={() =>
          navigation.navigate('Conversation', { conversationId: id })
        }
        style={styles.target}
      >
        {hasPosters && <ConversationPosters titleIds={titleIds} />}
        <View style={styles.text}>
          <AppText
            variant="subheading"
            numberOfLines={hasPosters ? 2 : 3}
            maxFontSizeMultiplier={1.6}
          >
            {originalRequest}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinMeta([dateLabel, titleCount])}
          </AppText>
        </View>
      </ScalePressable>
      <IconButton
        icon={Trash}
        variant="plain"
        iconColor="textTertiary"
        accessibilityLabel={`Delete: ${originalRequest}`}
        onPress={removeConversation}
      />
      <View style={[styles.divider, !hasPosters && styles.fullDivider]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 13,
  },
  posters: { width: POSTERS_WIDTH, alignItems: 'center' },
  frontPoster: { transform: [{ translateX: -11 }, { rotate: '-4deg' }] },
  backPoster: {
    position: 'absolute',
    right: 0,
    opacity: 0.75,
    transform: [{ rotate: '7deg' }],
  },
  logoFrame: { alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, gap: spacing.xs },
  fullDivider: { left: spacing.gutter },
  divider: {
    position: 'absolute',
    left: spacing.gutter + POSTERS_WIDTH + 14,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { ListAvailability } from '../../domain/lists/listAvailability';
import type { Title } from '../../types/catalogue';
import type { TitleList } from '../../types/library';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Gradient } from '../common/Gradient';
import { getListTint, ListCover } from './ListCover';
import { formatPlayableCount, PlayableCount } from './PlayableCount';

interface ListCardProps {
  list: TitleList;
  availability: ListAvailability;
  findTitle: (titleId: string) => Title | undefined;
  width: number;
  onPress: () => void;
}

const MAX_POSTER_WIDTH = 72;
/** The widest front poster, as a share of the card, whose stack stays inside it. */
const POSTER_WIDTH_RATIO = 0.38;

export function ListCard({
  list,
  availability,
  findTitle,
  width,
  onPress,
}: ListCardProps) {
  const hasItems = list.items.length > 0;
  const titleCount = formatCount(list.items.length, 'title');

  return (
    <Card
      testID="list-card"
      accessibilityLabel={[
        list.name,
        titleCount,
        hasItems && formatPlayableCount(availability),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      style={[styles.card, { width }]}
    >
      <Gradient
        colors={[getListTint(list, findTitle), colors.surface]}
        style={styles.tint}
      />
      <ListCover
        list={list}
        findTitle={findTitle}
        posterWidth={Math.min(MAX_POSTER_WIDTH, width * POSTER_WIDTH_RATIO)}
      />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {list.name}
        </AppText>
        <AppText variant="captionSmall" color="textSecondary">
          {titleCount}
        </AppText>
        {hasItems && <PlayableCount availability={availability} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.lg },
  tint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 136,
    opacity: 0.75,
  },
  text: { gap: 2 },
});

import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { isSeparateViewing } from '../../domain/library/viewings';
import { useLibrary } from '../../hooks/useLibrary';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import { useToday } from '../../store/session/useToday';
import type { Title } from '../../types/catalogue';
import type { Viewing } from '../../types/library';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SectionHeading } from '../common/SectionHeading';
import { Stars } from '../common/Stars';
import { formatStars, formatViewingDate } from './viewingText';

/** The least width of a card at normal text size. */
const MIN_CARD_WIDTH = 130;

function ViewingCard({
  viewing,
  isRewatch,
}: {
  viewing: Viewing;
  isRewatch: boolean;
}) {
  const { openViewing } = useRatingSheet();
  const date = formatViewingDate(viewing, useToday());
  const minWidth = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  const { stars, note } = viewing;

  return (
    <Card
      testID="viewing-card"
      accessibilityLabel={[
        isRewatch ? 'Edit rewatch' : 'Edit viewing',
        date,
        formatStars(stars),
        note,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openViewing(viewing)}
      style={[styles.card, { minWidth }]}
    >
      <View style={styles.dateLine}>
        <AppText variant="label" style={styles.date}>
          {date}
        </AppText>
        {isRewatch && (
          <Icon icon={Repeat2} size={sizes.iconSmall} color="accentText" />
        )}
      </View>
      {stars === null ? (
        <AppText variant="captionSmall" color="textTertiary">
          Not rated yet
        </AppText>
      ) : (
        <Stars count={stars} size={13} />
      )}
      {note !== null && (
        <AppText variant="captionSmall" color="textSecondary" numberOfLines={2}>
          {note}
        </AppText>
      )}
    </Card>
  );
}

/** "Your viewings" on a title's page. Renders nothing for an unwatched title. */
export function ViewingsSection({ title }: { title: Title }) {
  const viewings = useLibrary(({ watched }) => watched.get(title.id)?.viewings);
  const { logViewing } = useRatingSheet();

  if (!viewings) {
    return null;
  }
  const firstIndex = viewings.findLastIndex(isSeparateViewing);
  return (
    <View>
      <SectionHeading heading="Your viewings">
        <Button
          label="Log a rewatch"
          icon={Repeat2}
          variant="link"
          size="compact"
          onPress={() => logViewing(title)}
        />
      </SectionHeading>
      <View style={styles.cards}>
        {viewings.map((viewing, index) => (
          <ViewingCard
            key={viewing.id}
            viewing={viewing}
            isRewatch={index < firstIndex && isSeparateViewing(viewing)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.xs,
    paddingVertical: spacing.gridGap,
  },
  dateLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flex: 1 },
});

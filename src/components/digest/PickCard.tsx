import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { VerifiedPick } from '../../domain/digest/digestContent';
import { getVerifiedReason } from '../../domain/recommendations/verification';
import { useLibrary } from '../../hooks/useLibrary';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ScalePressable } from '../common/ScalePressable';
import { TitleMeta } from '../title/TitleMeta';
import { WatchButton } from '../title/WatchButton';
import { WatchlistButton } from '../title/WatchlistButton';
import { PickArtwork } from './PickArtwork';
import { usePickArtworkHeight } from './usePickArtworkHeight';

/** The vertical overlap of the text and the artwork's scrim. */
const TEXT_OVERLAP = 44;

export function PickCard(pick: VerifiedPick) {
  const { title } = pick;
  const reason = useLibrary(({ watched }) => getVerifiedReason(pick, watched));
  const openTitle = useOpenTitle();
  const isWatched = useLibrary(library => library.watched.has(title.id));
  const artworkHeight = usePickArtworkHeight();

  return (
    <Card testID="digest-pick" style={styles.card}>
      <ScalePressable
        accessibilityLabel={`Your pick: ${describeTitle(title)}. ${reason}`}
        onPress={() => openTitle(title)}
      >
        <PickArtwork title={title} height={artworkHeight + TEXT_OVERLAP} />
        <View style={styles.text}>
          <AppText variant="overline" color="accentText">
            {isWatched ? 'Your pick · You’ve seen it' : 'Your pick'}
          </AppText>
          <View style={styles.nameLine}>
            <AppText variant="heading" style={styles.name}>
              {title.name}
            </AppText>
            <TitleMeta title={title} fields={['year', 'length']} />
          </View>
          <AppText variant="caption" color="textBody">
            {reason}
          </AppText>
        </View>
      </ScalePressable>
      <View style={styles.buttons}>
        <WatchButton title={title} size="compact" style={styles.watchButton} />
        <WatchlistButton title={title} size="compact" style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  text: {
    gap: spacing.xs,
    marginTop: -TEXT_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  watchButton: { flexGrow: 3, maxWidth: '100%' },
  button: { flexGrow: 1, maxWidth: '100%' },
});

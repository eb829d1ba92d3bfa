import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useToday } from '../../store/session/useToday';
import type { WatchedEntry } from '../../types/library';
import { AppText } from '../common/AppText';
import { ScalePressable } from '../common/ScalePressable';
import { Stars } from '../common/Stars';
import { ReferencePoster } from './ReferencePoster';
import { useOpenWatchedEntry } from './useOpenWatchedEntry';
import { describeWatchedEntry } from './viewingText';

interface JournalPosterProps {
  entry: WatchedEntry;
  width: number;
}

const STAR_SIZE = 12;

/** One title of the poster wall. */
export const JournalPoster = memo(function MemoizedJournalPoster({
  entry,
  width,
}: JournalPosterProps) {
  const openEntry = useOpenWatchedEntry();
  const today = useToday();

  return (
    <ScalePressable
      testID="journal-poster"
      accessibilityLabel={describeWatchedEntry(entry, today)}
      onPress={() => openEntry(entry)}
      style={[styles.poster, { width }]}
    >
      <ReferencePoster title={entry.title} width={width} />
      {entry.viewingCount > 1 && (
        <View style={styles.badge}>
          <Repeat2 size={13} color={colors.accentText} />
          <AppText variant="micro" allowFontScaling={false}>
            {entry.viewingCount}
          </AppText>
        </View>
      )}
      <View style={styles.stars}>
        {entry.stars !== null && (
          <Stars count={entry.stars} size={STAR_SIZE} maxScale={1} />
        )}
      </View>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  poster: { gap: 6 },
  stars: { height: STAR_SIZE },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: 20,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.dialogScrim,
  },
});

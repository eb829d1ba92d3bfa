import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  bundledPosters,
  type BundledPosterName,
} from '../../assets/bundledPosters';
import { gradients, spacing } from '../../constants/theme';
import { Gradient } from '../common/Gradient';
import { Image } from '../common/Image';
import { PosterFrame } from './PosterFrame';

interface PosterCollageProps {
  minHeight: number;
  /** Replaces the bundled posters. `rank` 0 is the most prominent position. */
  renderPoster?: (rank: number, width: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

const POSTER_WIDTH = 112;
const COLUMNS: {
  offset: number;
  posters: BundledPosterName[];
  ranks: number[];
}[] = [
  {
    offset: -60,
    posters: ['casablanca', 'whiplash', 'laLaLand', 'jaws'],
    ranks: [7, 8, 14, 15],
  },
  {
    offset: -140,
    posters: ['alien', 'dune', 'stopMakingSense', 'knivesOut'],
    ranks: [5, 1, 12, 16],
  },
  {
    offset: -70,
    posters: ['jaws', 'bladeRunner', 'whiplash', 'casablanca'],
    ranks: [3, 0, 11, 17],
  },
  {
    offset: -150,
    posters: ['knivesOut', 'princessMononoke', 'madMax', 'dune'],
    ranks: [10, 2, 13, 18],
  },
  {
    offset: -80,
    posters: ['grandBudapestHotel', 'laLaLand', 'alien', 'jaws'],
    ranks: [6, 4, 9, 19],
  },
];

/** A rotated poster grid that fills a column's free height and fades to black at its base. */
export function PosterCollage({
  minHeight,
  renderPoster,
  style,
}: PosterCollageProps) {
  return (
    <View aria-hidden style={[styles.collage, { minHeight }, style]}>
      <View style={styles.columns}>
        {COLUMNS.map(({ offset, posters, ranks }) => (
          <View key={offset} style={[styles.column, { top: offset }]}>
            {posters.map((name, index) => (
              <PosterFrame key={name} width={POSTER_WIDTH}>
                {renderPoster?.(ranks[index]!, POSTER_WIDTH) ?? (
                  <Image source={bundledPosters[name]} />
                )}
              </PosterFrame>
            ))}
          </View>
        ))}
      </View>
      <Gradient colors={gradients.topScrim} style={styles.topScrim} />
      <Gradient colors={gradients.bottomScrim} style={styles.bottomScrim} />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flexGrow: 1,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  columns: {
    position: 'absolute',
    top: 0,
    flexDirection: 'row',
    gap: spacing.gridGap,
    height: 400,
    transform: [{ rotate: '-10deg' }],
  },
  column: { gap: spacing.gridGap },
  topScrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 120 },
  bottomScrim: {
    position: 'absolute',
    bottom: -1,
    left: 0,
    right: 0,
    height: '50%',
  },
});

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
  style?: StyleProp<ViewStyle>;
}

const POSTER_WIDTH = 112;
const COLUMNS: { offset: number; posters: BundledPosterName[] }[] = [
  { offset: -60, posters: ['casablanca', 'whiplash', 'laLaLand', 'jaws'] },
  { offset: -140, posters: ['alien', 'dune', 'stopMakingSense', 'knivesOut'] },
  { offset: -70, posters: ['jaws', 'bladeRunner', 'whiplash', 'casablanca'] },
  {
    offset: -150,
    posters: ['knivesOut', 'princessMononoke', 'madMax', 'dune'],
  },
  { offset: -80, posters: ['grandBudapestHotel', 'laLaLand', 'alien', 'jaws'] },
];

/** A rotated poster grid that fills a column's free height and fades to black at its base. */
export function PosterCollage({ minHeight, style }: PosterCollageProps) {
  return (
    <View aria-hidden style={[styles.collage, { minHeight }, style]}>
      <View style={styles.columns}>
        {COLUMNS.map(({ offset, posters }) => (
          <View key={offset} style={[styles.column, { top: offset }]}>
            {posters.map(name => (
              <PosterFrame key={name} width={POSTER_WIDTH}>
                <Image source={bundledPosters[name]} />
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

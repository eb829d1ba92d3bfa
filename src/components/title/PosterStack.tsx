import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import {
  bundledPosters,
  type BundledPosterName,
} from '../../assets/bundledPosters';
import { colors, gradients, sizes } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Image } from '../common/Image';
import { Poster } from './Poster';
import { PosterFrame } from './PosterFrame';

interface PosterStackProps {
  /** An icon on blank cards, or the left, centre and right posters. `undefined` is a blank card. */
  content: LucideIcon | (BundledPosterName | Title | undefined)[];
  /** The width of the centre poster. */
  width?: number;
}

const OUTER_SCALE = 0.86;
const OUTER_ROTATION_DEGREES = 10;
/** In drawing order, so that the centre poster is on top. */
const SIDES = [-1, 1, 0];

export function PosterStack({ content, width = 108 }: PosterStackProps) {
  const height = width / sizes.posterAspectRatio;

  return (
    <View aria-hidden style={[styles.stack, { width, height }]}>
      {SIDES.map(side => {
        const isCenter = side === 0;
        const poster = Array.isArray(content) && content[side + 1];
        const transform = [
          { translateX: side * width * 0.68 },
          { translateY: isCenter ? 0 : height * 0.06 },
          { rotate: `${side * OUTER_ROTATION_DEGREES}deg` },
          { scale: isCenter ? 1 : OUTER_SCALE },
        ];
        return (
          <PosterFrame
            key={side}
            width={width}
            style={[styles.poster, { transform }]}
          >
            {typeof poster === 'string' && (
              <Image source={bundledPosters[poster]} />
            )}
            {typeof poster === 'object' && (
              <Poster title={poster} width={width} />
            )}
            {!isCenter && <View style={styles.dim} />}
            {isCenter && !Array.isArray(content) && (
              <Gradient colors={gradients.iconCard} style={styles.iconCard}>
                <Icon icon={content} size={width * 0.36} color="accent" />
              </Gradient>
            )}
          </PosterFrame>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'center' },
  poster: { position: 'absolute' },
  dim: { position: 'absolute', inset: 0, backgroundColor: colors.posterDim },
  iconCard: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { gradients } from '../../constants/theme';
import { useImageSource } from '../../hooks/useImageSource';
import type { Title } from '../../types/catalogue';
import { getTitleGradient } from '../../utils/titleGradient';
import { Gradient } from '../common/Gradient';
import { Image } from '../common/Image';
import { BackdropFallback } from './BackdropFallback';

interface BackdropProps {
  title: Title;
  height: number;
  /** `bottom` omits the band that keeps a header readable. */
  scrim?: 'both' | 'bottom';
  /** Raise it where text covers more than the lowest third. */
  bottomScrimHeight?: number;
  /** Moves an image's centre, where its subject is, up by this many points. */
  imageOffset?: number;
  style?: StyleProp<ViewStyle>;
}

/** Full-width artwork that fades to black: the backdrop, else the poster, else the tint. */
export function Backdrop({
  title,
  height,
  scrim = 'both',
  bottomScrimHeight = height / 2,
  imageOffset = 0,
  style,
}: BackdropProps) {
  const { source, markSourceFailed } = useImageSource([
    title.backdropUrl,
    title.posterUrl,
  ]);
  const gradient = getTitleGradient(title);

  return (
    <View aria-hidden style={[styles.backdrop, { height }, style]}>
      <Gradient
        colors={gradient}
        locations={[0.35, 1]}
        style={StyleSheet.absoluteFill}
      />
      {source !== undefined && (
        <View style={[StyleSheet.absoluteFill, { top: -2 * imageOffset }]}>
          <Image key={source} source={source} onError={markSourceFailed} />
        </View>
      )}
      {scrim === 'both' && (
        <Gradient colors={gradients.topScrim} style={styles.topScrim} />
      )}
      {source === undefined && (
        <BackdropFallback
          genres={title.genres}
          skyColor={gradient[0]}
          height={height}
        />
      )}
      <Gradient
        colors={gradients.bottomScrim}
        style={[styles.bottomScrim, { height: bottomScrimHeight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  topScrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 168 },
  bottomScrim: { position: 'absolute', bottom: -1, left: 0, right: 0 },
});

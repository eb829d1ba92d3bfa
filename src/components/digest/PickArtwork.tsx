import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { Gradient } from '../common/Gradient';
import { Backdrop } from '../title/Backdrop';

/** Backdrops are portrait, with the motif above the middle. These shares of the frame's height crop to it. */
const BACKDROP_HEIGHT_RATIO = 1.7;
const BACKDROP_OFFSET_RATIO = 0.24;

/** A landscape crop of the backdrop that fades into the card. */
export function PickArtwork({
  title,
  height,
}: {
  title: Title;
  height: number;
}) {
  return (
    <View style={[styles.frame, { height }]}>
      <Backdrop
        title={title}
        height={height * BACKDROP_HEIGHT_RATIO}
        scrim="bottom"
        style={{ marginTop: -height * BACKDROP_OFFSET_RATIO }}
      />
      <Gradient
        colors={[colors.transparent, colors.surface, colors.surface]}
        locations={[0, 0.6, 1]}
        style={styles.scrim}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  scrim: { position: 'absolute', right: 0, bottom: -1, left: 0, height: 104 },
});

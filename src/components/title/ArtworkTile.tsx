import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import {
  ScalePressable,
  type ScalePressableProps,
} from '../common/ScalePressable';
import { Backdrop } from './Backdrop';
import { Emblem, type EmblemStyle } from './Emblem';

interface ArtworkTileProps extends ScalePressableProps {
  title: Title | undefined;
  /** Replaces the night scene of a title without artwork. */
  emblem?: EmblemStyle;
  width: number;
  height: number;
  radius?: number;
  /** Defaults to `radius`. */
  topRadius?: number;
}

const SCRIM_HEIGHT_RATIO = 0.66;

/** A button filled with a title's backdrop, with `children` on a scrim at its base. */
export function ArtworkTile({
  title,
  emblem,
  width,
  height,
  radius = radii.card,
  topRadius = radius,
  style,
  children,
  ...props
}: ArtworkTileProps) {
  const corners = {
    borderRadius: radius,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
  };
  const hasArtwork = Boolean(title?.backdropUrl ?? title?.posterUrl);

  return (
    <ScalePressable
      {...props}
      style={[styles.tile, corners, { width, height }, style]}
    >
      {emblem && !hasArtwork ? (
        <Emblem {...emblem} width={width} height={height} />
      ) : (
        title && (
          <Backdrop
            title={title}
            height={height}
            scrim="bottom"
            bottomScrimHeight={height * SCRIM_HEIGHT_RATIO}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
      <View style={[styles.edge, corners]} />
      {children}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-end', overflow: 'hidden' },
  edge: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.posterEdge,
  },
});

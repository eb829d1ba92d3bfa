import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

/** A star's box in path units, with its gap. */
const STAR_HEIGHT = 24;
const STAR_PITCH = 26;
const STROKE_WIDTH = 2;
const DEFAULT_MAX_SCALE = 1.4;
/** Relative to the top point, down the left side to the bottom notch. */
const LEFT_HALF = 'l-3.1 6.3-6.9 1 5 4.9-1.2 6.8 6.2-3.2';
const RIGHT_HALF = 'l6.2 3.2-1.2-6.8 5-4.9-6.9-1';

/** Returns the outline of `count` stars, which may end in a half. */
function buildStarPath(count: number): string {
  return STAR_VALUES.slice(0, Math.ceil(count))
    .map(
      value =>
        `M${(value - 1) * STAR_PITCH + STAR_HEIGHT / 2} 2${LEFT_HALF}${value <= count ? RIGHT_HALF : ''}z`,
    )
    .join('');
}

interface StarShapesProps {
  starCount: number;
  filledCount: number;
  size: number;
}

/** Two paths in one drawing, because a list shows dozens of ratings. */
export function StarShapes({ starCount, filledCount, size }: StarShapesProps) {
  const pathWidth = (starCount - 1) * STAR_PITCH + STAR_HEIGHT;

  return (
    <Svg
      width={(size * pathWidth) / STAR_HEIGHT}
      height={size}
      viewBox={`0 0 ${pathWidth} ${STAR_HEIGHT}`}
      strokeWidth={STROKE_WIDTH}
      strokeLinejoin="round"
    >
      <Path
        d={buildStarPath(starCount)}
        fill={colors.emptyStar}
        stroke={colors.emptyStar}
      />
      {filledCount > 0 && (
        <Path
          d={buildStarPath(filledCount)}
          fill={colors.rating}
          stroke={colors.rating}
        />
      )}
    </Svg>
  );
}

interface StarsProps {
  count: number;
  size?: number;
  /** How far the stars grow with the system text size. */
  maxScale?: number;
}

/** A read-only rating out of five, in halves. */
export function Stars({
  count,
  size = 14,
  maxScale = DEFAULT_MAX_SCALE,
}: StarsProps) {
  const scale = Math.min(
    Math.max(1, useWindowDimensions().fontScale),
    maxScale,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${count} out of ${STAR_VALUES.length} stars`}
    >
      <StarShapes
        starCount={STAR_VALUES.length}
        filledCount={count}
        size={size * scale}
      />
    </View>
  );
}

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../constants/theme';

/** Each scene is a moon and three silhouettes, farthest first, in a 100 × 130 box. */
const SCENES = {
  hills: {
    moon: { cx: 50, cy: 50, r: 19 },
    layers: [
      'M0 58Q14 50 28 60T58 64T100 54V130H0Z',
      'M0 70Q22 60 44 69T100 66V130H0Z',
      'M0 76Q30 84 58 75T100 79V130H0Z',
    ],
  },
  mountains: {
    moon: { cx: 62, cy: 46, r: 15 },
    layers: [
      'M0 62L13 47L22 56L33 44L50 63L62 56L72 62L88 48L100 59V130H0Z',
      'M0 66L9 60L26 72L41 62L57 73L77 61L100 73V130H0Z',
      'M0 80L18 73L40 81L66 75L84 80L100 76V130H0Z',
    ],
  },
  skyline: {
    moon: { cx: 42, cy: 48, r: 17 },
    layers: [
      'M0 52H7V44H14V57H21V51H27V63H36V58H42V65H53V59H60V62H66V47H69V41H70V47H74V56H82V49H90V58H95V46H100V130H0Z',
      'M0 62H10V57H17V68H29V64H35V71H48V67H57V72H69V63H78V68H86V60H94V66H100V130H0Z',
      'M0 74H13V78H24V73H33V80H60V77H73V80H82V73H92V77H100V130H0Z',
    ],
  },
};
const MOUNTAIN_GENRES = ['adventure', 'fantasy', 'history', 'war', 'western'];
const SKYLINE_GENRES = ['action', 'crime', 'music', 'sci-fi', 'thriller'];
const FULL_VIEW_BOX = '0 0 100 130';
/** Centred nearer the moon, which a crop below `MIN_FULL_HEIGHT` would otherwise cut. */
const MOON_VIEW_BOX = '0 -7 100 130';
const MIN_FULL_HEIGHT = 340;
const HALO_SCALES = [1.3, 1.7, 2.2];
const LAYER_OPACITIES = [0.45, 0.45, 0.6];
const STARS = [
  { cx: 9, cy: 34 },
  { cx: 18, cy: 27 },
  { cx: 24, cy: 39 },
  { cx: 57, cy: 21 },
  { cx: 73, cy: 26 },
  { cx: 84, cy: 37 },
  { cx: 93, cy: 31 },
];

interface BackdropFallbackProps {
  genres: readonly string[];
  skyColor: string;
  height: number;
}

function selectScene(genres: readonly string[]) {
  if (genres.some(genre => MOUNTAIN_GENRES.includes(genre))) {
    return SCENES.mountains;
  }
  return genres.some(genre => SKYLINE_GENRES.includes(genre))
    ? SCENES.skyline
    : SCENES.hills;
}

/** A night scene for a title without artwork. */
export function BackdropFallback({
  genres,
  skyColor,
  height,
}: BackdropFallbackProps) {
  const { moon, layers } = selectScene(genres);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={height < MIN_FULL_HEIGHT ? MOON_VIEW_BOX : FULL_VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
      >
        {STARS.map(star => (
          <Circle
            key={star.cx}
            {...star}
            r={0.25}
            fill={colors.moon}
            fillOpacity={0.5}
          />
        ))}
        {HALO_SCALES.map(scale => (
          <Circle
            key={scale}
            {...moon}
            r={moon.r * scale}
            fill={colors.moon}
            fillOpacity={0.06}
          />
        ))}
        <Circle {...moon} fill={colors.moon} fillOpacity={0.92} />
        <Path d={layers[0]} fill={skyColor} />
        {layers.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={colors.background}
            fillOpacity={LAYER_OPACITIES[index]}
          />
        ))}
      </Svg>
    </View>
  );
}

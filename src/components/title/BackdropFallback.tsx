import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../constants/theme';

const RING_RADII = [16, 25, 35, 46, 58, 71];

/** Rings of projector light, drawn over the gradient of a title without artwork. */
export function BackdropFallback() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 120"
        preserveAspectRatio="xMidYMid slice"
      >
        {RING_RADII.map(radius => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={colors.textPrimary}
            fillOpacity={0.035}
          />
        ))}
      </Svg>
    </View>
  );
}

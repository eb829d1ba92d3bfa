import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Mask,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors, gradients, type ColorName } from '../../constants/theme';

interface LogoMarkProps {
  size?: number;
  /** A flat colour for the reel, in place of the brand gradient. */
  color?: ColorName;
}

const GRADIENT_OFFSETS = [0, 0.55, 1];

export function LogoMark({ size = 24, color }: LogoMarkProps) {
  const id = useId();
  const gradientId = `${id}gradient`;
  const maskId = `${id}mask`;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="4 4 92 92">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={20}
            y1={10}
            x2={70}
            y2={95}
          >
            {gradients.logo.map((stopColor, index) => (
              <Stop
                key={stopColor}
                offset={GRADIENT_OFFSETS[index]}
                stopColor={stopColor}
              />
            ))}
          </LinearGradient>
          <Mask id={maskId}>
            <Circle cx={50} cy={50} r={42} fill={colors.textPrimary} />
            <Circle cx={68} cy={33.8} r={33} fill={colors.background} />
            <Circle cx={53.69} cy={76.24} r={8.2} fill={colors.background} />
            <Circle cx={30.31} cy={67.73} r={8.2} fill={colors.background} />
            <Circle cx={24.29} cy={43.59} r={8.2} fill={colors.background} />
          </Mask>
        </Defs>
        <Rect
          width={100}
          height={100}
          mask={`url(#${maskId})`}
          fill={color ? colors[color] : `url(#${gradientId})`}
        />
        <Path
          d="M60 23L80 35L60 47Z"
          fill={colors.textPrimary}
          stroke={colors.textPrimary}
          strokeWidth={6}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

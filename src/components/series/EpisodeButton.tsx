import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

const APPEARANCES = {
  watched: { icon: Check, color: 'accentText', iconColor: 'accentText' },
  next: { icon: Play, color: 'textPrimary', iconColor: 'textPrimary' },
  unwatched: {
    icon: Circle,
    color: 'textSecondary',
    iconColor: 'textTertiary',
  },
} as const;

/** Half the gap between two buttons, which is part of each one's target. */
export const EPISODE_BUTTON_PADDING = 3;

interface EpisodeButtonProps {
  number: number;
  state: keyof typeof APPEARANCES;
  width: number;
  onPress: () => void;
}

export function EpisodeButton({
  number,
  state,
  width,
  onPress,
}: EpisodeButtonProps) {
  const { icon, color, iconColor } = APPEARANCES[state];

  return (
    <ScalePressable
      role="checkbox"
      aria-checked={state === 'watched'}
      aria-label={`Episode ${number}`}
      accessibilityHint={
        state === 'watched'
          ? 'Unticks it and every later episode'
          : 'Ticks it and every earlier episode'
      }
      onPress={onPress}
      style={[styles.target, { width }]}
    >
      <View style={[styles.button, styles[state]]}>
        <AppText
          variant={number < 1000 ? 'label' : 'micro'}
          color={color}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {number}
        </AppText>
        <Icon
          icon={icon}
          size={13}
          color={iconColor}
          isFilled={state === 'next'}
        />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { padding: EPISODE_BUTTON_PADDING },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 52,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  watched: { backgroundColor: colors.accentSurface },
  next: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
  unwatched: { backgroundColor: colors.surfaceRaised },
});

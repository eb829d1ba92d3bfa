import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { COMMIT_FRACTION } from './useCardSwipe';

interface ChoiceStampProps {
  accepted: boolean;
  offset: SharedValue<number>;
}

const FADE_RANGE = [COMMIT_FRACTION * 0.15, COMMIT_FRACTION * 0.7];

/** The "Yes" or "No" that fades in on the card as it is dragged. */
export function ChoiceStamp({ accepted, offset }: ChoiceStampProps) {
  const direction = accepted ? 1 : -1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(direction * offset.get(), FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, accepted ? styles.yes : styles.no, fadeStyle]}
    >
      <Icon icon={accepted ? Heart : X} color="onAccent" isFilled={accepted} />
      <AppText variant="heading" color="onAccent" allowFontScaling={false}>
        {accepted ? 'Yes' : 'No'}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  yes: {
    left: spacing.lg,
    backgroundColor: colors.accent,
    transform: [{ rotate: '-8deg' }],
  },
  no: {
    right: spacing.lg,
    backgroundColor: colors.textPrimary,
    transform: [{ rotate: '8deg' }],
  },
});

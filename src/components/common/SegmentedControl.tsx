import Check from 'lucide-react-native/icons/check';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** Marks the selected option with a tick. */
  hasTick?: boolean;
  style?: StyleProp<ViewStyle>;
}

const SEGMENT_INSET = 3;
/** The narrowest window, at normal text size, in which four options share a row. */
const MIN_FOUR_OPTION_WIDTH = 320;

export function SegmentedControl<Value extends string | number | undefined>({
  options,
  value,
  onChange,
  accessibilityLabel,
  hasTick = false,
  style,
}: SegmentedControlProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns =
    options.length === 4 &&
    width / Math.min(fontScale, MAX_BAR_FONT_SCALE) < MIN_FOUR_OPTION_WIDTH;

  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {hasTick && isSelected && (
                <Icon icon={Check} size={14} color="accentText" />
              )}
              <AppText
                style={styles.label}
                variant="label"
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                color={isSelected ? 'accentText' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    minHeight: sizes.touchTarget,
    padding: SEGMENT_INSET,
  },
  halfWidth: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accentSelected },
});

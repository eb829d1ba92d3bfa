import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

export interface PosterRowProps extends AccessibilityProps {
  poster: ReactNode;
  name: string;
  onPress: () => void;
  /** A control that replaces the chevron, outside the row's own target. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The lines under the name. */
  children?: ReactNode;
}

export function PosterRow({
  poster,
  name,
  onPress,
  trailing,
  style,
  children,
  ...accessibilityProps
}: PosterRowProps) {
  const nameLineCount = Math.max(
    2,
    Math.round(2 * useWindowDimensions().fontScale),
  );

  return (
    <View testID="title-row" style={[styles.row, style]}>
      <ScalePressable
        {...accessibilityProps}
        onPress={() => onPress()}
        style={styles.target}
      >
        {poster}
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={nameLineCount}>
            {name}
          </AppText>
          {children}
        </View>
        {trailing === undefined && (
          <Icon
            icon={ChevronRight}
            size={sizes.iconSmall}
            color="textTertiary"
          />
        )}
      </ScalePressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 9.5,
  },
  text: { flex: 1, gap: spacing.xs },
});

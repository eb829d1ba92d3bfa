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
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { PlatformLine } from './PlatformLine';
import { Poster } from './Poster';
import { TitleMeta } from './TitleMeta';

interface TitleRowProps extends AccessibilityProps {
  title: Title;
  posterWidth?: number;
  /** Defaults to opening Title detail. */
  onPress?: () => void;
  /** A control that replaces the chevron, outside the row's own target. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Replaces the metadata and platform lines under the name. */
  children?: ReactNode;
}

export function TitleRow({
  title,
  posterWidth = 54,
  onPress,
  trailing,
  style,
  children,
  ...accessibilityProps
}: TitleRowProps) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);
  const nameLineCount = Math.max(
    2,
    Math.round(2 * useWindowDimensions().fontScale),
  );

  return (
    <View testID="title-row" style={[styles.row, style]}>
      <ScalePressable
        accessibilityLabel={describeTitle(title, platform?.name)}
        {...accessibilityProps}
        onPress={() => (onPress ? onPress() : openTitle(title))}
        style={styles.target}
      >
        <Poster title={title} width={posterWidth} />
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={nameLineCount}>
            {title.name}
          </AppText>
          {children ?? (
            <>
              <TitleMeta title={title} />
              <PlatformLine title={title} />
            </>
          )}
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

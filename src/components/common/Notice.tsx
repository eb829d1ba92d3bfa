import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const ICON_COLORS = {
  info: 'accentText',
  warning: 'rating',
  danger: 'dangerText',
  success: 'success',
} as const satisfies Record<string, ColorName>;

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: keyof typeof ICON_COLORS;
  /** A control beside the text. */
  trailing?: ReactNode;
  /** Drops the card's frame, for use inside a `SettingsGroup`. */
  isEmbedded?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Content under the text. */
  children?: ReactNode;
}

/** With less room, at normal text size, `trailing` moves under the text. */
const MIN_TEXT_WIDTH = 100;

export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  trailing,
  isEmbedded = false,
  style,
  children,
}: NoticeProps) {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const Container = isEmbedded ? View : Card;

  return (
    <Container style={[styles.notice, style]}>
      <View style={[styles.row, trailing !== undefined && styles.centeredRow]}>
        <Icon icon={icon} color={ICON_COLORS[tone]} />
        <View style={[styles.text, { flexBasis }]}>
          <AppText variant={trailing === undefined ? 'subheading' : 'label'}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  centeredRow: { alignItems: 'center' },
  text: { flexGrow: 1, gap: 2 },
});

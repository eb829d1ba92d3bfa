import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export interface RailHeaderProps {
  heading: string;
  /** Ends the heading's line, such as "4 films". */
  countLabel?: string;
  onSeeAll?: () => void;
}

export function RailHeader({ heading, countLabel, onSeeAll }: RailHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={2}
        style={styles.heading}
      >
        {heading}
      </AppText>
      {countLabel !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {countLabel}
        </AppText>
      )}
      {onSeeAll && (
        <IconButton
          icon={ChevronRight}
          variant="plain"
          iconColor="textTertiary"
          accessibilityLabel={`See all: ${heading}`}
          onPress={() => onSeeAll()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  heading: { flex: 1, paddingVertical: spacing.sm },
  count: { paddingHorizontal: spacing.md },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PosterCard } from './PosterCard';

interface PosterRailProps {
  heading: string;
  titles: readonly Title[];
  /** Ends the heading's line, such as "4 films". */
  countLabel?: string;
  onSeeAll?: () => void;
  /** Replaces the default `PosterCard`. */
  renderCard?: (title: Title) => ReactElement;
}

function renderPosterCard(title: Title): ReactElement {
  return <PosterCard title={title} />;
}

export function PosterRail({
  heading,
  titles,
  countLabel,
  onSeeAll,
  renderCard = renderPosterCard,
}: PosterRailProps) {
  return (
    <View testID="poster-rail" style={styles.rail}>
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
      <FlatList
        horizontal
        data={titles}
        renderItem={({ item }) => renderCard(item)}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { paddingBottom: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  heading: { flex: 1, paddingVertical: spacing.sm },
  count: { paddingHorizontal: spacing.md },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PosterCard } from './PosterCard';

interface PosterRailProps {
  heading: string;
  titles: readonly Title[];
  onSeeAll?: () => void;
}

function renderCard({ item }: ListRenderItemInfo<Title>) {
  return <PosterCard title={item} />;
}

export function PosterRail({ heading, titles, onSeeAll }: PosterRailProps) {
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
        renderItem={renderCard}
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
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});

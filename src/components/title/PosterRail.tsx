import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { PosterCard } from './PosterCard';
import { RailHeader, type RailHeaderProps } from './RailHeader';

interface PosterRailProps extends RailHeaderProps {
  /** Goes between the heading and the cards. */
  subheader?: ReactNode;
  titles: readonly Title[];
  /** Replaces the default `PosterCard`. */
  renderCard?: (title: Title) => ReactElement;
}

function renderPosterCard(title: Title): ReactElement {
  return <PosterCard title={title} />;
}

export function PosterRail({
  titles,
  subheader,
  renderCard = renderPosterCard,
  ...headerProps
}: PosterRailProps) {
  return (
    <View testID="poster-rail" style={styles.rail}>
      <RailHeader {...headerProps} />
      {subheader}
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
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});

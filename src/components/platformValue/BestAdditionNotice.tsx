import LockOpen from 'lucide-react-native/icons/lock-open';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { PlatformShare } from '../../domain/platformValue/platformValue';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import { describeTitle } from '../../utils/formatTitle';
import { Notice } from '../common/Notice';
import { ScalePressable } from '../common/ScalePressable';
import { Poster } from '../title/Poster';
import { formatTotals } from './formatTotals';

const MAX_POSTER_COUNT = 12;

export function BestAdditionNotice({
  share: { platform, exclusive },
}: {
  share: PlatformShare;
}) {
  const openTitle = useOpenTitle();

  return (
    <Notice
      icon={LockOpen}
      tone="success"
      title={`${platform.name} would unlock the most`}
      message={formatTotals(exclusive)}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.posters}
      >
        {exclusive.titles.slice(0, MAX_POSTER_COUNT).map(title => (
          <ScalePressable
            key={title.id}
            accessibilityLabel={describeTitle(title)}
            onPress={() => openTitle(title)}
          >
            <Poster title={title} width={64} radius={radii.thumbnail} />
          </ScalePressable>
        ))}
      </ScrollView>
    </Notice>
  );
}

const styles = StyleSheet.create({
  posters: { gap: spacing.sm, paddingLeft: spacing.xxxl },
});

import ListVideo from 'lucide-react-native/icons/list-video';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { TitleList } from '../../types/library';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ReferencePoster } from '../library/ReferencePoster';
import { PosterFrame } from '../title/PosterFrame';

const POSTER_WIDTH = 36;

/** The first poster, name and title count of `list`, which fill a row of a sheet. */
export function ListLabel({ list: { name, items } }: { list: TitleList }) {
  return (
    <View style={styles.label}>
      {items[0] ? (
        <ReferencePoster title={items[0].title} width={POSTER_WIDTH} />
      ) : (
        <PosterFrame width={POSTER_WIDTH} style={styles.emptyPoster}>
          <Icon icon={ListVideo} size={16} color="textTertiary" />
        </PosterFrame>
      )}
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCount(items.length, 'title')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  emptyPoster: { alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import { useRatingSheet } from '../../hooks/useRatingSheet';
import type { Title } from '../../types/catalogue';
import { Button } from '../common/Button';
import { WatchlistButton } from '../title/WatchlistButton';

export function LibraryButtons({ title }: { title: Title }) {
  const isWatched = useLibrary(library => library.watched.has(title.id));
  const openRatingSheet = useRatingSheet();

  return (
    <View style={styles.row}>
      <WatchlistButton title={title} size="compact" style={styles.button} />
      <Button
        label={isWatched ? 'Watched' : 'Mark watched'}
        icon={isWatched ? CircleCheck : Eye}
        variant={isWatched ? 'tinted' : 'secondary'}
        size="compact"
        onPress={() => openRatingSheet(title)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.xs },
});

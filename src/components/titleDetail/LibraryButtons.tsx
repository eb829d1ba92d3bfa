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
  const viewing = useLibrary(
    ({ watched }) => watched.get(title.id)?.viewings[0],
  );
  const { logViewing, openViewing } = useRatingSheet();

  return (
    <View style={styles.row}>
      <WatchlistButton title={title} size="compact" style={styles.button} />
      <Button
        label={viewing ? 'Watched' : 'Mark watched'}
        icon={viewing ? CircleCheck : Eye}
        variant={viewing ? 'tinted' : 'secondary'}
        size="compact"
        onPress={() => (viewing ? openViewing(viewing) : logViewing(title))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: spacing.xs },
});

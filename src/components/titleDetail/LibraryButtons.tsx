import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Eye from 'lucide-react-native/icons/eye';
import Star from 'lucide-react-native/icons/star';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getTrailerUrl } from '../../domain/catalogue/trailerUrl';
import { getSeasonCount } from '../../domain/series/seriesStatus';
import { useIsInProgress } from '../../hooks/useIsInProgress';
import { useLibrary } from '../../hooks/useLibrary';
import { useRateTitle } from '../../hooks/useRateTitle';
import { showToast } from '../../store/toast';
import type { Title } from '../../types/catalogue';
import { Button, type ButtonProps } from '../common/Button';
import { WatchlistButton } from '../title/WatchlistButton';

/** At normal text size. Two buttons share the row equally if each gets this width. */
const MIN_HALF_WIDTH = 130;

function getRatingButton(
  isWatched: boolean,
  isPartway: boolean,
): Pick<ButtonProps, 'label' | 'icon'> {
  if (isPartway) {
    return { label: isWatched ? 'Your rating' : 'Rate it so far', icon: Star };
  }
  return isWatched
    ? { label: 'Watched', icon: CircleCheck }
    : { label: 'Mark watched', icon: Eye };
}

async function openTrailer(title: Title): Promise<void> {
  try {
    await Linking.openURL(getTrailerUrl(title));
  } catch {
    showToast({ tone: 'error', message: 'Couldn’t open the trailer.' });
  }
}

export function LibraryButtons({ title }: { title: Title }) {
  const isWatched = useLibrary(({ watched }) => watched.has(title.id));
  const isStarted = useIsInProgress(title);
  const rateTitle = useRateTitle(title);
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [
    styles.button,
    isStarted && { flexBasis: MIN_HALF_WIDTH * fontScale },
  ];

  return (
    <View style={styles.row}>
      {!isStarted && (
        <WatchlistButton title={title} size="compact" style={styles.button} />
      )}
      <Button
        // Without a season count, a viewing is what ends the series.
        {...getRatingButton(
          isWatched,
          isStarted && getSeasonCount(title) !== null,
        )}
        variant={isWatched ? 'tinted' : 'secondary'}
        size="compact"
        onPress={rateTitle}
        style={buttonStyle}
      />
      <Button
        label="Trailer"
        accessibilityHint={
          title.trailerUrl ? undefined : 'Searches YouTube for it'
        }
        icon={Clapperboard}
        variant="secondary"
        size="compact"
        onPress={() => openTrailer(title)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  button: { flexGrow: 1, paddingHorizontal: 6 },
});

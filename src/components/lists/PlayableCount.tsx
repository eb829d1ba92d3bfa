import CirclePlay from 'lucide-react-native/icons/circle-play';
import { StyleSheet, View } from 'react-native';

import type { ListAvailability } from '../../domain/lists/listAvailability';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function formatPlayableCount({
  playableCount,
  isComplete,
}: ListAvailability): string {
  if (playableCount === 0) {
    return isComplete ? 'None on your platforms' : 'Not checked yet';
  }
  return `${formatNumber(playableCount)}${isComplete ? '' : '+'} on your platforms`;
}

export function PlayableCount({
  availability,
}: {
  availability: ListAvailability;
}) {
  const isPlayable = availability.playableCount > 0;

  return (
    <View style={styles.line}>
      {isPlayable && <Icon icon={CirclePlay} size={14} color="success" />}
      <AppText
        variant="captionSmall"
        color={isPlayable ? 'textBody' : 'textTertiary'}
        style={styles.text}
      >
        {formatPlayableCount(availability)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});

import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import type { Episode } from '../../types/records';
import { IconButton } from '../common/IconButton';
import { describeEpisode } from './seriesText';

interface TickButtonProps {
  title: Title;
  episode: Episode;
  onTick: (episode: Episode) => void;
  size?: number;
  isOverArtwork?: boolean;
}

export function TickButton({
  title,
  episode,
  onTick,
  size,
  isOverArtwork = false,
}: TickButtonProps) {
  return (
    <IconButton
      icon={Check}
      size={size}
      variant={isOverArtwork ? 'overlay' : 'tinted'}
      accessibilityLabel={`Tick ${title.name}, ${describeEpisode(episode)}`}
      onPress={() => onTick(episode)}
      style={[styles.button, isOverArtwork && styles.overArtwork]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderWidth: 1.5, borderColor: colors.accent },
  overArtwork: { borderColor: colors.textSecondary },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { MovieNight } from '../../types/movieNight';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { useMovieNight } from './useMovieNight';

interface ResumeCardProps {
  game: MovieNight;
  onPress: () => void;
}

export function ResumeCard({ game, onPress }: ResumeCardProps) {
  const { stage, findTitle } = useMovieNight(game);
  const [firstName, secondName] = game.playerNames;

  function describeProgress(): string {
    switch (stage?.phase) {
      case 'turn':
        return `${game.playerNames[stage.player]}’s turn, card ${stage.cardNumber} of ${stage.batchSize}`;
      case 'match':
        return `You matched on ${findTitle(stage.titleId)!.name}`;
      default:
        return `${firstName} and ${secondName}`;
    }
  }

  return (
    <Card tone="accent" onPress={() => onPress()} style={styles.card}>
      <View style={styles.players}>
        <Avatar name={firstName} color="playerOne" />
        <Avatar name={secondName} color="playerTwo" style={styles.overlap} />
      </View>
      <View style={styles.text}>
        <AppText variant="subheading">Resume your game</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {describeProgress()}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="accentText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  players: { flexDirection: 'row' },
  overlap: { marginLeft: -spacing.sm },
  text: { flex: 1, gap: 2 },
});

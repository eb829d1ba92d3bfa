import Undo from 'lucide-react-native/icons/undo-2';
import { useLayoutEffect } from 'react';

import type { MovieNight } from '../../types/movieNight';
import { blockRepeatPress } from '../../utils/repeatPress';
import { IconButton } from '../common/IconButton';
import { CardSkeleton } from './CardSkeleton';
import { MatchView } from './MatchView';
import { MovieNightPage } from './MovieNightPage';
import { NextBatchView } from './NextBatchView';
import { TurnView } from './TurnView';
import { useMovieNight } from './useMovieNight';

interface MovieNightGameProps {
  game: MovieNight;
  onNewGame: () => void;
}

export function MovieNightGame({ game, onNewGame }: MovieNightGameProps) {
  const control = useMovieNight(game);
  const { stage, undoChoice } = control;
  // Each stage puts the next player's buttons, or Watch, where the last press was.
  const stageKey = JSON.stringify(stage);
  useLayoutEffect(blockRepeatPress, [stageKey]);

  if (stage?.phase === 'turn') {
    return (
      <TurnView
        key={`${stage.titleId}/${stage.player}`}
        turn={stage}
        playerName={game.playerNames[stage.player]}
        control={control}
      />
    );
  }
  if (stage?.phase === 'match') {
    return (
      <MatchView
        match={stage}
        playerNames={game.playerNames}
        control={control}
      />
    );
  }
  return (
    <MovieNightPage
      action={
        undoChoice && (
          <IconButton
            icon={Undo}
            variant="overlay"
            accessibilityLabel="Undo"
            onPress={() => undoChoice()}
          />
        )
      }
    >
      {stage ? (
        <NextBatchView game={game} onNewGame={onNewGame} />
      ) : (
        <CardSkeleton label="Finding your game" />
      )}
    </MovieNightPage>
  );
}

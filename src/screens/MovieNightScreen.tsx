import { useEffect, useState } from 'react';

import { MovieNightGame } from '../components/movieNight/MovieNightGame';
import { MovieNightPage } from '../components/movieNight/MovieNightPage';
import { PlayersForm } from '../components/movieNight/PlayersForm';
import { ResumeCard } from '../components/movieNight/ResumeCard';
import { ChoosePlatformsView } from '../components/title/ChoosePlatformsView';
import { hasAnyPlatform } from '../domain/catalogue/offers';
import { useProfile } from '../hooks/useProfile';
import type { RootScreenProps } from '../routes/types';
import { createRandomGame } from '../store/movieNight/movieNightGame';
import { movieNightSetting } from '../store/movieNight/movieNightSettings';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { useSetting } from '../store/session/useSetting';
import type { MovieNight } from '../types/movieNight';

export function MovieNightScreen({
  navigation,
}: RootScreenProps<'MovieNight'>) {
  const { firstName } = useProfile();
  const access = useViewerAccess();
  const savedGame = useSetting(movieNightSetting);
  const [selectedGame, setSelectedGame] = useState<MovieNight | null>(null);
  const game =
    savedGame?.seed === selectedGame?.seed ? savedGame : selectedGame;
  const isPlaying = game !== null;

  // On iOS, the back gesture would compete with a swipe to the right.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isPlaying });
  }, [navigation, isPlaying]);

  if (!hasAnyPlatform(access)) {
    return (
      <MovieNightPage>
        <ChoosePlatformsView />
      </MovieNightPage>
    );
  }
  if (game) {
    return (
      <MovieNightGame game={game} onNewGame={() => setSelectedGame(null)} />
    );
  }
  return (
    <MovieNightPage>
      <PlayersForm
        defaultNames={savedGame?.playerNames ?? [firstName, '']}
        resumeCard={
          savedGame?.batches.length ? (
            <ResumeCard
              game={savedGame}
              onPress={() => setSelectedGame(savedGame)}
            />
          ) : undefined
        }
        onSubmit={playerNames => setSelectedGame(createRandomGame(playerNames))}
      />
    </MovieNightPage>
  );
}

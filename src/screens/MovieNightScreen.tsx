import { useEffect, useState } from 'react';

import { reportSaveFailure } from '../components/common/reportSaveFailure';
import { MovieNightGame } from '../components/movieNight/MovieNightGame';
import { MovieNightPage } from '../components/movieNight/MovieNightPage';
import { PlayersForm } from '../components/movieNight/PlayersForm';
import { ResumeCard } from '../components/movieNight/ResumeCard';
import { ChoosePlatformsView } from '../components/title/ChoosePlatformsView';
import { hasAnyPlatform } from '../domain/offers';
import { useProfile } from '../hooks/useProfile';
import { useRuntime } from '../hooks/useRuntime';
import { useSetting } from '../hooks/useSetting';
import { useViewerAccess } from '../hooks/useViewerAccess';
import type { RootScreenProps } from '../routes/types';
import { startMovieNight } from '../runtime/suggestions/movieNightGame';
import { movieNightSetting } from '../store/suggestionSettings';
import type { MovieNight } from '../types/movieNight';

export function MovieNightScreen({
  navigation,
}: RootScreenProps<'MovieNight'>) {
  const runtime = useRuntime();
  const { firstName } = useProfile();
  const access = useViewerAccess();
  const game = useSetting(movieNightSetting);
  const [isPlaying, setIsPlaying] = useState(false);

  // On iOS, the back gesture would compete with a swipe to the right.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isPlaying });
  }, [navigation, isPlaying]);

  async function startGame(playerNames: MovieNight['playerNames']) {
    setIsPlaying(
      await reportSaveFailure(startMovieNight(runtime, playerNames)),
    );
  }

  if (!hasAnyPlatform(access)) {
    return (
      <MovieNightPage>
        <ChoosePlatformsView />
      </MovieNightPage>
    );
  }
  if (game && isPlaying) {
    return <MovieNightGame game={game} onNewGame={() => setIsPlaying(false)} />;
  }
  return (
    <MovieNightPage>
      <PlayersForm
        defaultNames={game?.playerNames ?? [firstName, '']}
        resumeCard={
          game?.batches.length ? (
            <ResumeCard game={game} onPress={() => setIsPlaying(true)} />
          ) : undefined
        }
        onSubmit={startGame}
      />
    </MovieNightPage>
  );
}

import { useEffect, useState } from 'react';

import { MovieNightGame } from '../components/movieNight/MovieNightGame';
import { MovieNightPage } from '../components/movieNight/MovieNightPage';
import { PlayersForm } from '../components/movieNight/PlayersForm';
import { ResumeCard } from '../components/movieNight/ResumeCard';
import { ChoosePlatformsView } from '../components/title/ChoosePlatformsView';
import { hasAnyPlatform } from '../domain/catalogue/offers';
import { useProfile } from '../hooks/useProfile';
import type { RootScreenProps } from '../routes/types';
import { startMovieNight } from '../store/movieNight/movieNightGame';
import { movieNightSetting } from '../store/movieNight/movieNightSettings';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { useSession } from '../store/session/useSession';
import { useSetting } from '../store/session/useSetting';
import { reportSaveFailure } from '../store/toast';
import type { MovieNight } from '../types/movieNight';

export function MovieNightScreen({
  navigation,
}: RootScreenProps<'MovieNight'>) {
  const session = useSession();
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
      await reportSaveFailure(session, startMovieNight(session, playerNames)),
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

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';

import { IconButton } from '../components/common/IconButton';
import { MovieNightGame } from '../components/movieNight/MovieNightGame';
import { MovieNightPage } from '../components/movieNight/MovieNightPage';
import { PlayersForm } from '../components/movieNight/PlayersForm';
import { ResumeCard } from '../components/movieNight/ResumeCard';
import type { UpdateSessionFilters } from '../components/sessionFilters/SessionFilterFields';
import { ChoosePlatformsView } from '../components/title/ChoosePlatformsView';
import { hasAnyPlatform } from '../domain/catalogue/offers';
import { useProfile } from '../hooks/useProfile';
import type { RootScreenProps } from '../routes/types';
import { createRandomGame } from '../store/movieNight/movieNightGame';
import { movieNightSetting } from '../store/movieNight/movieNightSettings';
import { useViewerAccess } from '../store/profile/useViewerAccess';
import { useSession } from '../store/session/useSession';
import { useSetting } from '../store/session/useSetting';
import { movieNightFiltersSetting } from '../store/sessionFilters/sessionFilterSettings';
import { reportSaveFailure } from '../store/toast';
import type { MovieNight } from '../types/movieNight';
import { hasActiveFilter } from '../utils/hasActiveFilter';

export function MovieNightScreen({
  navigation,
}: RootScreenProps<'MovieNight'>) {
  const session = useSession();
  const filters = useSetting(movieNightFiltersSetting);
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

  const updateFilters: UpdateSessionFilters = update => {
    void reportSaveFailure(
      session,
      session.settings.updateValue(movieNightFiltersSetting, update),
    );
  };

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
    <MovieNightPage
      action={
        hasActiveFilter(filters) && (
          <IconButton
            icon={RotateCcw}
            variant="overlay"
            accessibilityLabel="Reset filters"
            onPress={() => updateFilters(() => ({}))}
          />
        )
      }
    >
      <PlayersForm
        filters={filters}
        onChangeFilters={updateFilters}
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

import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { usePerson } from '../api/people';
import { ErrorView } from '../components/common/ErrorView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { PersonSkeleton } from '../components/person/PersonSkeleton';
import { PersonTitles } from '../components/person/PersonTitles';
import type { RootScreenProps } from '../routes/types';
import { isNotFoundError } from '../services/http/client';

export function PersonScreen({ route, navigation }: RootScreenProps<'Person'>) {
  const { name } = route.params;
  const { data: person, error, isFetching, refetch } = usePerson(name);

  if (person) {
    return <PersonTitles person={person} onBack={navigation.goBack} />;
  }
  const isNotFound = isNotFoundError(error);

  return (
    <Screen hasHeaderGradient>
      <ScreenHeader
        title={name}
        onBack={navigation.goBack}
        buttonVariant="overlay"
      />
      {!error && <PersonSkeleton />}
      {error && !isNotFound && (
        <ErrorView isRetrying={isFetching} onRetry={refetch} />
      )}
      {isNotFound && (
        <StateView
          illustration={UserRoundX}
          title="No titles for this name"
          message="Their work may have left the catalogue."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

import SearchX from 'lucide-react-native/icons/search-x';

import { useTitle } from '../api/titles';
import { ErrorView } from '../components/common/ErrorView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { TitleDetails } from '../components/titleDetail/TitleDetails';
import { TitleDetailsSkeleton } from '../components/titleDetail/TitleDetailsSkeleton';
import type { RootScreenProps } from '../routes/types';
import { isNotFoundError } from '../services/http/client';

export function TitleDetailScreen({
  route,
  navigation,
}: RootScreenProps<'TitleDetail'>) {
  const { title, error, refetch } = useTitle(route.params.titleId);

  if (title) {
    return <TitleDetails title={title} onBack={navigation.goBack} />;
  }
  const isNotFound = isNotFoundError(error);

  return (
    <Screen hasHeaderGradient>
      <ScreenHeader onBack={navigation.goBack} buttonVariant="overlay" />
      {!error && <TitleDetailsSkeleton />}
      {error && !isNotFound && <ErrorView onRetry={refetch} />}
      {isNotFound && (
        <StateView
          illustration={SearchX}
          title="We can’t find that title"
          message="It may have left the catalogue."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
